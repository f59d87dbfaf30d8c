import type { Origin } from '../types/content';

export const STANCE: readonly { title: string; text: string }[] = [
  {
    title: 'Keine Vorhersage',
    text: 'Zwölfnacht deutet deine Zukunft nicht. Du bekommst Geschichten und Fragen. Die Antworten gehören dir.',
  },
  {
    title: 'Kein Versprechen',
    text: 'Wir versprechen keine Wirkung. Ein Ritual ist eine Viertelstunde, die du dir nimmst.',
  },
  {
    title: 'Offene Quellen',
    text: 'Du siehst immer, was überlieferter Brauch ist, was Symbol und was heutige Praxis. Die Quellen stehen dabei.',
  },
];

export const ORIGIN_EXPLANATIONS: Record<Origin, string> = {
  custom:
    'Eine Sitte, ein Glaube, ein Name oder eine Sage, die eine Quelle überliefert. Meist im 19. Jahrhundert aufgeschrieben und fast nie überall verbreitet.',
  symbol:
    'Eine Deutung, ein Sinnbild oder ein Märchen, das wir zu diesen Nächten stellen. Kein Beleg dafür, was Menschen getan haben.',
  modern:
    'Was heute üblich ist oder erst in jüngerer Zeit geprägt wurde. Dazu gehören die dreizehn Wünsche und unsere eigenen Rituale und Aufgaben.',
};
