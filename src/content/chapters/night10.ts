import type { Chapter } from '../../types/content';
import { FIGURE_LORE } from '../library/figures';
import { INCENSE_LORE } from '../library/incense';
import { NATURE_LORE } from '../library/nature';
import { SOURCES } from '../sources';

export const NIGHT_10: Chapter = {
  night: 10,
  theme: 'Wandlung',
  intro: 'Auch was du achtlos eingesteckt hast, ist einen zweiten Blick wert.',
  story: {
    title: 'Frau Holla und der Bauer',
    paragraphs: [
      'Manches erzählen die Sagen zweimal, als wüssten sie, dass man es beim ersten Mal nicht glaubt. Was dem Fährmann an der Saale mit Perchta geschah, das soll ganz ähnlich auch einem Bauern widerfahren sein. Bei ihm war es Frau Holla, die über Land fuhr, und ihr Wagen hatte Schaden genommen.',
      'Der Bauer kam des Weges und hatte seine Axt dabei. Sie bat ihn, ihr den Wagen zu richten, und er machte sich an die Arbeit. Die Schläge klangen weit in der kalten Luft. Es roch nach frischem Holz, und um seine Füße sammelten sich die Späne, hell und dünn, wie sie bei jeder solchen Arbeit abfallen.',
      'Als er fertig war, sagte Frau Holla, er solle die Späne nehmen, das sei sein Lohn. Er sah auf den Boden. Was sollte er damit? Dergleichen kehrt man zusammen und wirft es ins Feuer. Nur so nebenher steckte er ein paar davon ein, drei mögen es gewesen sein. Die übrigen ließ er liegen.',
      'Zu Hause aber hatte er Gold in der Tasche. Wann es geschehen war, an welcher Biegung des Weges, hätte er nicht sagen können. Er lief zurück, so schnell er konnte, um den Rest zu holen, aber da lag nichts mehr. Ihm blieb, was er aufgehoben hatte, als es noch nach nichts aussah.',
    ],
    origin: 'custom',
    region: 'Thüringen',
    sources: [SOURCES.grimmLegends, SOURCES.thuringianLegends],
  },
  lore: [FIGURE_LORE.hollesBed, NATURE_LORE.greenTwig, INCENSE_LORE.emberPan],
  archetype: {
    name: 'Der Magier',
    light:
      'Er sieht, was aus einer Sache werden könnte. Und was er erkannt hat, setzt er in die Tat um.',
    shadow: 'Er weiß, wie man Menschen bewegt, und nutzt es zu ihrem Schaden.',
    sentence: 'Ich sehe noch einmal hin und ändere, was ich ändern kann.',
    origin: 'modern',
  },
  ritual: {
    title: 'Drei Späne',
    durationMinutes: 12,
    steps: [
      'Reiß drei schmale Streifen von einem Blatt Papier ab.',
      'Schreib auf jeden etwas aus dem alten Jahr, das dir damals wertlos vorkam: einen Umweg, eine lästige Arbeit, ein Gespräch im Vorbeigehen.',
      'Dreh die Streifen um. Notiere auf der Rückseite, was daraus geworden ist oder was du seitdem weißt.',
      'Bleibt eine Rückseite leer, lass sie leer. Mancher Span bleibt Holz.',
    ],
    offlineAction:
      'Wickle jeden Streifen fest um deinen Stift, bis er sich kringelt wie ein Hobelspan. Steck die drei in die Tasche deiner Winterjacke und lass sie dort, bis du sie zufällig wiederfindest.',
    origin: 'modern',
  },
  task: {
    text: 'Such dir eine Arbeit aus, die du sonst nur hinter dich bringst, und ändere eine Sache daran: den Ort, das Tempo oder die Gesellschaft. Achte darauf, wie sie dir dann vorkommt.',
    origin: 'modern',
  },
  questions: [
    {
      id: 'night10-1',
      text: 'Was siehst du inzwischen anders als vor einem Jahr, und wie kam es dazu?',
    },
    {
      id: 'night10-2',
      text: 'Welche deiner Fähigkeiten schätzt du gering, nur weil sie dich keine Mühe kostet?',
    },
    {
      id: 'night10-3',
      text: 'Welche Einsicht trägst du schon eine Weile bei dir, und was könnte aus ihr werden?',
    },
  ],
};
