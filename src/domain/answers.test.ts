import { createEmptyCycle } from '../../dev/scenarios/sampleCycles';
import { addAnswer, getFirstQuestion } from '../../test/reviewFixtures';
import { countAnswers, listAnsweredQuestions, listEarlierAnswers } from './answers';

const query = { year: 2027, night: 3, questionId: getFirstQuestion(3).id };

function createAnsweredCycle(year: number, text: string) {
  return addAnswer(createEmptyCycle(year), 3, text);
}

test('lists an answer with the text of its question', () => {
  expect(listAnsweredQuestions(createAnsweredCycle(2027, 'Ja'), 3)).toEqual([
    { question: getFirstQuestion(3).text, answer: 'Ja' },
  ]);
});

test('does not count a blank answer', () => {
  expect(countAnswers(addAnswer(createAnsweredCycle(2027, 'Ja'), 4, ' \n'))).toBe(1);
});

test('takes earlier answers only from the years before', () => {
  const cycles = [2028, 2027, 2026, 2025].map((year) => createAnsweredCycle(year, `A${year}`));

  expect(listEarlierAnswers(cycles, query)).toEqual([
    { year: 2026, answer: 'A2026' },
    { year: 2025, answer: 'A2025' },
  ]);
});

test('skips an earlier year without an answer to the question', () => {
  const cycles = [addAnswer(createEmptyCycle(2026), 4, 'Andere Nacht')];

  expect(listEarlierAnswers(cycles, query)).toEqual([]);
});
