import type { Chapter } from '../../types/content';
import { FIGURE_LORE } from '../library/figures';
import { NAME_AND_ORIGIN_LORE } from '../library/nameAndOrigin';
import { ORACLE_LORE } from '../library/oracles';
import { SOURCES } from '../sources';

export const NIGHT_01: Chapter = {
  night: 1,
  theme: 'Vertrauen',
  intro:
    'Am Anfang musst du noch nichts wissen: Es genügt, dass du da bist und ein Licht anzündest.',
  story: {
    title: 'Frau Holle und der treue Eckart',
    paragraphs: [
      'In Schwarza, so erzählt man in Thüringen, waren einmal zur Weihnachtszeit zwei Jungen unterwegs, die Bier nach Hause bringen sollten. Die Krüge waren schwer, die Finger kalt. Wer so etwas trägt, geht langsam und schaut auf den Weg. Da kam ein Brausen durch den Ort. Frau Holle zog mit ihrem wilden Heer heran, und voraus ging der alte Eckart, der die Leute warnt.',
      'Die beiden drückten sich an die Seite. Es half ihnen wenig. Einige aus dem Zug griffen nach den Krügen, setzten an und tranken sie aus bis auf den Grund. Dann war der Lärm vorüber, und die Jungen standen da mit nichts. Sie dachten an daheim und an die Schläge, die es geben würde. Wer sollte ihnen so eine Geschichte glauben?',
      'Eckart aber tröstete sie. Nur eines trug er ihnen auf: Drei Tage lang sollten sie kein Wort davon sagen. Mehr hatten sie nicht für den Heimweg, zwei leere Krüge und den Rat eines alten Mannes. Sie gingen trotzdem.',
      'Zu Hause waren die Krüge voll. Es war das beste Bier, und so oft man auch einschenkte, es wurde nicht weniger. Das ging so, solange die beiden schwiegen. Aber ein Wunder ist schwer für sich zu behalten, und schließlich erzählten sie es doch. Von da an waren es wieder zwei gewöhnliche Krüge.',
    ],
    origin: 'custom',
    region: 'Schwarza in Thüringen',
    sources: [SOURCES.bechsteinGermanLegends, SOURCES.grimmLegends],
  },
  lore: [NAME_AND_ORIGIN_LORE.wordOrigin, FIGURE_LORE.wildHunt, ORACLE_LORE.yearInMiniature],
  archetype: {
    name: 'Der Unschuldige',
    light:
      'Er traut dem Leben Gutes zu und geht los, auch ohne Beweis. Seine Hoffnung steckt andere an.',
    shadow:
      'Damit alles gut bleibt, sieht er weg. Was nicht stimmt, darf es dann einfach nicht geben.',
    sentence: 'Ich fange an, auch wenn ich den Weg noch nicht kenne.',
    origin: 'modern',
  },
  ritual: {
    title: 'Ein Licht für den Anfang',
    durationMinutes: 10,
    steps: [
      'Such dir einen Platz, an den du an diesen zwölf Abenden zurückkommen magst. Eine Ecke des Küchentischs reicht. Räum sie frei.',
      'Stell eine Kerze auf eine feuerfeste Unterlage, mit Abstand zu Vorhängen und Zweigen. Daneben kommen ein leeres Glas und ein Krug oder eine Flasche mit Wasser.',
      'Zünde die Kerze an und mach das andere Licht aus. Bleib bei ihr, solange sie brennt.',
      'Denk an drei Dinge, auf die in den letzten zwölf Monaten Verlass war. Gieß für jedes einen Schluck Wasser ins Glas.',
      'Sprich den Satz dieser Nacht, laut oder leise.',
    ],
    offlineAction:
      'Leg das Telefon außer Reichweite. Trink das Glas langsam leer, sieh der Flamme noch eine Weile zu und lösch sie, bevor du aufstehst.',
    origin: 'modern',
  },
  task: {
    text: 'Überlass am Tag nach dieser Nacht eine Kleinigkeit jemand anderem oder dem Zufall: den Weg, das Essen, die Musik. Frag nicht nach und bessere nichts aus.',
    origin: 'modern',
  },
  questions: [
    {
      id: 'night01-1',
      text: 'Wie kommst du heute Abend hier an, und was trägst du noch mit dir herum?',
    },
    {
      id: 'night01-2',
      text: 'Was ist im alten Jahr besser ausgegangen, als du befürchtet hattest?',
    },
    { id: 'night01-3', text: 'Welche Hoffnung möchtest du noch eine Weile für dich behalten?' },
  ],
};
