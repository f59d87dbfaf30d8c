import type { Chapter } from '../../types/content';
import { HOUSE_RULE_LORE } from '../library/houseRules';
import { SOURCES } from '../sources';

export const NIGHT_03: Chapter = {
  night: 3,
  theme: 'Grenzen',
  intro: 'Heute geht es um das, was du schützen willst, und um das Nein, das dazugehört.',
  story: {
    title: 'Die fleißige Spinnerin',
    paragraphs: [
      'In der Gegend von Pößneck, heißt es, lebte eine alte Frau, die ließ sich nicht gern etwas sagen. Es war der Abend vor Dreikönig, an dem das Spinnen zu ruhen hatte. Sie aber saß in der Stube und spann. Der Flachs lief ihr durch die Finger wie an jedem anderen Abend, und draußen stand die Kälte vor den Scheiben.',
      'Die Ihren warnten sie. Sie solle es doch gut sein lassen, gerade heute, wo Perchta umgehe. Die Alte spann weiter. „Perchta macht mir meine Hemden nicht“, sagte sie.',
      'Da ging mit einem Mal das Fenster auf. Eisige Luft fuhr herein, und draußen stand Perchta selbst. Sie warf leere Spulen in die Stube, dass es über die Dielen klapperte. Eine Stunde gab sie der Frau, sie zu bespinnen. Eine einzige Stunde für all das blanke Holz.',
      'Die Alte hatte Angst, das verschweigt die Sage nicht. Aber sie behielt den Kopf oben. Sie nahm die erste Spule und spann ein paar Windungen darauf, gerade so viel und keine mehr. Dann die zweite, dann die nächste, bis jede ihren Faden hatte. Und dann warf sie alle miteinander in den Bach, wo das schwarze Wasser sie nahm.',
      'Die Stunde verging, und Perchta kam wieder. Anhaben konnte sie der Frau nichts.',
    ],
    origin: 'custom',
    region: 'Bei Pößneck in Thüringen',
    sources: [SOURCES.bechsteinThuringianLegends],
  },
  lore: [HOUSE_RULE_LORE.spinningBan, HOUSE_RULE_LORE.closedDoors, HOUSE_RULE_LORE.ironInHay],
  archetype: {
    name: 'Der Krieger',
    light:
      'Er weiß, wofür er einsteht, und bleibt dabei, auch mit weichen Knien. Sein Nein ist ruhig und deutlich.',
    shadow: 'Wenn nur noch das Gewinnen zählt, verrät er, wofür er angetreten ist.',
    sentence: 'Ich darf Angst haben und trotzdem Nein sagen.',
    origin: 'modern',
  },
  ritual: {
    title: 'Der Kreis aus Faden',
    durationMinutes: 12,
    steps: [
      'Leg mit einem Faden einen Kreis auf den Boden, groß genug für dich, im Stehen oder auf einem Stuhl. Ein Schal tut es auch.',
      'Schreib auf einen Zettel, was du im neuen Jahr schützen willst. Er kommt in den Kreis.',
      'Schreib auf einen zweiten, was zu viel von dir verlangt. Leg ihn nach draußen und verschieb ihn, bis der Abstand stimmt.',
      'Überleg dir einen kurzen Satz, mit dem du dazu Nein sagst. Er braucht keine Begründung.',
    ],
    offlineAction:
      'Geh ohne Telefon in den Kreis und spür den Boden unter dir. Sag deinen Satz dreimal, jedes Mal etwas ruhiger. Dann wickle den Faden auf.',
    origin: 'modern',
  },
  task: {
    text: 'Halte dir am Tag eine halbe Stunde frei und verteidige sie freundlich. Wenn etwas dazwischenkommen will, sag: „Jetzt nicht, später gern.“',
    origin: 'modern',
  },
  questions: [
    { id: 'night03-1', text: 'Wo hast du zuletzt Ja gesagt und Nein gemeint?' },
    { id: 'night03-2', text: 'Welche Forderung an dich ist beim besten Willen nicht zu erfüllen?' },
    { id: 'night03-3', text: 'Wofür stehst du ein, auch wenn es ungemütlich wird?' },
  ],
};
