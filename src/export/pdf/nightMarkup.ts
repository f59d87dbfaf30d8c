import { getChapter } from '../../content/chapters';
import { listAnsweredQuestions } from '../../domain/answers';
import { formatNight } from '../../domain/format';
import { getNightFacts } from '../../domain/nightFacts';
import type { Cycle } from '../../types/cycle';
import { formatEvening, listCompletedSteps } from '../exportContent';
import { escapeHtml, renderBlock, renderImage, renderMoon, renderUserText } from './markup';
import type { PdfAssets } from './pdfAssets';

const CHECK_MARK = '<svg viewBox="0 0 10 10"><path d="M1 5.5 4 8.5 9 2"/></svg>';
const WRITING_LINES = '<div class="line"></div>'.repeat(2);

function renderTitle(cycle: Cycle, night: number): string {
  const { theme, archetype } = getChapter(night);
  const { name, oldName } = getNightFacts(cycle, night).monthName;
  const steps = listCompletedSteps(cycle, night).map((step) => `<li>${CHECK_MARK}${step}</li>`);
  return `<header class="title">
    <p class="overline">${formatNight(night)} · ${name} · ${oldName}</p>
    <h2>${escapeHtml(theme)}</h2>
    <p class="caption">${formatEvening(cycle, night)}</p>
    <p class="sentence">„${escapeHtml(archetype.sentence)}“</p>
    ${steps.length > 0 ? `<ul class="steps">${steps.join('')}</ul>` : ''}
  </header>`;
}

/** A night without any answer shows its questions with lines for handwriting. */
function renderAnswers(cycle: Cycle, night: number): string[] {
  const answeredQuestions = listAnsweredQuestions(cycle, night);
  if (answeredQuestions.length === 0) {
    return getChapter(night).questions.map(({ text }) =>
      renderBlock(text, WRITING_LINES, { className: 'unbroken' }),
    );
  }
  return answeredQuestions.map(({ question, answer }) =>
    renderBlock(question, renderUserText(answer)),
  );
}

/** The content of a night's section: image, title, checkoffs and answers. */
export function renderNight(cycle: Cycle, night: number, { nightImages }: PdfAssets): string {
  const image = nightImages.get(night);
  if (image === undefined) throw new Error(`nightImages has no image for night ${night}.`);
  const moon = renderMoon(getNightFacts(cycle, night).moonPhase);
  const picture = `<div class="picture">${renderImage('webp', image)}${moon}</div>`;
  return [
    `<div class="opening">${picture}${renderTitle(cycle, night)}</div>`,
    ...renderAnswers(cycle, night),
  ].join('');
}
