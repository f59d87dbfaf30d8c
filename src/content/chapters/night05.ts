import type { Chapter } from '../../types/content';
import { FIGURE_LORE } from '../library/figures';
import { ORACLE_LORE } from '../library/oracles';
import { SOURCES } from '../sources';

export const NIGHT_05: Chapter = {
  night: 5,
  theme: 'Neugier',
  intro: 'Eine offene Frage ist ein guter Grund, noch einmal vor die Tür zu gehen.',
  story: {
    title: 'Der goldene Schlüssel',
    paragraphs: [
      'Der Schnee lag tief, und ein armer Junge musste hinaus, um Holz zu holen. Bei jedem Schritt sank er ein, die Kälte kroch ihm in die Ärmel, und seine Finger wurden steif. Ein Feuer wollte er sich machen, und so bückte er sich und scharrte ein Stück Boden dafür frei.',
      'Da blinkte etwas. Zwischen Schnee und dunkler Erde lag ein Schlüssel, winzig und aus Gold. Er wog fast nichts. Der Junge hätte ihn einstecken und heimgehen können, und es wäre ein guter Fund gewesen für einen, der nur Holz gesucht hatte. Aber ein Schlüssel ist immer bloß die Hälfte von etwas. Also grub er weiter.',
      'Und richtig, er stieß auf ein Kästchen aus Eisen, kalt und fest verschlossen. Das Schlüsselloch war so klein, dass man es kaum sehen konnte, aber es war da. Er setzte den Schlüssel an, der Schlüssel passte, und er drehte ihn einmal herum.',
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
      'Ihn lockt, was hinter der nächsten Biegung liegt. Er braucht Luft und bleibt sich unterwegs treu.',
    shadow:
      'Sobald es verbindlich wird, bricht er auf. Das Bessere ist immer dort, wo er gerade nicht ist.',
    sentence: 'Ich gehe dem nach, was mich neugierig macht.',
    origin: 'modern',
  },
  ritual: {
    title: 'Ein Gang mit dem Schlüssel',
    durationMinutes: 15,
    steps: [
      'Nimm deinen Wohnungsschlüssel in die Hand und fahr mit geschlossenen Augen an seinen Kanten entlang.',
      'Stell dir vor, er würde in jedes Schloss der Welt passen. Welche Tür öffnest du? Merk dir die erste, die dir einfällt.',
      'Wähl einen kurzen Weg, den du auswendig kennst und auf dem du dich auch im Dunkeln sicher fühlst: einmal um den Block oder durch die Wohnung.',
      'Nimm dir vor, ihn andersherum zu gehen als sonst und halb so schnell.',
    ],
    offlineAction:
      'Geh los, das Telefon bleibt in der Tasche. Halte Ausschau nach etwas, das dir dort noch nie aufgefallen ist. Wenn du zurück bist, dreh den Schlüssel einmal ganz langsam im Schloss.',
    origin: 'modern',
  },
  task: {
    text: 'Finde etwas heraus, das du schon lange wissen wolltest. Frag jemanden, schlag nach oder bieg in die Straße ein, die du sonst links liegen lässt.',
    origin: 'modern',
  },
  questions: [
    {
      id: 'night05-1',
      text: 'Was hast du einmal gefunden, als du etwas ganz anderes gesucht hast?',
    },
    { id: 'night05-2', text: 'Wohin zieht es dich, ohne dass du es begründen kannst?' },
    { id: 'night05-3', text: 'Du findest ein Kästchen im Schnee: Was soll darin liegen?' },
  ],
};
