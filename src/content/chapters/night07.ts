import type { Chapter } from '../../types/content';
import { FIGURE_LORE } from '../library/figures';
import { NATURE_LORE } from '../library/nature';
import { SOURCES } from '../sources';

export const NIGHT_07: Chapter = {
  night: 7,
  theme: 'Nähe',
  intro: 'Wen lässt du herein, wenn es draußen kalt ist, und wer darf bleiben?',
  story: {
    title: 'Fru Godes Hündchen',
    paragraphs: [
      'In Mecklenburg ist das Land weit und der Himmel groß, und wenn nachts der Wind über die Felder kommt, kann man vieles darin hören. In den Zwölften, so sagte man dort, fährt Fru Gode mit ihren Hunden durch die Luft. Einmal ging ihre Fahrt über den Hof eines armen Mannes hinweg, hoch über das niedrige Dach, und verlor sich in der Ferne.',
      'Als es wieder still war, fand der Mann vor seiner Tür einen kleinen Hund. Da saß er auf der kalten Schwelle, eine Handvoll Fell. Niemand hatte um ihn gebeten. Ein Esser mehr ist in einem armen Haus keine Kleinigkeit, und woher dieser kam, konnte man sich denken.',
      'Der Mann und seine Frau nahmen ihn trotzdem zu sich und zogen ihn auf. Wer je mit einem Tier gelebt hat, kann sich die Tage ausmalen, die nun kamen: das Tappen auf dem Boden, den Napf, über den man steigt, das warme Gewicht am Fuß. Man hört ein Atmen im Dunkeln, und irgendwann gehört es zum Haus.',
      'Auf den Tag ein Jahr später war der Hund verschwunden. An der Stelle, wo er immer geschlafen hatte, lag ein Klumpen Gold. Für arme Leute war das ein großes Glück. Ob sie wohl noch manchmal zu dem leeren Platz hinübersahen? Man möchte es glauben.',
    ],
    origin: 'custom',
    region: 'Mecklenburg',
    sources: [SOURCES.bartsch],
  },
  lore: [FIGURE_LORE.wanderingWoman, FIGURE_LORE.gaudensHunt, NATURE_LORE.mistletoe],
  archetype: {
    name: 'Der Liebende',
    light:
      'Mit ganzem Herzen lässt er sich ein, und er bleibt, wenn es Alltag wird. Wen er ansieht, der ist gemeint.',
    shadow: 'Er betört und lässt sich betören, bis einer von beiden vom eigenen Weg abkommt.',
    sentence: 'Wer mir lieb ist, soll es merken.',
    origin: 'modern',
  },
  ritual: {
    title: 'Die zweite Tasse',
    durationMinutes: 15,
    steps: [
      'Koch Tee und stell zwei Tassen auf den Tisch. Schenk in beide ein.',
      'Die zweite ist für jemanden, der dir nahesteht und gerade nicht hier ist. Es kann auch jemand sein, den du vermisst.',
      'Ruf dir ins Gedächtnis, woran du diesen Menschen überall erkennen würdest: an einer Handbewegung, einem Lieblingswort, dem Schritt auf der Treppe.',
      'Erzähl über den Tisch hinweg, was dich zurzeit beschäftigt. In Gedanken geht das so gut wie laut.',
    ],
    offlineAction:
      'Nimm Papier und Stift und schreib diesem Menschen ein paar Zeilen, solange der Tee warm ist. Fang an mit „An dir mag ich …“. Ob du den Brief je abschickst, entscheidest du später.',
    origin: 'modern',
  },
  task: {
    text: 'Melde dich bei einem Menschen, an den du öfter denkst, als er ahnt. Ruf an oder geh vorbei, und hör länger zu, als du sprichst.',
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
      text: 'Mit wem möchtest du in einem Jahr vertrauter sein, und was kannst du dafür tun?',
    },
  ],
};
