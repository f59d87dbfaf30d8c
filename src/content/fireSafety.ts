/** Derived from general advice on candles; not an official instruction of a fire service. */
export const FIRE_SAFETY_RULES: readonly string[] = [
  'Verbrenne nur einen kleinen Zettel, am besten draußen und windgeschützt.',
  'Leg ihn in eine feuerfeste Schale auf feuerfester Unterlage. Halte ihn nicht in der Hand.',
  'Stell Wasser bereit. Halte Abstand zu Vorhängen, Kissen und trockenem Grün.',
  'Feuer ist Sache von Erwachsenen. Bleib dabei, bis es aus ist, und mach die Asche nass.',
  'Wenn das Feuer übergreift: Raum verlassen, Tür schließen, 112 anrufen.',
];
