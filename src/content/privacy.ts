export type PrivacyTopicId =
  'device' | 'backup' | 'sharing' | 'wishes' | 'permissions' | 'outside' | 'purchase' | 'deletion';

export const PRIVACY_TOPICS: readonly { id: PrivacyTopicId; title: string; text: string }[] = [
  {
    id: 'device',
    title: 'Die App sendet nichts',
    text: 'Wünsche, Antworten, Journal und Fotos liegen auf deinem Telefon. Es gibt kein Konto, keinen Server, keine Werbung und keine Nutzungsstatistik. Wir können nichts davon lesen.',
  },
  {
    id: 'backup',
    title: 'Die Sicherung deines Telefons',
    text: 'Wenn du dein Telefon bei Apple oder Google sicherst, können die Daten der App dabei sein. Das bestimmst du in den Systemeinstellungen. Verlässlich vollständig ist nur die Sicherungsdatei, die du in der App erstellst.',
  },
  {
    id: 'sharing',
    title: 'Exporte und Sicherungsdateien',
    text: 'Eine Datei verlässt die App nur, wenn du sie teilst, und du wählst, wohin. Sie ist nicht verschlüsselt: Wer sie hat, kann sie lesen.',
  },
  {
    id: 'wishes',
    title: 'Versiegelte Wünsche',
    text: 'Sie sind so gespeichert, dass niemand sie aus Versehen liest. Eine Verschlüsselung ist das nicht. Lässt du einen Wunsch los, löscht die App seinen Text.',
  },
  {
    id: 'outside',
    title: 'Erinnerungen und Widget',
    text: 'Erinnerungen plant dein Telefon selbst. Was du geschrieben hast, steht nie in einer Erinnerung, im Widget oder auf dem Bild einer Nacht.',
  },
  {
    id: 'permissions',
    title: 'Fotos und App-Sperre',
    text: 'Die App übernimmt nur Fotos, die du auswählst, und speichert sie ohne Ortsangabe. Gesicht, Fingerabdruck oder Code prüft allein dein Telefon.',
  },
  {
    id: 'purchase',
    title: 'Dein Kauf',
    text: 'Den Kauf wickelt der App Store oder Google Play ab, nach seinen eigenen Regeln. Die App fragt dort nach dem Preis und prüft beim Öffnen, ob du gekauft hast. Sie merkt sich die Kennung des Kaufs. Deine Zahlungsdaten sieht sie nie.',
  },
  {
    id: 'deletion',
    title: 'Löschen',
    text: 'Einträge und ganze Jahre kannst du in der App löschen. Entfernst du die App, verschwindet alles von diesem Telefon. Sicherungen und geteilte Dateien bleiben, bis du sie selbst löschst.',
  },
];
