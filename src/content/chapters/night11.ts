import type { Chapter } from '../../types/content';
import { HOUSE_RULE_LORE } from '../library/houseRules';
import { NAME_AND_ORIGIN_LORE } from '../library/nameAndOrigin';
import { SOURCES } from '../sources';

export const NIGHT_11: Chapter = {
  night: 11,
  theme: 'Klarheit',
  intro:
    'Kurz vor dem Ende ist Zeit zu sortieren, was du weißt, was du vermutest und was offen bleibt.',
  story: {
    title: 'Das Hirtenbüblein',
    paragraphs: [
      'Es war einmal ein Hirtenjunge, der war weithin bekannt für seine Antworten. Auch der König hörte davon und wollte ihn prüfen. So stand der Junge vor ihm, der sonst bei den Tieren stand, in Wind und Wetter, wo man viel Zeit zum Nachdenken hat.',
      'Wie viele Tropfen im Meer seien, fragte der König. Die wolle er gern zählen, sagte der Junge. Nur müsse der König vorher alle Flüsse der Erde aufstauen, damit keiner mehr dazukomme.',
      'Wie viele Sterne am Himmel stünden, fragte der König. Da nahm der Junge ein Blatt Papier und setzte Punkte darauf, einen neben den anderen, fein und dicht, bis es einem vor den Augen flimmerte. So viele seien es. Und niemand konnte sie zählen.',
      'Blieb die Frage nach der Ewigkeit. „Es gibt einen Berg aus Diamant“, sagte der Junge. „Alle hundert Jahre kommt ein Vogel dorthin und wetzt seinen Schnabel daran. Wenn der ganze Berg abgewetzt ist, dann ist die erste Sekunde der Ewigkeit vorbei.“ Man meint es zu hören, dieses winzige Schaben, und danach hundert Jahre Stille.',
      'Keine einzige Zahl hatte der König bekommen, mit der sich etwas anfangen ließ. Aber er wusste nun, wie groß seine Fragen waren. Er nahm den Jungen zu sich und hielt ihn wie sein eigenes Kind.',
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
    light: 'Er will wissen, wie es wirklich ist, und prüft auch das, was er gern glauben würde.',
    shadow: 'Er urteilt von weit oben. Dann hat er recht, und niemandem ist geholfen.',
    sentence: 'Ich sehe genau hin und sage ehrlich, was ich nicht weiß.',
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
    text: 'Sag im Lauf des Tages einmal „Das weiß ich nicht“, wo du sonst eine Meinung hättest. Stell danach eine Frage.',
    origin: 'modern',
  },
  questions: [
    { id: 'night11-1', text: 'Was ist dir in diesen Nächten klarer geworden?' },
    { id: 'night11-2', text: 'Über wen hast du geurteilt, ohne die ganze Geschichte zu kennen?' },
    { id: 'night11-3', text: 'Mit welcher offenen Frage kannst du gut noch ein Jahr leben?' },
  ],
};
