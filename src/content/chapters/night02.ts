import type { Chapter } from '../../types/content';
import { HOUSE_RULE_LORE } from '../library/houseRules';
import { NATURE_LORE } from '../library/nature';
import { ORACLE_LORE } from '../library/oracles';
import { SOURCES } from '../sources';

export const NIGHT_02: Chapter = {
  night: 2,
  theme: 'Geborgenheit',
  intro: 'Diese Nacht fragt, wer und was dich wärmt, wenn du selbst wenig übrig hast.',
  story: {
    title: 'Die Sterntaler',
    paragraphs: [
      'Es war einmal ein Mädchen, das hatte keinen Vater mehr und keine Mutter. Was ihm gehörte, war schnell gezählt: die Kleider, die es trug, und ein Stück Brot. Damit ging es seines Weges, und niemand stand an einer Tür und sah ihm nach.',
      'Ein Mann begegnete ihm, der hatte Hunger. Das Mädchen wusste, wie Hunger ist, und gab ihm das Brot. Dann kam ein Kind, das fror am Kopf, und es bekam die Mütze. Einem anderen gab es die Jacke, einem dritten den Rock. Mit jedem Mal kam der Wind ein wenig näher heran. Vielleicht sieht man die Frierenden eher, wenn man selbst die Kälte kennt.',
      'So gelangte es in den Wald. Es war dunkel geworden, die Stämme standen schwarz und dicht, und nur hoch oben zwischen den Wipfeln war ein Stück Himmel offen. Hier gab das Mädchen auch noch sein Hemd her. Nun hatte es gar nichts mehr. Es stand unter den Bäumen, und ringsum war es vollkommen still.',
      'Da fielen die Sterne. Einer nach dem anderen kamen sie durch die Zweige herab, und wo sie den Boden berührten, waren es blanke Taler. Das Mädchen sah an sich hinunter. Es trug ein neues Hemd aus Leinen. Und was da um seine Füße lag und schimmerte, reichte für sein ganzes Leben.',
    ],
    origin: 'symbol',
    region: 'Märchen der Brüder Grimm',
    sources: [SOURCES.grimmTales],
  },
  lore: [HOUSE_RULE_LORE.onlyNecessaryWork, ORACLE_LORE.dreamMonths, NATURE_LORE.evergreens],
  archetype: {
    name: 'Der Verwaiste',
    light:
      'Er weiß, dass das Leben wehtun kann, und steht wieder auf. Darum erkennt er, wem etwas fehlt, und rückt ein Stück zur Seite.',
    shadow:
      'Er richtet sich in der Enttäuschung ein. Zuständig sind dann immer die anderen, auch für das, was er selbst ändern könnte.',
    sentence: 'Ich darf etwas brauchen, und ich darf darum bitten.',
    origin: 'modern',
  },
  ritual: {
    title: 'Dein Sternbild',
    durationMinutes: 12,
    steps: [
      'Hol dir eine Decke oder das wärmste Kleidungsstück, das du hast, und pack dich gut ein.',
      'Reiß ein Blatt Papier in sieben Stücke, etwa so groß wie Münzen.',
      'Schreib auf jedes, wer oder was dir einmal Halt gegeben hat: ein Mensch, ein Tier, ein Ort, ein Lied. Es dürfen Stücke leer bleiben.',
      'Leg sie vor dir zu einem Sternbild aus. Was dir heute nah ist, kommt in die Mitte.',
      'Fahr mit dem Finger von Stern zu Stern und gib dem Bild einen Namen.',
    ],
    offlineAction:
      'Mach das Licht aus und geh mit deiner Decke ans Fenster. Such einen Stern. Ist der Himmel bedeckt, gilt auch ein erleuchtetes Fenster. Bleib drei Minuten.',
    origin: 'modern',
  },
  task: {
    text: 'Bitte im Lauf des Tages jemanden um einen kleinen Gefallen, auch wenn du es allein schaffen würdest. Sag danke und lass die Entschuldigung weg.',
    origin: 'modern',
  },
  questions: [
    {
      id: 'night02-1',
      text: 'Wann hast du dich zuletzt allein gelassen gefühlt, und was hätte dir gutgetan?',
    },
    { id: 'night02-2', text: 'Wer hat dir einmal etwas gegeben, ohne selbst viel zu haben?' },
    { id: 'night02-3', text: 'Woran merkst du, dass du irgendwo dazugehörst?' },
  ],
};
