import type { Chapter } from '../../types/content';
import { FIGURE_LORE } from '../library/figures';
import { NATURE_LORE } from '../library/nature';
import { SOURCES } from '../sources';

export const NIGHT_07: Chapter = {
  night: 7,
  theme: 'Nähe',
  intro: 'Nach dem Abschied ist wieder Platz, und dieser Abend gehört denen, die du hereinlässt.',
  story: {
    title: 'Fru Godes Hündchen',
    paragraphs: [
      'In den Zwölften, erzählte man in Mecklenburg, fährt Fru Gode mit ihren Hunden durch die Luft. Das Land ist dort weit und der Himmel groß, und wenn nachts der Wind über die Felder kommt, kann man vieles darin hören. Einmal ging ihre Fahrt über den Hof eines armen Mannes hinweg, hoch über das niedrige Dach, und verlor sich in der Ferne.',
      'Als es wieder still war, fand der Mann vor seiner Tür einen kleinen Hund. Da saß er auf der kalten Schwelle, eine Handvoll Fell. Niemand hatte um ihn gebeten. Wer arm ist, weiß genau, was ein Esser mehr bedeutet, und woher dieser kam, konnte man sich denken.',
      'Der Mann und seine Frau nahmen ihn herein und zogen ihn auf. Wer je mit einem Tier gelebt hat, kann sich die Tage ausmalen, die nun kamen: das Tappen auf dem Boden, den Napf, über den man steigt, das warme Gewicht am Fuß. Man hört ein Atmen im Dunkeln, und irgendwann gehört es zum Haus.',
      'Genau nach einem Jahr war der Hund verschwunden. An der Stelle, wo er immer geschlafen hatte, lag ein Klumpen Gold. Für arme Leute war das ein großes Glück. Ob sie trotzdem noch manchmal zu dem leeren Platz hinübersahen? Man möchte es glauben.',
    ],
    origin: 'custom',
    region: 'Mecklenburg',
    sources: [SOURCES.bartsch],
  },
  lore: [FIGURE_LORE.wanderingWoman, FIGURE_LORE.gaudensHunt, NATURE_LORE.mistletoe],
  archetype: {
    name: 'Der Liebende',
    light:
      'Er lässt sich ein, mit ganzem Herzen, und bleibt auch im Alltag. Wen er ansieht, der ist gemeint.',
    shadow: 'Er betört und lässt sich betören, bis einer von beiden vom eigenen Weg abkommt.',
    sentence: 'Ich lasse nah an mich heran, was mir lieb ist.',
    origin: 'modern',
  },
  ritual: {
    title: 'Die zweite Tasse',
    durationMinutes: 15,
    steps: [
      'Koch Tee und stell zwei Tassen auf den Tisch. Schenk in beide ein.',
      'Die zweite ist für jemanden, der dir nahesteht und gerade nicht hier ist. Es kann auch jemand sein, den du vermisst.',
      'Ruf dir drei Kleinigkeiten ins Gedächtnis: eine Handbewegung, ein Lieblingswort, die Art, zur Tür hereinzukommen.',
      'Erzähl über den Tisch hinweg, was dich zurzeit beschäftigt. In Gedanken geht das so gut wie laut.',
    ],
    offlineAction:
      'Schreib diesem Menschen mit der Hand drei Zeilen, solange der Tee warm ist. Beginne mit „An dir mag ich“. Ob du sie je aus der Hand gibst, entscheidest du später.',
    origin: 'modern',
  },
  task: {
    text: 'Melde dich bei jemandem, an den du öfter denkst, als du es sagst. Ruf an oder geh vorbei, und hör länger zu, als du sprichst.',
    origin: 'modern',
  },
  questions: [
    {
      id: 'night07-1',
      text: 'Wer oder was ist ungeplant in dein Leben gekommen und dir lieb geworden?',
    },
    {
      id: 'night07-2',
      text: 'In welchem Augenblick der letzten Monate warst du jemandem ganz nah?',
    },
    {
      id: 'night07-3',
      text: 'Welche Verbindung möchtest du ein Jahr lang gut füttern, und womit?',
    },
  ],
};
