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
      'Ein Mann begegnete ihm, der hatte Hunger. Das Mädchen wusste, wie Hunger ist, und gab ihm das Brot. Dann kam ein Kind, das fror am Kopf, und dem gab es seine Mütze. Ein zweites bekam die Jacke, ein drittes den Rock. Mit jedem Mal kam der Wind ein wenig näher heran. Vielleicht sieht man die Frierenden eher, wenn man selbst die Kälte kennt.',
      'So gelangte es in den Wald. Es war dunkel geworden, die Stämme standen schwarz und dicht, und nur hoch oben war ein Stück Himmel offen. Hier gab das Mädchen auch noch sein Hemd her. Nun stand es unter den Bäumen und hatte gar nichts mehr, und ringsum rührte sich kein Zweig.',
      'Da fielen die Sterne. Einer nach dem anderen sank durch die Wipfel herab, und wo sie den Boden berührten, waren es blanke Taler. Als das Mädchen an sich hinuntersah, trug es ein neues Hemd aus Leinen. Und was da um seine Füße lag und schimmerte, reichte für sein ganzes Leben.',
    ],
    origin: 'symbol',
    region: 'Märchen der Brüder Grimm',
    sources: [SOURCES.grimmTales],
  },
  lore: [HOUSE_RULE_LORE.onlyNecessaryWork, ORACLE_LORE.dreamMonths, NATURE_LORE.evergreens],
  archetype: {
    name: 'Der Verwaiste',
    light:
      'Weil er selbst gefallen und wieder aufgestanden ist, erkennt er, wem etwas fehlt. Auf seiner Bank ist immer noch ein Platz.',
    shadow:
      'Er richtet sich in der Enttäuschung ein. Zuständig sind immer die anderen, auch für das, was er selbst ändern könnte.',
    sentence: 'Ich darf etwas brauchen und darum bitten.',
    origin: 'modern',
  },
  ritual: {
    title: 'Dein Sternbild',
    durationMinutes: 12,
    steps: [
      'Hol dir eine Decke oder das wärmste Kleidungsstück, das du hast, und pack dich gut ein.',
      'Nimm ein paar Münzen, das sind deine Sterne. Knöpfe oder Nüsse tun es auch.',
      'Wärm jeden Stern in der Faust und denk dabei an etwas, das dir einmal Halt gegeben hat: einen Menschen, ein Tier, einen Ort, ein Lied.',
      'Leg die Sterne vor dir zu einem Sternbild aus, auch wenn es nur zwei sind. Was dir am nächsten ist, kommt in die Mitte.',
      'Verbinde sie mit dem Finger und gib dem Bild einen Namen.',
    ],
    offlineAction:
      'Mach das Licht aus, geh mit deiner Decke ans Fenster und such einen Stern. Ist keiner zu sehen, gilt auch ein Licht in der Nachbarschaft. Bleib ein paar Minuten.',
    origin: 'modern',
  },
  task: {
    text: 'Bitte jemanden um einen kleinen Gefallen, auch wenn du es allein schaffen würdest. Bedank dich, ohne dich zu entschuldigen.',
    origin: 'modern',
  },
  questions: [
    {
      id: 'night02-1',
      text: 'Wann hast du dich zuletzt alleingelassen gefühlt, und was hätte dir gutgetan?',
    },
    { id: 'night02-2', text: 'Wer hat dir einmal etwas gegeben, ohne selbst viel zu haben?' },
    { id: 'night02-3', text: 'Woran merkst du, dass du irgendwo dazugehörst?' },
  ],
};
