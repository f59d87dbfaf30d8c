import type { CardThemeId, QuestionCard } from '../types/content';

export const CARD_THEMES: readonly { id: CardThemeId; name: string }[] = [
  { id: 'roots', name: 'Wurzeln' },
  { id: 'body', name: 'Körper' },
  { id: 'closeness', name: 'Nähe' },
  { id: 'work', name: 'Schaffen' },
  { id: 'courage', name: 'Mut' },
  { id: 'farewell', name: 'Abschied' },
  { id: 'joy', name: 'Freude' },
  { id: 'stillness', name: 'Stille' },
];

export const CARDS: readonly QuestionCard[] = [
  { id: 1, themeId: 'roots', question: 'Wonach roch es dort, wo du aufgewachsen bist?' },
  {
    id: 2,
    themeId: 'roots',
    question: 'Welchen Satz aus deiner Kindheit hörst du dich heute selbst sagen?',
  },
  {
    id: 3,
    themeId: 'roots',
    question: 'Welches Gericht schmeckt für dich nach früher, und wer hat es gekocht?',
  },
  {
    id: 4,
    themeId: 'roots',
    question: 'Von wem hast du etwas gelernt, das du fast täglich brauchst?',
  },
  {
    id: 5,
    themeId: 'roots',
    question: 'Welchen Weg von damals könntest du noch mit geschlossenen Augen gehen?',
  },
  {
    id: 6,
    themeId: 'roots',
    question: 'Was ist das älteste Ding, das du besitzt, und wie kam es zu dir?',
  },
  {
    id: 7,
    themeId: 'roots',
    question: 'Was machst du bewusst anders, als man es dir vorgelebt hat?',
  },
  {
    id: 8,
    themeId: 'roots',
    question: 'Worüber würde dein zehnjähriges Ich staunen, wenn es dich besuchte?',
  },

  { id: 9, themeId: 'body', question: 'Wo in deinem Körper sitzt der heutige Tag?' },
  { id: 10, themeId: 'body', question: 'Woran merkst du zuerst, dass du müde wirst?' },
  { id: 11, themeId: 'body', question: 'Bei welcher Bewegung fühlst du dich frei?' },
  {
    id: 12,
    themeId: 'body',
    question: 'Welche Geschichte erzählt eine deiner Narben oder Falten?',
  },
  {
    id: 13,
    themeId: 'body',
    question: 'Wann hat dir zuletzt etwas richtig gut geschmeckt, und was war es?',
  },
  { id: 14, themeId: 'body', question: 'Welches Wetter spürst du am liebsten auf der Haut?' },
  { id: 15, themeId: 'body', question: 'Wofür hätte dein Körper einmal ein Dankeschön verdient?' },
  {
    id: 16,
    themeId: 'body',
    question: 'Wo hast du einmal wunderbar geschlafen, und woran lag es?',
  },

  { id: 17, themeId: 'closeness', question: 'Mit wem kannst du gut schweigen?' },
  {
    id: 18,
    themeId: 'closeness',
    question: 'Wie zeigst du ohne Worte, dass du jemanden magst?',
  },
  { id: 19, themeId: 'closeness', question: 'Welches Gespräch geht dir noch immer nach?' },
  {
    id: 20,
    themeId: 'closeness',
    question: 'Was wissen nur die Menschen über dich, die dich lange kennen?',
  },
  {
    id: 21,
    themeId: 'closeness',
    question: 'Welcher fremde Mensch war einmal unerwartet freundlich zu dir?',
  },
  { id: 22, themeId: 'closeness', question: 'Was würdest du gern einmal gefragt werden?' },
  { id: 23, themeId: 'closeness', question: 'Wie hat deine längste Freundschaft angefangen?' },
  {
    id: 24,
    themeId: 'closeness',
    question: 'Was hilft dir nach einem Streit, wieder auf jemanden zuzugehen?',
  },

  { id: 25, themeId: 'work', question: 'Bei welcher Tätigkeit vergisst du, auf die Uhr zu sehen?' },
  {
    id: 26,
    themeId: 'work',
    question: 'Welches Werkzeug nimmst du am liebsten in die Hand, und wofür?',
  },
  { id: 27, themeId: 'work', question: 'Was hast du zuletzt repariert oder gerettet?' },
  { id: 28, themeId: 'work', question: 'Woran erkennst du, dass eine Arbeit fertig ist?' },
  { id: 29, themeId: 'work', question: 'Bei wem würdest du gern eine Woche in die Lehre gehen?' },
  { id: 30, themeId: 'work', question: 'Wo kommen dir die besten Einfälle?' },
  {
    id: 31,
    themeId: 'work',
    question: 'Worauf bist du stolz, obwohl es in keinem Lebenslauf steht?',
  },
  {
    id: 32,
    themeId: 'work',
    question: 'Was würdest du herstellen, wenn es nie jemand zu sehen bekäme?',
  },

  { id: 33, themeId: 'courage', question: 'Was hast du zuletzt zum ersten Mal getan?' },
  { id: 34, themeId: 'courage', question: 'Wovor hattest du früher Angst und heute nicht mehr?' },
  { id: 35, themeId: 'courage', question: 'Welchen Satz übst du im Kopf, ohne ihn je zu sagen?' },
  {
    id: 36,
    themeId: 'courage',
    question: 'Was kostet dich Überwindung, obwohl es bei anderen leicht aussieht?',
  },
  { id: 37, themeId: 'courage', question: 'Wessen Mut hast du aus der Nähe erlebt?' },
  {
    id: 38,
    themeId: 'courage',
    question: 'Wann hast du einen Fehler zugegeben, und was geschah danach?',
  },
  {
    id: 39,
    themeId: 'courage',
    question: 'Was würdest du wagen, wenn jemand mitkäme?',
  },
  {
    id: 40,
    themeId: 'courage',
    question: 'Was tust du in der letzten Minute, bevor es ernst wird?',
  },

  {
    id: 41,
    themeId: 'farewell',
    question: 'Welchen Ort, den es so nicht mehr gibt, würdest du gern besuchen?',
  },
  { id: 42, themeId: 'farewell', question: 'Wessen Stimme fehlt dir?' },
  { id: 43, themeId: 'farewell', question: 'Welcher Abschied war eine Erleichterung?' },
  {
    id: 44,
    themeId: 'farewell',
    question: 'Welchen Plan für dein Leben hast du aufgegeben, und was kam dafür?',
  },
  {
    id: 45,
    themeId: 'farewell',
    question: 'Welche Jahreszeit lässt du am schwersten gehen?',
  },
  { id: 46, themeId: 'farewell', question: 'Aus welcher Rolle bist du herausgewachsen?' },
  { id: 47, themeId: 'farewell', question: 'Was hat dich getröstet, als du etwas verloren hast?' },
  {
    id: 48,
    themeId: 'farewell',
    question: 'Gehst du lieber leise oder mit großem Abschied, und warum?',
  },

  { id: 49, themeId: 'joy', question: 'Worüber hast du zuletzt Tränen gelacht?' },
  { id: 50, themeId: 'joy', question: 'Welche fünf Minuten deines Tages magst du am liebsten?' },
  {
    id: 51,
    themeId: 'joy',
    question: 'Welches Lied hebt deine Laune, und woran erinnert es dich?',
  },
  { id: 52, themeId: 'joy', question: 'Was kostet fast nichts und ist für dich trotzdem Luxus?' },
  { id: 53, themeId: 'joy', question: 'Wem erzählst du eine gute Nachricht zuerst, und warum?' },
  { id: 54, themeId: 'joy', question: 'Welches Geschenk hast du besonders gern gemacht?' },
  { id: 55, themeId: 'joy', question: 'Was hast du heute gesehen, das einfach schön war?' },
  {
    id: 56,
    themeId: 'joy',
    question: 'Welchen kleinen Anlass würdest du gern einmal groß feiern?',
  },

  {
    id: 57,
    themeId: 'stillness',
    question: 'Was hörst du, wenn du jetzt eine Minute lang lauschst?',
  },
  { id: 58, themeId: 'stillness', question: 'Wo ist der stillste Ort, den du kennst?' },
  {
    id: 59,
    themeId: 'stillness',
    question: 'Welcher Gedanke meldet sich, sobald es um dich ruhig wird?',
  },
  { id: 60, themeId: 'stillness', question: 'Wann bist du gern allein?' },
  { id: 61, themeId: 'stillness', question: 'Wobei könntest du stundenlang zusehen?' },
  {
    id: 62,
    themeId: 'stillness',
    question: 'Welches Geräusch deines Alltags würdest du gern abstellen?',
  },
  {
    id: 63,
    themeId: 'stillness',
    question: 'Was tust du, wenn du warten musst und nichts zur Hand hast?',
  },
  {
    id: 64,
    themeId: 'stillness',
    question: 'Wie sähe ein Morgen aus, an dem niemand etwas von dir will?',
  },
];

/** @throws RangeError if `id` is not an integer from 1 to 64. */
export function getCard(id: number): QuestionCard {
  const card = CARDS.find((candidate) => candidate.id === id);
  if (!card) {
    throw new RangeError(`id must be an integer from 1 to ${CARDS.length}, got ${id}`);
  }
  return card;
}
