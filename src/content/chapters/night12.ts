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
      'Es muss ein lustiger Abend gewesen sein, damals in Oppurg. Zwölf Mägde, so wird erzählt, saßen beisammen und spannen, draußen war Winter, drinnen war es eng und warm, und die Keckste führte das Wort. Sie erzählte Geschichten über Perchta, eine nach der anderen, und ehrfürchtig war keine davon.',
      'Leider hörte Perchta zu. Mit einem Mal flogen zwölf leere Spindeln durchs Fenster, für jede Magd eine, und dazu kam der Bescheid: In einer Stunde hätten alle voll zu sein.',
      'Jetzt lachte keine mehr. Sie kannten ihre Arbeit und wussten, wie langsam eine Spindel sich füllt, Faden um Faden. Es war nicht zu schaffen, mit allem Fleiß der Welt nicht. Die Mädchen waren verzweifelt, und die Stunde lief.',
      'Da holte die Keckste Werg herbei, das grobe, struppige Zeug, das vom Flachs übrig bleibt. Damit umwickelten sie die Spindeln, bis sie rund und dick waren. Obenauf spannen sie eine dünne Lage Garn, schön glatt und ordentlich. Zwölf volle Spindeln lagen da, eine stattlicher als die andere. Man durfte nur nicht hineinsehen.',
      'Perchta kam wieder. Sie nahm die Arbeit an sich, und dann ging sie davon und schüttelte den Kopf. Ob sie staunte oder ob sie alles durchschaut hatte, darfst du dir aussuchen. So verlässt sie auch diese zwölf Nächte: kopfschüttelnd, die Arme voller Werg.',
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
      'Wo andere sich plagen, spielt er und findet dabei den Ausweg. Am liebsten lacht er über sich selbst.',
    shadow: 'Im Übermut findet er kein Ende, und irgendwann geht der Spaß auf Kosten seiner Würde.',
    sentence: 'Ich muss nicht fertig sein, um mich zu freuen.',
    origin: 'modern',
  },
  ritual: {
    title: 'Kehraus',
    durationMinutes: 12,
    steps: [
      'Roll ein paar Socken zu Bällen. Jeder steht für etwas, das du längst hättest schaffen sollen.',
      'Halte sie nacheinander hoch und lies dir selbst die Leviten, mit der Stimme einer sehr strengen Perchta. Übertreib, bis du dir kein Wort mehr glaubst.',
      'Wirf die Bälle quer durchs Zimmer in einen Korb oder Kochtopf. Schummeln gehört dazu.',
      'Denk an die Nächte, die hinter dir liegen, ob du bei allen dabei warst oder bei zweien. Such dir einen Satz oder ein Bild aus, das du behalten willst.',
      'Wähl ein Lied, bei dem du schlecht stillhalten kannst.',
    ],
    offlineAction:
      'Tanz, bis das Lied zu Ende ist, durch die ganze Wohnung oder im Sitzen. Öffne danach für einen Augenblick das Fenster und verbeug dich vor der Nacht.',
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
    { id: 'night12-2', text: 'Wo würde die halbe Mühe völlig genügen?' },
    {
      id: 'night12-3',
      text: 'Was nimmst du aus den zwölf Nächten mit in einen ganz gewöhnlichen Dienstag?',
    },
  ],
};
