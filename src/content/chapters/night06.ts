import type { Chapter } from '../../types/content';
import { FIGURE_LORE } from '../library/figures';
import { HOUSE_RULE_LORE } from '../library/houseRules';
import { INCENSE_LORE } from '../library/incense';
import { SOURCES } from '../sources';

export const NIGHT_06: Chapter = {
  night: 6,
  theme: 'Loslassen',
  intro: 'Zur Hälfte des Weges kommt ein Fluss, und nicht alles muss mit hinüber.',
  story: {
    title: 'Perchtas Überfahrt',
    paragraphs: [
      'Im Tal der Saale, sagt man, wohnte einst Perchta mit ihrem kleinen Volk, den Heimchen. Sie halfen den Feldern, und was die Menschen säten, das gedieh. Lange ging das gut. Dann kam ein Fremder ins Tal, ein strenger Mann, und lehrte die Leute, ihr zu misstrauen. Da beschloss Perchta zu gehen.',
      'Am Abend vor Dreikönig kam der Fährmann ans Ufer. Der Fluss zog dunkel vorbei, das Holz der Fähre war klamm vor Kälte. Dort stand eine hochgewachsene Frau, und um sie her drängten sich Kinder, sehr viele Kinder. Sie weinten. Einen Pflug hatten sie bei sich, und sie wollten hinüber.',
      'Er setzte sie über, die Frau, die Kleinen und den Pflug. Das Wasser schlug gegen die Planken. Hinter ihnen blieben die Äcker zurück, für die sie so lange gesorgt hatten, und das Ufer wurde schmal und verschwand in der Dunkelheit.',
      'Perchta besserte den Pflug aus, dass die Späne fielen. Die bot sie dem Fährmann als Lohn. Späne, für eine solche Fahrt in einer solchen Nacht! Mürrisch nahm er drei davon, mehr war ihm die Sache nicht wert.',
      'Am Morgen waren die drei Späne aus Gold. Das blieb ihm von ihr. Perchta aber war fort, und ihren Pflug hatte sie mitgenommen.',
    ],
    origin: 'custom',
    region: 'Saaletal in Thüringen',
    sources: [SOURCES.bechsteinThuringianLegends, SOURCES.heimchen, SOURCES.miles],
  },
  lore: [
    HOUSE_RULE_LORE.returningLoans,
    FIGURE_LORE.noiseAndSweeping,
    INCENSE_LORE.householdProcession,
  ],
  archetype: {
    name: 'Der Zerstörer',
    light:
      'Er erkennt, wann etwas zu Ende ist, und spricht es aus. Er nimmt hin, dass sich nicht alles halten lässt.',
    shadow: 'Er kann nicht aufhören einzureißen. Am härtesten trifft es dann ihn selbst.',
    sentence: 'Was vorbei ist, darf gehen. Ich nehme mit, was gut war.',
    origin: 'modern',
  },
  ritual: {
    title: 'Das andere Ufer',
    durationMinutes: 15,
    steps: [
      'Öffne eine Schublade, eine Tasche oder ein Fach. Eines genügt.',
      'Such darin einen Gegenstand, dessen Zeit bei dir vorbei ist. Nimm nichts, woran dein Herz noch hängt.',
      'Halt ihn in der Hand und erinnere dich, wie er zu dir kam. Sag in einem Satz, wofür er gut war.',
      'Entscheide, wohin er geht: zurück, zu jemand anderem oder in die Wertstoffsammlung.',
      'Wisch die Stelle sauber, an der er lag, und lass sie leer.',
    ],
    offlineAction:
      'Trag ihn mit beiden Händen durch die Wohnung, als wäre der Boden ein Fluss. Setz ihn an der Wohnungstür ab. Geh mit leeren Händen zurück.',
    origin: 'modern',
  },
  task: {
    text: 'Bring etwas aus dem Haus, das nicht mehr zu dir gehört. Oder gib zurück, was du dir vor langer Zeit geliehen hast.',
    origin: 'modern',
  },
  questions: [
    {
      id: 'night06-1',
      text: 'Was ist im alten Jahr zu Ende gegangen, ohne dass du dich verabschiedet hast?',
    },
    { id: 'night06-2', text: 'Woran hältst du nur noch aus Gewohnheit fest?' },
    { id: 'night06-3', text: 'Was ist dein Pflug: Was kommt in jedem Fall mit ans andere Ufer?' },
  ],
};
