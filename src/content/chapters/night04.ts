import type { Chapter } from '../../types/content';
import { NATURE_LORE } from '../library/nature';
import { SOURCES } from '../sources';

export const NIGHT_04: Chapter = {
  night: 4,
  theme: 'Fürsorge',
  intro:
    'Oft genügt ein Handgriff, damit jemand weitergehen kann, und heute darfst auch du dieser Jemand sein.',
  story: {
    title: 'Das Kind im langen Hemd',
    paragraphs: [
      'In Tirol erzählt man von einem Bauern, der in der Nacht vor Dreikönig noch spät unterwegs war. Er hatte etwas getrunken, und der Weg kam ihm wohl weniger gerade vor als sonst. Es war Mitternacht. Der Schnee knirschte, der Atem stand ihm vor dem Gesicht. Da hörte er hinter sich Stimmen, viele Stimmen, wo eben noch keine gewesen war.',
      'Es war die Berchtl. Ganz in Weiß zog sie an ihm vorüber, und mit ihr ging ihre Kinderschar, ein langer Zug auf kleinen Füßen. Das kleinste Kind kam kaum mit. Sein Hemd war ihm zu lang. Es machte ein paar Schritte, trat auf den Saum und stolperte. Es machte wieder ein paar Schritte und stolperte wieder.',
      'Man hätte es dem Bauern nicht verdenken können, wenn er sich nicht gerührt hätte. Aber er sah ein Kind, das über sein Hemd fiel, und dagegen wusste er Rat. Er löste sein Strumpfband. Damit band er dem Kleinen das Hemd hoch, so gut es mit kalten Fingern ging, bis die Füße frei waren. Dann ließ er es laufen, den anderen nach.',
      'Da wandte die Berchtl sich um. Sie dankte ihm, und sie gab ihm ein Versprechen: Seine eigenen Kinder sollten niemals Not leiden. Gekostet hatte es ihn ein Strumpfband und einen Augenblick.',
    ],
    origin: 'custom',
    region: 'Tirol',
    sources: [SOURCES.miles],
  },
  lore: [NATURE_LORE.grainForBirds, NATURE_LORE.shareForAnimals, NATURE_LORE.strawBands],
  archetype: {
    name: 'Der Gebende',
    light: 'Er sieht, was gebraucht wird, und tut es ohne Aufhebens. Bei ihm darf man müde sein.',
    shadow:
      'Er führt heimlich Buch. Aus seiner Hilfe wird dann eine Schuld, mit der er andere lenkt.',
    sentence: 'Ich sorge gern für andere, und ich zähle mich dazu.',
    origin: 'modern',
  },
  ritual: {
    title: 'Warme Hände',
    durationMinutes: 12,
    steps: [
      'Füll eine Schüssel oder das Waschbecken mit angenehm warmem Wasser. Leg ein Handtuch bereit und, wenn du hast, etwas Creme oder Öl.',
      'Sieh dir deine Hände an, außen und innen. Was haben sie heute alles gehalten?',
      'Geh in Gedanken durch, für wen sie in letzter Zeit gekocht, getragen, getippt oder gewartet haben.',
      'Frag dich, was du selbst morgen früh gern vorfinden würdest. Stell es dir hin wie für einen Gast: die Tasse, die warmen Socken.',
    ],
    offlineAction:
      'Leg das Telefon weg und tauch beide Hände für ein paar Minuten ins Wasser. Trockne sie Finger für Finger und reib sie ein, so sorgsam wie die eines Menschen, den du gern hast.',
    origin: 'modern',
  },
  task: {
    text: 'Achte tagsüber darauf, wo jemand über sein zu langes Hemd stolpert. Hilf mit einem einzigen Handgriff und mach kein Wort darum.',
    origin: 'modern',
  },
  questions: [
    {
      id: 'night04-1',
      text: 'Um wen oder was hast du dich seit dem letzten Winter am meisten gekümmert?',
    },
    { id: 'night04-2', text: 'Wo gibst du gern, und wo wartest du insgeheim auf Dank?' },
    {
      id: 'night04-3',
      text: 'Worüber stolperst du immer wieder, und welcher kleine Handgriff würde helfen?',
    },
  ],
};
