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
    evening: 'Mach es dir warm, bevor du liest. Es gibt ein Märchen.',
    morning: 'Ist dir ein Bild aus dem Schlaf geblieben? Schreib es auf.',
  },
  {
    evening: 'Zieh die Tür hinter dir zu, wenn du magst. Die Nacht ist offen.',
    morning: 'Wo warst du im Traum? Halte den Ort in einem Satz fest.',
  },
  {
    evening: 'Die nächste Geschichte liegt bereit. Ein paar Minuten nur für dich?',
    morning: 'Ist dir im Traum jemand begegnet? Notiere, wer es war.',
  },
  {
    evening: 'Im Schnee liegt etwas und blinkt. Magst du nachsehen?',
    morning: 'Was war seltsam in deinem Traum? Auch Bruchstücke zählen.',
  },
  {
    evening: 'Die Fähre liegt am Ufer. Leg für eine Weile aus der Hand, was warten kann.',
    morning: 'Träume verblassen schnell. Was weißt du noch von deinem?',
  },
  {
    evening: 'Mit dieser Nacht beginnt die zweite Hälfte. Komm herein.',
    morning: 'Mit welchem Gefühl bist du aufgewacht? Gib ihm ein Wort.',
  },
  {
    evening: 'Diese Nacht hat Zeit. Sie wartet, bis es um dich ruhig wird.',
    morning: 'Hatte dein Traum eine Farbe oder einen Klang? Notiere es.',
  },
  {
    evening: 'Am Feuer ist ein Platz frei. Du bestimmst, wie lange du bleibst.',
    morning: 'Was hast du im Traum getan? Erzähl es in zwei Sätzen.',
  },
  {
    evening: 'Eine Sage aus Thüringen wartet auf dich. Komm, wie du bist.',
    morning: 'Kam dir im Traum etwas bekannt vor? Halte es fest.',
  },
  {
    evening: 'Die vorletzte Nacht ist offen. Dämpfe das Licht und lies in Ruhe.',
    morning: 'Wie würde dein Traum heißen, wenn er einen Titel hätte?',
  },
  {
    evening: 'Die letzte der zwölf Nächte ist offen. Lass dir Zeit mit ihr.',
    morning: 'Ein letztes Mal gefragt: Was hast du in der zwölften Nacht geträumt?',
  },
];
