import type { Chapter } from '../../types/content';
import { NATURE_LORE } from '../library/nature';
import { SOURCES } from '../sources';

export const NIGHT_04: Chapter = {
  night: 4,
  theme: 'Fürsorge',
  intro:
    'Oft fehlt nur ein Handgriff, damit jemand weitergehen kann, und manchmal bist du dieser Jemand.',
  story: {
    title: 'Das Kind im langen Hemd',
    paragraphs: [
      'Ein Tiroler Bauer, heißt es, war in der Nacht vor Dreikönig noch spät unterwegs. Er hatte ein wenig getrunken, und der Weg kam ihm wohl weniger gerade vor als sonst. Der Schnee knirschte, der Atem stand ihm vor dem Gesicht, und es war schon Mitternacht, da hörte er hinter sich Stimmen, viele Stimmen, wo eben noch alles still gewesen war.',
      'Das war die Berchtl, die anderswo Perchta heißt. Ganz in Weiß zog sie an ihm vorüber, und mit ihr ging ihre Kinderschar, ein langer Zug auf kleinen Füßen. Nur das Kleinste kam kaum mit, denn sein Hemd war ihm zu lang. Ein paar Schritte ging es gut, dann trat es auf den Saum und stolperte, und ein paar Schritte weiter stolperte es wieder.',
      'Man hätte es dem Bauern nicht verdenken können, wenn er sich nicht gerührt hätte. Aber er sah ein Kind, das über sein Hemd fiel, und da wusste er Rat. Er löste sein Strumpfband und schürzte dem Kleinen damit das Hemd, so gut es mit kalten Fingern ging, bis die Füße frei waren. Dann ließ er es laufen, den anderen nach.',
      'Da wandte die Berchtl sich um. Sie dankte ihm, und sie gab ihm ein Versprechen: Seine eigenen Kinder sollten niemals Not leiden. Und dabei hatte er nur ein Strumpfband hergegeben und einen Augenblick seiner Zeit.',
    ],
    origin: 'custom',
    region: 'Tirol',
    sources: [SOURCES.miles],
  },
  lore: [NATURE_LORE.grainForBirds, NATURE_LORE.shareForAnimals, NATURE_LORE.strawBands],
  archetype: {
    name: 'Der Gebende',
    light:
      'Er sieht, was gebraucht wird, und hat es schon getan, bevor jemand fragt. Bei ihm darf man müde sein.',
    shadow:
      'Heimlich führt er Buch. So wird aus seiner Hilfe eine Schuld, mit der er andere lenkt.',
    sentence: 'Zu denen, für die ich sorge, gehöre auch ich.',
    origin: 'modern',
  },
  ritual: {
    title: 'Warme Hände',
    durationMinutes: 12,
    steps: [
      'Füll eine Schüssel oder das Waschbecken mit angenehm warmem Wasser. Leg ein Handtuch bereit und, wenn du magst, etwas Creme oder Öl.',
      'Sieh dir deine Hände an, außen und innen. Was haben sie seit dem Aufstehen alles gehalten?',
      'Geh in Gedanken durch, für wen sie in letzter Zeit gekocht, geschleppt, getippt oder aufgeräumt haben.',
      'Frag dich, was du selbst am nächsten Morgen gern vorfinden würdest. Stell es dir hin wie für einen Gast: die Tasse, die warmen Socken.',
    ],
    offlineAction:
      'Leg das Telefon weg und tauch beide Hände für ein paar Minuten ins Wasser. Trockne sie Finger für Finger und reib sie ein, so sorgsam wie die eines Menschen, den du gernhast.',
    origin: 'modern',
  },
  task: {
    text: 'Achte darauf, wo sich jemand mit einer Kleinigkeit abmüht. Fass kurz mit an und mach kein Aufhebens davon.',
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
      text: 'Worüber stolperst du im Alltag immer wieder, und was würde dir helfen?',
    },
  ],
};
