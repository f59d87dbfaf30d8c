import type { PaidFeature } from '../types/purchase';

export type BenefitId = 'nights' | 'months' | 'yearReview' | 'keepsakes';

interface FeatureOffer {
  title: string;
  /** The sentence below the feature's preview. */
  description: string;
  /** The benefit that contains the feature. */
  benefitId: BenefitId;
}

export const FEATURE_OFFERS: Record<PaidFeature, FeatureOffer> = {
  nights: {
    title: 'Alle zwölf Nächte',
    description: 'Elf weitere Abende, jeder mit eigenem Ritual, einer Aufgabe und Fragen an dich.',
    benefitId: 'nights',
  },
  shareCard: {
    title: 'Jede Nacht als Bild',
    description: 'Landschaft, Monat und Satz jeder Nacht zum Verschicken. Nie mit deinem Text.',
    benefitId: 'nights',
  },
  months: {
    title: 'Zwölf Monatsseiten',
    description: 'Jeder Monat zeigt dir wieder, was du in seiner Nacht geschrieben hast.',
    benefitId: 'months',
  },
  yearReview: {
    title: 'Dein ganzes Jahr',
    description: 'Zwölf Monate hintereinander gelesen, mit deinen Antworten und Notizen.',
    benefitId: 'yearReview',
  },
  transition: {
    title: 'Dein Übergang',
    description: 'Ein Text, der von Nacht zu Nacht wächst und im Jahresrückblick wiederkehrt.',
    benefitId: 'yearReview',
  },
  pdf: {
    title: 'Nächte auf Papier',
    description: 'Alle zwölf Nächte als PDF oder jede als eigenes Blatt, mit Bild und Antworten.',
    benefitId: 'keepsakes',
  },
};

export const BENEFITS: readonly { id: BenefitId; title: string; text: string }[] = [
  { id: 'nights', title: 'Nächte 2 bis 12', text: 'Ritual, Aufgabe, Fragen und Bild' },
  { id: 'months', title: 'Zwölf Monatsseiten', text: 'Deine Worte kehren im Jahr zurück' },
  { id: 'yearReview', title: 'Jahresrückblick', text: 'Mit dem Feld „Dein Übergang“' },
  { id: 'keepsakes', title: 'PDF und Nachtblätter', text: 'Zum Drucken und Aufbewahren' },
];

export const FREE_FEATURES = [
  'Die ganze erste Nacht',
  'Wünsche versiegeln, loslassen und jede Nacht abschließen',
  'Journal, Karten und Vision Board',
  'Bibliothek, Rückblick und Widget',
] as const;
