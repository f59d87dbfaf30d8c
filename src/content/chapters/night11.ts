import type { Chapter } from '../../types/content';
import { HOUSE_RULE_LORE } from '../library/houseRules';
import { NAME_AND_ORIGIN_LORE } from '../library/nameAndOrigin';
import { SOURCES } from '../sources';

export const NIGHT_11: Chapter = {
  night: 11,
  theme: 'Klarheit',
  intro: 'Was du weißt, was du vermutest und was offenbleibt, sind drei verschiedene Dinge.',
  story: {
    title: 'Das Hirtenbüblein',
    paragraphs: [
      'Draußen bei den Tieren, in Wind und Wetter, hat man viel Zeit zum Nachdenken. Vielleicht lag es daran, dass ein Hirtenjunge einmal weit und breit für seine Antworten berühmt war. Auch der König hörte von ihm und wollte ihn prüfen.',
      'Wie viele Tropfen im Meer seien, fragte der König. Die wolle er gern zählen, sagte der Junge. Nur müsse der König vorher alle Flüsse der Erde aufstauen, damit kein neuer Tropfen hinzukomme.',
      'Wie viele Sterne am Himmel stünden, fragte der König weiter. Da nahm der Junge ein Blatt Papier und setzte Punkte darauf, einen neben den anderen, fein und dicht, bis es einem vor den Augen flimmerte. So viele seien es. Und niemand konnte sie zählen.',
      'Blieb die Frage nach der Ewigkeit. „Es gibt einen Berg aus Diamant“, sagte der Junge. „Alle hundert Jahre kommt ein Vogel dorthin und wetzt seinen Schnabel daran. Wenn der ganze Berg abgewetzt ist, dann ist die erste Sekunde der Ewigkeit vorbei.“ Man meint es zu hören, dieses winzige Schaben, und danach hundert Jahre Stille.',
      'Keine einzige Zahl hatte der König bekommen, mit der sich etwas anfangen ließ. Aber wie groß seine Fragen waren, das mochte er nun ahnen. Er nahm den Jungen zu sich und hielt ihn wie sein eigenes Kind.',
    ],
    origin: 'symbol',
    region: 'Märchen der Brüder Grimm',
    sources: [SOURCES.grimmTales],
  },
  lore: [
    NAME_AND_ORIGIN_LORE.lunarGap,
    NAME_AND_ORIGIN_LORE.countingByNights,
    HOUSE_RULE_LORE.forbiddenPulses,
  ],
  archetype: {
    name: 'Der Weise',
    light: 'Ihm liegt an der Wahrheit. Darum prüft er auch das, was er gern glauben würde.',
    shadow: 'Von weit oben fällt er sein Urteil. Am Ende hat er recht, und niemandem ist geholfen.',
    sentence: 'Was ich nicht weiß, lasse ich offen.',
    origin: 'modern',
  },
  ritual: {
    title: 'Ein Blatt voller Punkte',
    durationMinutes: 15,
    steps: [
      'Schreib eine Frage, die dich schon länger begleitet, oben auf ein Blatt.',
      'Notiere darunter, was du dazu sicher weißt. Oft sind es nur ein, zwei Sätze.',
      'Zieh einen Strich. Darunter kommt, was du bloß vermutest oder befürchtest.',
      'Lies beides so, als hätte es ein Mensch geschrieben, den du magst.',
      'Leg einen Umschlag bereit und schreib darauf, wann du das Blatt wieder ansehen willst.',
    ],
    offlineAction:
      'Dreh das Blatt um und setz fünf Minuten lang Punkte darauf, einen bei jedem Ausatmen. Zähl sie nicht. Dann steck es in den Umschlag.',
    origin: 'modern',
  },
  task: {
    text: 'Sag einmal „Das weiß ich nicht“, wo du sonst schnell eine Meinung hättest. Stell danach eine Frage.',
    origin: 'modern',
  },
  questions: [
    { id: 'night11-1', text: 'Was ist dir seit der ersten Nacht klarer geworden, und was nicht?' },
    {
      id: 'night11-2',
      text: 'Über wen hast du dir ein Urteil gebildet, und was weißt du über diesen Menschen nicht?',
    },
    { id: 'night11-3', text: 'Mit welcher offenen Frage kannst du gut noch ein Jahr leben?' },
  ],
};
