export const SOURCE_STATEMENT =
  'Bräuche und Sagen erzählen wir nach Sammlungen, Nachschlagewerken und Berichten in eigenen Worten. Rituale, Aufgaben und Fragen stammen von uns.';

export const IMAGE_STATEMENT =
  'Alle Bilder sind von einem Programm erzeugt und danach ausgewählt. Der Mond ist nie hineingemalt: Die App berechnet seine Phase für jeden Abend.';
