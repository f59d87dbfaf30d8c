import type { Chapter } from '../../types/content';
import { FIGURE_LORE } from '../library/figures';
import { ORACLE_LORE } from '../library/oracles';
import { SOURCES } from '../sources';

export const NIGHT_05: Chapter = {
  night: 5,
  theme: 'Neugier',
  intro: 'Heute darf eine Frage offen bleiben und dich ein Stück vor die Tür locken.',
  story: {
    title: 'Der goldene Schlüssel',
    paragraphs: [
      'Es war Winter, und der Schnee lag tief. Ein armer Junge musste hinaus, um Holz zu holen. Bei jedem Schritt sank er ein, die Kälte kroch ihm in die Ärmel, und seine Finger wurden steif. Ein Feuer wäre jetzt gut. Also bückte er sich und scharrte den Schnee beiseite, um ein Stück Boden dafür frei zu machen.',
      'Da blinkte etwas. Zwischen Schnee und dunkler Erde lag ein Schlüssel, winzig und aus Gold. Er wog fast nichts in der Hand. Der Junge hätte ihn einstecken können, es wäre ein guter Fund gewesen für einen, der nur Holz gesucht hatte. Aber ein Schlüssel ist immer bloß die Hälfte von etwas. Er grub weiter.',
      'Seine Finger stießen auf Eisen. Es war ein Kästchen, kalt und fest verschlossen. Ein Schlüsselloch schien es nicht zu haben, so klein war die Öffnung, kaum mit dem Auge zu finden. Doch sie war da. Er setzte den Schlüssel an, und der Schlüssel passte. Einmal drehte er ihn herum.',
      'Und hier hört das Märchen auf. Es fehlt keine Seite, die Brüder Grimm haben es so aufgeschrieben. Wir müssen warten, bis der Junge den Deckel hebt, dann erst erfahren wir, was in dem Kästchen liegt. Er kniet noch immer dort im Schnee, die Hand am Schlüssel.',
    ],
    origin: 'symbol',
    region: 'Märchen der Brüder Grimm',
    sources: [SOURCES.grimmTales],
  },
  lore: [FIGURE_LORE.janus, ORACLE_LORE.threeBowls, ORACLE_LORE.frostFlowers],
  archetype: {
    name: 'Der Suchende',
    light:
      'Er will wissen, was hinter der nächsten Biegung liegt, und bleibt sich unterwegs treu. Er braucht Luft.',
    shadow:
      'Er bricht auf, sobald es verbindlich wird. Das Bessere ist immer dort, wo er gerade nicht ist.',
    sentence: 'Ich gehe dem nach, was mich neugierig macht.',
    origin: 'modern',
  },
  ritual: {
    title: 'Ein Gang mit dem Schlüssel',
    durationMinutes: 15,
    steps: [
      'Nimm deinen Wohnungsschlüssel in die Hand und fahr mit geschlossenen Augen an seinen Kanten entlang.',
      'Stell dir vor, er passte heute Nacht in jedes Schloss. Welche Tür würdest du öffnen? Merk dir die erste, die dir einfällt.',
      'Wähl einen kurzen Weg, den du auswendig kennst und auf dem du dich im Dunkeln sicher fühlst. Einmal um den Block oder einmal durch die Wohnung.',
      'Nimm dir vor, ihn andersherum zu gehen als sonst und halb so schnell.',
    ],
    offlineAction:
      'Geh los, das Telefon bleibt in der Tasche. Such drei Dinge, die dir dort noch nie aufgefallen sind. Wenn du zurück bist, dreh den Schlüssel einmal ganz langsam im Schloss.',
    origin: 'modern',
  },
  task: {
    text: 'Geh einer Sache nach, die du schon lange wissen wolltest. Frag jemanden, schlag nach oder bieg in die Straße ein, an der du immer vorbeigehst.',
    origin: 'modern',
  },
  questions: [
    {
      id: 'night05-1',
      text: 'Was hast du einmal gefunden, als du etwas ganz anderes gesucht hast?',
    },
    { id: 'night05-2', text: 'Wohin zieht es dich, ohne dass du es begründen kannst?' },
    { id: 'night05-3', text: 'Wenn es dein Kästchen wäre: Was sollte darin liegen?' },
  ],
};
