import type { Chapter } from '../../types/content';
import { HOUSE_RULE_LORE } from '../library/houseRules';
import { NAME_AND_ORIGIN_LORE } from '../library/nameAndOrigin';
import { PRESENT_DAY_LORE } from '../library/presentDay';
import { SOURCES } from '../sources';

export const NIGHT_12: Chapter = {
  night: 12,
  theme: 'Leichtigkeit',
  intro: 'Die letzte Nacht gehört dem Lachen, denn fertig wird ohnehin nie alles.',
  story: {
    title: 'Der Spinnerinnen Trug',
    paragraphs: [
      'In Oppurg, so wird erzählt, saßen einmal zwölf Mägde beisammen und spannen. Draußen war Winternacht, drinnen war es eng und warm, und eine von ihnen führte das Wort. Sie erzählte Geschichten über Perchta, und ehrfürchtig waren diese Geschichten nicht. Es muss ein lustiger Abend gewesen sein.',
      'Nur hörte Perchta leider zu. Durchs Fenster flogen zwölf leere Spindeln in die Stube, für jede eine. In einer Stunde, verlangte sie, hätten alle voll zu sein.',
      'Jetzt lachte keine mehr. Sie kannten ihre Arbeit und wussten, wie langsam eine Spindel sich füllt, Faden um Faden. Es war nicht zu schaffen, mit allem Fleiß der Welt nicht. Die Mädchen waren verzweifelt, und die Stunde lief.',
      'Da holte die Kecke Werg herbei, das grobe, struppige Zeug, das vom Flachs übrig bleibt. Damit umwickelten sie die Spindeln, bis sie rund und dick waren. Obenauf spannen sie eine dünne Lage Garn, schön glatt und ordentlich. Zwölf volle Spindeln lagen da, eine stattlicher als die andere. Man durfte nur nicht hineinsehen.',
      'Perchta kam wieder. Sie nahm die Arbeit an sich, und dann ging sie davon und schüttelte den Kopf. Ob sie staunte oder ob sie alles durchschaut hatte, darfst du dir aussuchen. So verlässt sie auch diese zwölf Nächte: kopfschüttelnd, mit den Armen voller Werg.',
    ],
    origin: 'custom',
    region: 'Oppurg in Thüringen',
    sources: [SOURCES.bechsteinThuringianLegends, SOURCES.thuringianLegends],
  },
  lore: [
    HOUSE_RULE_LORE.animalNicknames,
    NAME_AND_ORIGIN_LORE.festiveDays,
    PRESENT_DAY_LORE.perchtenShows,
  ],
  archetype: {
    name: 'Der Narr',
    light:
      'Er spielt, wo andere sich plagen, und findet dabei den Ausweg. Über sich selbst lacht er am liebsten.',
    shadow: 'Er findet kein Ende und kein Maß. Dann geht der Spaß auf Kosten seiner Würde.',
    sentence: 'Ich muss nicht fertig sein, um mich zu freuen.',
    origin: 'modern',
  },
  ritual: {
    title: 'Kehraus',
    durationMinutes: 12,
    steps: [
      'Schreib drei Dinge, die du längst hättest schaffen sollen, auf je ein Blatt. Gib jedem einen übertrieben feierlichen Titel.',
      'Verlies sie mit der Stimme einer sehr strengen Perchta.',
      'Knüll die Blätter zusammen und wirf sie aus drei Schritten Abstand in eine leere Schale. Schummeln gehört heute dazu.',
      'Denk an die Abende, die hinter dir liegen, ob es zwölf waren oder zwei. Such dir einen Satz oder ein Bild aus, das du behalten willst.',
      'Wähl ein Lied, bei dem du schlecht stillhalten kannst.',
    ],
    offlineAction:
      'Tanz dazu, auf Socken oder im Sitzen, bis es zu Ende ist. Öffne danach für einen Augenblick das Fenster und verbeug dich vor der Nacht.',
    origin: 'modern',
  },
  task: {
    text: 'Tu etwas, das zu nichts gut ist und dir Spaß macht. Wenn du magst, stifte jemanden zum Mitmachen an.',
    origin: 'modern',
  },
  questions: [
    {
      id: 'night12-1',
      text: 'Welches deiner Missgeschicke ist inzwischen eine gute Geschichte?',
    },
    { id: 'night12-2', text: 'Wo würde eine dünne Lage Garn völlig genügen?' },
    {
      id: 'night12-3',
      text: 'Was nimmst du aus den zwölf Nächten mit in einen ganz gewöhnlichen Dienstag?',
    },
  ],
};
