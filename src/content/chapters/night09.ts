import type { Chapter } from '../../types/content';
import { ORACLE_LORE } from '../library/oracles';
import { SOURCES } from '../sources';

export const NIGHT_09: Chapter = {
  night: 9,
  theme: 'Verantwortung',
  intro: 'Wer an der Reihe ist, hält den Stab, und wer klug ist, gibt ihn beizeiten weiter.',
  story: {
    title: 'Von den zwölf Monaten',
    paragraphs: [
      'Im tiefsten Winter verlangten Stiefmutter und Stiefschwester von Maruschka, sie solle Veilchen bringen. Veilchen, wo der Schnee alles zudeckte! Aber sie wurde hinausgeschickt, und so stieg sie den Berg hinauf, durch eine Kälte, die in den Wangen brannte.',
      'Oben leuchtete ein Feuer, und um das Feuer saßen zwölf Männer, den Widerschein auf den Gesichtern. Das waren die zwölf Monate. Maruschka trat heran und fragte höflich, ob sie sich wärmen dürfe.',
      'Der Erste im Kreis, der Monat des Frostes, hielt einen Stab in der Hand, denn es war seine Zeit. Veilchen konnte er keine geben. Doch er wusste, wer es konnte, und reichte den Stab an den Dritten weiter, mit dem der Frühling beginnt. Da blühten die Veilchen, dunkelblau und duftend, als hätten sie nur darauf gewartet.',
      'An den Tagen darauf kam Maruschka wieder. Der Sechste, dem der frühe Sommer gehört, gab ihr Erdbeeren. Der Neunte, der den Herbst bringt, gab ihr zwei Äpfel. Jeder schenkte, was in seiner Zeit wächst, und keiner mehr als das.',
      'Der Stiefschwester war das nicht genug. Sie stieg selbst auf den Berg und kam an dasselbe Feuer, doch für die zwölf hatte sie nur grobe Worte. Diesmal gab der Monat des Frostes den Stab nicht aus der Hand. Er schwang ihn. Und was das heißt, ahnt jeder, der einmal im Winter auf einem Berg gestanden hat.',
    ],
    origin: 'symbol',
    region: 'Slowakisches Märchen',
    sources: [SOURCES.wenzig],
  },
  lore: [ORACLE_LORE.weatherDays, ORACLE_LORE.calendarIsMade, ORACLE_LORE.onionCalendar],
  archetype: {
    name: 'Der Herrscher',
    light: 'Wo etwas getan werden muss, übernimmt er. In seiner Ordnung können andere gut leben.',
    shadow:
      'Er gibt den Stab nicht mehr her. Aus Ordnung wird Zwang, und Widerspruch gilt als Angriff.',
    sentence: 'Ich trage, was meine Sache ist, und gebe das Übrige ab.',
    origin: 'modern',
  },
  ritual: {
    title: 'Zwölf Plätze am Feuer',
    durationMinutes: 15,
    steps: [
      'Zeichne einen großen Kreis auf ein Blatt, am einfachsten um einen Teller herum. Teil ihn wie ein Zifferblatt in zwölf Felder, eines für jeden Monat.',
      'Trag ein, was im neuen Jahr schon feststeht. Ein Stichwort reicht jeweils.',
      'Schraffiere die Felder, in denen es eng wird.',
      'Such ein Feld, das frei bleiben soll, und zieh seinen Rand kräftig nach.',
      'Gibt es eine Pflicht, die du abgeben oder teilen möchtest? Sie bekommt ihren Platz außerhalb des Kreises.',
    ],
    offlineAction:
      'Dreh das Telefon um. Nimm den Stift wie einen Stab und zeig der Reihe nach auf jedes Feld, einen ruhigen Atemzug lang. Häng das Blatt dann dort auf, wo du deine Termine planst.',
    origin: 'modern',
  },
  task: {
    text: 'Triff eine kleine Entscheidung, die du vor dir herschiebst, und teil sie denen mit, die sie betrifft.',
    origin: 'modern',
  },
  questions: [
    {
      id: 'night09-1',
      text: 'Wofür trägst du Verantwortung, und was davon hast du selbst gewählt?',
    },
    {
      id: 'night09-2',
      text: 'Veilchen im Winter: Was verlangst du von dir, obwohl es noch nicht an der Zeit ist?',
    },
    { id: 'night09-3', text: 'Welche Entscheidung könntest du getrost jemand anderem überlassen?' },
  ],
};
