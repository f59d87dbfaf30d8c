import type { Chapter } from '../../types/content';
import { HOUSE_RULE_LORE } from '../library/houseRules';
import { SOURCES } from '../sources';

export const NIGHT_03: Chapter = {
  night: 3,
  theme: 'Grenzen',
  intro: 'Zu allem, was du schützen willst, gehört irgendwann ein Nein.',
  story: {
    title: 'Die fleißige Spinnerin',
    paragraphs: [
      'Bei Pößneck lebte eine alte Frau, die ließ sich nicht gern etwas sagen. Am Abend vor Dreikönig, als die Arbeit hätte ruhen sollen, saß sie in der Stube und spann. Der Flachs lief ihr durch die Finger wie an jedem anderen Abend, und draußen stand die Kälte vor den Scheiben.',
      'Ihre Leute warnten sie: Sie solle es gut sein lassen, gerade in dieser Nacht, in der Perchta umgehe. „Perchta macht mir meine Hemden nicht“, sagte die Alte und spann weiter.',
      'Da ging mit einem Mal das Fenster auf, und in der eisigen Luft stand Perchta selbst. Sie warf leere Spulen in die Stube, dass es nur so über die Dielen klapperte, und gab der Frau eine Stunde, um sie alle zu bespinnen. Eine einzige Stunde für so viel blankes Holz!',
      'Der Alten wurde angst, das verschweigt die Sage nicht, aber sie blieb fest. Sie nahm die erste Spule und spann ein paar Windungen darauf, gerade so viele und keine mehr, dann die zweite, dann die nächste, bis jede ihren Faden hatte. Und dann warf sie alle miteinander in den Bach, ins schwarze, kalte Wasser.',
      'Als die Stunde um war, kam Perchta wieder. Doch so mächtig sie auch war: Dieser Frau konnte sie nichts anhaben.',
    ],
    origin: 'custom',
    region: 'Bei Pößneck in Thüringen',
    sources: [SOURCES.bechsteinThuringianLegends],
  },
  lore: [HOUSE_RULE_LORE.spinningBan, HOUSE_RULE_LORE.closedDoors, HOUSE_RULE_LORE.ironInHay],
  archetype: {
    name: 'Der Krieger',
    light:
      'Auch mit weichen Knien bleibt er bei dem, was ihm wichtig ist. Sein Nein ist ruhig und deutlich.',
    shadow: 'Wenn nur noch das Gewinnen zählt, verrät er, wofür er angetreten ist.',
    sentence: 'Auch wenn mir bange ist: Mein Nein gilt.',
    origin: 'modern',
  },
  ritual: {
    title: 'Der Kreis aus Faden',
    durationMinutes: 12,
    steps: [
      'Leg mit einem langen Faden einen Kreis auf den Boden, so groß, dass du darin stehen oder sitzen kannst. Hast du keinen, nimm Schals.',
      'Geh hinein und streck die Arme aus. Zieh den Kreis weiter oder enger, bis er dir passt.',
      'Leg eine Hand auf die Brust und nenn beim Namen, was du schützen willst: deinen Schlaf, deinen Sonntag, einen Menschen.',
      'Denk an etwas, das zu viel von dir verlangt, und lass es jenseits des Fadens stehen. Such einen kurzen Satz, mit dem du Nein dazu sagst. Er braucht keine Begründung.',
    ],
    offlineAction:
      'Lass das Telefon außerhalb des Kreises. Spür den Boden unter dir und sag deinen Satz dreimal, jedes Mal etwas ruhiger. Dann wickle den Faden auf.',
    origin: 'modern',
  },
  task: {
    text: 'Halte dir eine halbe Stunde frei und verteidige sie freundlich. Will jemand etwas von dir, sag: „Jetzt nicht, später gern.“',
    origin: 'modern',
  },
  questions: [
    { id: 'night03-1', text: 'Wo hast du zuletzt Ja gesagt und Nein gemeint?' },
    { id: 'night03-2', text: 'Welche Forderung an dich ist beim besten Willen nicht zu erfüllen?' },
    { id: 'night03-3', text: 'Wofür stehst du ein, auch wenn es ungemütlich wird?' },
  ],
};
