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
    description: 'Elf weitere Abende, jeder mit eigenem Ritual, einer Tagesaufgabe und Fragen.',
    benefitId: 'nights',
  },
  shareCard: {
    title: 'Jede Nacht als Bild',
    description: 'Landschaft, Monat und Satz jeder Nacht zum Verschicken. Nie mit deinem Text.',
    benefitId: 'keepsakes',
  },
  months: {
    title: 'Monat für Monat',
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
  { id: 'nights', title: 'Nächte 2 bis 12, vorab lesbar', text: 'Ritual, Tagesaufgabe und Fragen' },
  { id: 'months', title: 'Zwölf Monatsseiten', text: 'Deine Worte kehren zurück' },
  { id: 'yearReview', title: 'Jahresrückblick', text: 'Mit dem Feld „Dein Übergang“' },
  { id: 'keepsakes', title: 'PDF, Nachtblätter und Bilder', text: 'Zum Drucken und Verschicken' },
];

export const FREE_FEATURES = [
  'Die ganze erste Nacht',
  'Geschichte und Archetyp jeder Nacht, ab ihrem Abend',
  'Wünsche versiegeln, loslassen und jede Nacht abschließen',
  'Journal, Karten und Visionboard',
  'Bibliothek, Rückblick auf die Nächte und Widget',
] as const;
