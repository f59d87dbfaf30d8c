/**
 * Indexed by night number minus 1. A reminder can arrive or be read late, so no text names a time,
 * a day or a date. None assumes sealed wishes or quotes a ritual, a task or a question.
 */
export const REMINDER_TEXTS: readonly { evening: string; morning: string }[] = [
  {
    evening: 'Die Rauhnächte haben begonnen. Such dir einen ruhigen Platz.',
    morning: 'Hast du geträumt? Ein Stichwort genügt für den Anfang.',
  },
  {
    evening: 'Die Nacht ist geöffnet. Mach es dir warm, bevor du liest.',
    morning: 'Ist dir ein Bild aus dem Schlaf geblieben? Schreib es auf.',
  },
  {
    evening: 'Die Nacht ist geöffnet. Zieh die Tür hinter dir zu, wenn du magst.',
    morning: 'Wo warst du im Traum? Halte den Ort in einem Satz fest.',
  },
  {
    evening: 'Die Nacht ist geöffnet. Ein paar Minuten dürfen nur dir gehören.',
    morning: 'Ist dir im Traum jemand begegnet? Notiere, wer es war.',
  },
  {
    evening: 'Die Nacht ist geöffnet. Schau nach, welche Geschichte sie mitbringt.',
    morning: 'Was war seltsam in deinem Traum? Auch Bruchstücke zählen.',
  },
  {
    evening: 'Die Nacht ist geöffnet. Leg für eine Weile aus der Hand, was warten kann.',
    morning: 'Träume verblassen schnell. Was weißt du noch von deinem?',
  },
  {
    evening: 'Die Nacht ist geöffnet. Mit ihr beginnt die zweite Hälfte der zwölf.',
    morning: 'Mit welchem Gefühl bist du aufgewacht? Gib ihm ein Wort.',
  },
  {
    evening: 'Die Nacht ist geöffnet. Sie wartet, bis es um dich ruhig wird.',
    morning: 'Hatte dein Traum eine Farbe oder einen Klang? Schreib es dazu.',
  },
  {
    evening: 'Die Nacht ist geöffnet. Du bestimmst, wie viel Zeit du ihr gibst.',
    morning: 'Was hast du im Traum getan? Erzähl es in zwei Sätzen.',
  },
  {
    evening: 'Die Nacht ist geöffnet. Komm so, wie du gerade bist.',
    morning: 'Kam dir im Traum etwas bekannt vor? Halte es fest.',
  },
  {
    evening: 'Die vorletzte Nacht ist geöffnet. Dämpfe das Licht und lies in Ruhe.',
    morning: 'Wie würde dein Traum heißen, wenn er einen Titel hätte?',
  },
  {
    evening: 'Die letzte der zwölf Nächte ist geöffnet. Lass dir Zeit mit ihr.',
    morning: 'Was bleibt vom Traum der zwölften Nacht? Danach fragen wir nicht mehr.',
  },
];
