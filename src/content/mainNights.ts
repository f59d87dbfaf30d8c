import type { MainNight } from '../types/content';
import { CHRISTMAS_NIGHT_LORE } from './library/christmasNight';
import { NEW_YEARS_EVE_LORE } from './library/newYearsEve';
import { PERCHTA_NIGHT_LORE } from './library/perchtaNight';
import { THOMAS_NIGHT_LORE } from './library/thomasNight';

export const MAIN_NIGHTS: readonly MainNight[] = [
  {
    id: 'thomas',
    name: 'Thomasnacht',
    monthDay: '12-21',
    summary:
      'Um die längste Nacht des Jahres buk man in Tirol Früchtebrot, und anderswo befragte man einen Schuh.',
    lore: [
      THOMAS_NIGHT_LORE.doubtingThomas,
      THOMAS_NIGHT_LORE.shoeThrowing,
      THOMAS_NIGHT_LORE.fruitBread,
      THOMAS_NIGHT_LORE.treeEmbrace,
    ],
  },
  {
    id: 'christmas',
    name: 'Christnacht',
    monthDay: '12-24',
    summary:
      'Mancherorts brannte das Feuer bis zum Morgen, und um Mitternacht, so hieß es, redeten die Tiere.',
    lore: [
      CHRISTMAS_NIGHT_LORE.speakingAnimals,
      CHRISTMAS_NIGHT_LORE.christmasLog,
      CHRISTMAS_NIGHT_LORE.nineDishes,
      CHRISTMAS_NIGHT_LORE.wakingTrees,
    ],
  },
  {
    id: 'newYearsEve',
    name: 'Silvester',
    monthDay: '12-31',
    summary:
      'Im Erzgebirge beglich man am letzten Tag des Jahres, was offen war, und wartete auf die Glocken.',
    lore: [
      NEW_YEARS_EVE_LORE.handshakeBySix,
      NEW_YEARS_EVE_LORE.polishedCandlestick,
      NEW_YEARS_EVE_LORE.midnightBells,
      NEW_YEARS_EVE_LORE.leadPouring,
    ],
  },
  {
    id: 'perchta',
    name: 'Perchtennacht',
    monthDay: '01-05',
    summary:
      'Am Abend vor Dreikönig zieht der Sage nach die Percht umher, und im Ennstal stand Milch für sie bereit.',
    lore: [
      PERCHTA_NIGHT_LORE.shiningNight,
      PERCHTA_NIGHT_LORE.perchtaMilk,
      PERCHTA_NIGHT_LORE.chalkedDoors,
      PERCHTA_NIGHT_LORE.maskedRun,
    ],
  },
];
