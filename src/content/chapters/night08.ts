import type { Chapter } from '../../types/content';
import { HOUSE_RULE_LORE } from '../library/houseRules';
import { ORACLE_LORE } from '../library/oracles';
import { SOURCES } from '../sources';

export const NIGHT_08: Chapter = {
  night: 8,
  theme: 'Schaffen',
  intro: 'Aus einem Rest und zwei Händen kann etwas werden, das es vorher nicht gab.',
  story: {
    title: 'Die Wichtelmänner',
    paragraphs: [
      'Ein Schuster war so arm geworden, dass ihm nur noch ein letztes Stück Leder blieb. Er schnitt es zu, wie er es gelernt hatte, Sohle und Oberleder, und ließ die Teile über Nacht liegen. Am Morgen standen fertige Schuhe auf dem Tisch. Die Werkstatt roch nach Leder und Pech wie immer, und niemand war zu sehen.',
      'So ging es weiter. Was er am Abend zuschnitt, war in der Frühe genäht. Er tat seinen Teil, die Nacht tat den ihren, und mit der Zeit kam er zu Wohlstand.',
      'Kurz vor Weihnachten blieben er und seine Frau einmal auf. Sie wollten doch wissen, wer ihnen da half. Und siehe da, zwei kleine Männer saßen über der Arbeit, splitternackt, mitten im Winter. Die Nadeln blitzten, die Hämmerchen klopften. So viele Schuhe hatten die beiden schon gemacht, und selbst waren sie barfuß.',
      'Da gingen die Schustersleute ihrerseits ans Werk. Zum Dank nähten sie Kleider, so klein, dass die Stiche kaum Platz darauf fanden, und machten winzige Schuhe dazu. Die Männlein schlüpften hinein und fingen an zu tanzen, und tanzend ging es zur Tür hinaus.',
      'Wiedergekommen sind sie nie. Dem Schuster aber ging es auch weiterhin gut. Sein Handwerk konnte er ja.',
    ],
    origin: 'symbol',
    region: 'Märchen der Brüder Grimm',
    sources: [SOURCES.grimmTales],
  },
  lore: [HOUSE_RULE_LORE.broomBinding, ORACLE_LORE.twelveCircles, HOUSE_RULE_LORE.noLaundry],
  archetype: {
    name: 'Der Schöpfer',
    light:
      'Im Stück Leder sieht er schon den Schuh. Was ihm einfällt, bringt er in eine Form, die man anfassen kann.',
    shadow:
      'Er verbeißt sich in ein Werk oder beginnt zehn auf einmal. Darüber bleibt das Leben liegen.',
    sentence: 'Aus dem, was da ist, mache ich etwas.',
    origin: 'modern',
  },
  ritual: {
    title: 'Das letzte Stück Leder',
    durationMinutes: 15,
    steps: [
      'Nimm ein einziges Blatt, gern Zeitung oder gebrauchtes Geschenkpapier. Mehr Material gibt es nicht, auch keine Schere.',
      'Streich es glatt wie der Schuster sein Leder. Probier an einer Ecke aus, wie es sich biegen, knicken und reißen lässt.',
      'Denk an etwas, das du im neuen Jahr machen oder anfangen möchtest. Welche Gestalt hätte es: ein Haus, ein Boot, ein Tier?',
      'Such einen Platz aus, auf den morgens dein erster Blick fällt. Dort soll dein Werk stehen.',
    ],
    offlineAction:
      'Falte und reiß zehn Minuten lang, bis das Blatt dieser Gestalt ähnelt, ohne Anleitung und ohne Vorlage. Schief ist erlaubt. Stell dein Werk an seinen Platz und überlass alles Weitere den Wichteln.',
    origin: 'modern',
  },
  task: {
    text: 'Arbeite zwanzig Minuten an etwas, das bisher nur ein Einfall war. Hör auf, solange es noch Freude macht, und leg dir den nächsten Schritt zurecht.',
    origin: 'modern',
  },
  questions: [
    { id: 'night08-1', text: 'Was gibt es nur, weil du es gemacht hast?' },
    { id: 'night08-2', text: 'Welcher Einfall wartet schon lange darauf, dass du anfängst?' },
    { id: 'night08-3', text: 'Wessen Arbeit hilft dir Tag für Tag, ohne dass du sie siehst?' },
  ],
};
