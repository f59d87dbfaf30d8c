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
      'Zwei Jungen sollten Bier nach Hause bringen. Das war in Schwarza in Thüringen, um die Weihnachtszeit, und weil die Krüge schwer waren und die Finger kalt, gingen sie langsam und sahen auf den Weg. Da kam ein Brausen durch den Ort. Frau Holle, so erzählt die Sage, zog mit ihrem wilden Heer heran, und vorneweg ging der alte Eckart, um die Leute zu warnen.',
      'Die beiden drückten sich an die Seite, aber das half ihnen wenig. Einige aus dem Zug griffen nach den Krügen, setzten an und tranken sie aus bis auf den Grund. Dann war der Lärm vorüber, und die Jungen standen da und dachten an daheim und an die Schläge, die es geben würde. Wer sollte ihnen so eine Geschichte glauben?',
      'Eckart aber tröstete sie. Nur eines trug er ihnen auf: Drei Tage lang sollten sie kein Wort davon sagen. Leere Krüge und der Rat eines alten Mannes, mehr hatten sie nicht für den Heimweg. Damit gingen sie los.',
      'Und zu Hause waren die Krüge voll. Es war das beste Bier, und sooft man auch einschenkte, es wurde nicht weniger. So blieb es, solange die beiden schwiegen. Aber ein Wunder behält man schwer für sich, und schließlich erzählten sie es doch. Von da an waren es wieder ganz gewöhnliche Krüge.',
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
      'Zünde die Kerze an und mach das andere Licht aus. Lass die Flamme nicht allein.',
      'Überleg, auf wen oder was in den letzten zwölf Monaten Verlass war. Gieß für alles, was dir einfällt, einen Schluck Wasser ins Glas.',
      'Sprich den Satz dieser Nacht, laut oder leise.',
    ],
    offlineAction:
      'Leg das Telefon außer Reichweite. Trink das Glas langsam leer, sieh der Flamme noch eine Weile zu und lösch sie, bevor du aufstehst.',
    origin: 'modern',
  },
  task: {
    text: 'Überlass eine Kleinigkeit jemand anderem oder dem Zufall: den Weg, das Essen, die Musik. Misch dich nicht ein und nimm es, wie es kommt.',
    origin: 'modern',
  },
  questions: [
    {
      id: 'night01-1',
      text: 'Wie geht es dir am Anfang dieser zwölf Nächte, und was bringst du mit?',
    },
    {
      id: 'night01-2',
      text: 'Was ist im alten Jahr besser ausgegangen, als du befürchtet hattest?',
    },
    { id: 'night01-3', text: 'Welche Hoffnung möchtest du noch eine Weile für dich behalten?' },
  ],
};
