import type { Chapter } from '../../types/content';
import { FIGURE_LORE } from '../library/figures';
import { HOUSE_RULE_LORE } from '../library/houseRules';
import { INCENSE_LORE } from '../library/incense';
import { SOURCES } from '../sources';

export const NIGHT_06: Chapter = {
  night: 6,
  theme: 'Loslassen',
  intro: 'Auf halbem Weg kommst du an einen Fluss, und nicht alles muss mit hinüber.',
  story: {
    title: 'Perchtas Überfahrt',
    paragraphs: [
      'Es soll eine Zeit gegeben haben, da wohnte Perchta im Tal der Saale, und bei ihr wohnte ihr kleines Volk, die Heimchen. Sie sorgten für die Felder, und was die Menschen säten, das gedieh. So ging es, bis ein Fremder ins Tal kam, ein strenger Mann, und die Leute lehrte, Perchta zu misstrauen. Da beschloss sie zu gehen.',
      'Am Abend vor Dreikönig kam der Fährmann ans Ufer. Der Fluss zog dunkel vorbei, und am Wasser stand eine hochgewachsene Frau. Um sie her drängten sich Kinder, mehr, als man auf einen Blick zählen konnte, und sie weinten. Einen Pflug hatten sie bei sich, und sie wollten hinüber.',
      'Also setzte er sie über, die Frau, die Kleinen und den Pflug. Das Wasser schlug gegen die Planken. Hinter ihnen blieben die Äcker zurück, um die sie sich so lange gemüht hatten, und das Ufer wurde schmal und verschwand in der Dunkelheit.',
      'Perchta besserte den Pflug aus, dass die Späne flogen, und die bot sie dem Fährmann als Lohn. Späne, für eine solche Fahrt in einer solchen Nacht! Mürrisch nahm er drei davon, mehr war ihm die Sache nicht wert.',
      'Am Morgen waren die drei Späne aus Gold. Perchta aber war fort, und ihren Pflug hatte sie mitgenommen.',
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
      'Er erkennt, wann etwas zu Ende ist, und spricht es aus. Dass sich nicht alles halten lässt, nimmt er hin.',
    shadow:
      'Hat er einmal mit dem Einreißen begonnen, hört er nicht mehr auf. Am härtesten trifft es ihn selbst.',
    sentence: 'Was vorbei ist, lasse ich gehen. Was gut war, nehme ich mit.',
    origin: 'modern',
  },
  ritual: {
    title: 'Das andere Ufer',
    durationMinutes: 15,
    steps: [
      'Öffne eine Schublade, eine Tasche oder ein Fach. Mehr muss es nicht sein.',
      'Such darin einen Gegenstand, dessen Zeit bei dir vorbei ist. Nimm nichts, woran dein Herz noch hängt.',
      'Dreh ihn in den Händen und erinnere dich, wie er zu dir kam. Sag in einem Satz, wofür er gut war.',
      'Entscheide, was aus ihm wird: zurückgeben, verschenken oder wegwerfen.',
      'Wisch die Stelle sauber, an der er lag, und lass sie leer.',
    ],
    offlineAction:
      'Trag ihn mit beiden Händen durch die Wohnung, als wäre der Boden ein Fluss und du die Fähre. Setz ihn an der Tür ab und kehr ohne Fracht zurück.',
    origin: 'modern',
  },
  task: {
    text: 'Beende etwas, das nur noch nebenherläuft: ein Abo, einen Verteiler, ein Buch, das du nicht zu Ende lesen magst.',
    origin: 'modern',
  },
  questions: [
    {
      id: 'night06-1',
      text: 'Was ist im alten Jahr zu Ende gegangen, ohne dass du dich verabschiedet hast?',
    },
    { id: 'night06-2', text: 'Woran hältst du nur noch aus Gewohnheit fest?' },
    {
      id: 'night06-3',
      text: 'Was nimmst du auf jeden Fall mit, auch wenn sich alles andere ändert?',
    },
  ],
};
