import type { MonthName } from '../types/content';

/** Index 0 is January. */
export const MONTH_NAMES: readonly MonthName[] = [
  {
    name: 'Januar',
    oldName: 'Hartung',
    meaning: 'Der harte Frostmonat; die Form fanden wir in einer Namensliste von 1888.',
    origin: 'modern',
  },
  {
    name: 'Februar',
    oldName: 'Hornung',
    meaning: 'Wohl „der zu kurz Gekommene“, so genannt schon unter Karl dem Großen.',
    origin: 'custom',
  },
  {
    name: 'März',
    oldName: 'Lenzing',
    meaning:
      'Der Monat der länger werdenden Tage; der Wortstamm ist alt, die Form fanden wir nur in neueren Listen.',
    origin: 'custom',
  },
  {
    name: 'April',
    oldName: 'Ostermond',
    meaning: 'Der Monat, in den meist Ostern fällt; als „ostarmanoth“ im 9. Jahrhundert belegt.',
    origin: 'custom',
  },
  {
    name: 'Mai',
    oldName: 'Wonnemond',
    meaning: 'Im 9. Jahrhundert der Weidemonat, im 16. als Monat der Freude neu verstanden.',
    origin: 'custom',
  },
  {
    name: 'Juni',
    oldName: 'Brachet',
    meaning:
      'Der Monat, in dem man die Brache pflügte; als „brachmanoth“ im 9. Jahrhundert belegt.',
    origin: 'custom',
  },
  {
    name: 'Juli',
    oldName: 'Heuert',
    meaning:
      'Der Monat der Heuernte; der Wortstamm ist alt, die Form fanden wir nur in neueren Listen.',
    origin: 'custom',
  },
  {
    name: 'August',
    oldName: 'Ernting',
    meaning: 'Der Monat der Getreideernte; die Form fanden wir nur in neueren Listen.',
    origin: 'modern',
  },
  {
    name: 'September',
    oldName: 'Scheiding',
    meaning: 'Hier scheiden sich warme und kalte Jahreszeit; unser frühester Beleg ist von 1888.',
    origin: 'modern',
  },
  {
    name: 'Oktober',
    oldName: 'Gilbhart',
    meaning: 'Der Monat des gilbenden Laubs; unser frühester Beleg ist von 1888.',
    origin: 'modern',
  },
  {
    name: 'November',
    oldName: 'Nebelung',
    meaning: 'Der Nebelmonat; unser frühester Beleg ist von 1888.',
    origin: 'modern',
  },
  {
    name: 'Dezember',
    oldName: 'Julmond',
    meaning:
      'Nach „Jul“, im Norden das Wort für Weihnachten; als Monatsname wohl aus dem 19. Jahrhundert.',
    origin: 'modern',
  },
];
