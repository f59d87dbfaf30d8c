import { describeCountdown, getCountdownParts } from './countdown';

test.each([
  [2 * 86_400_000 + 3_660_000, '2 Tage 1 Stunde 1 Minute'],
  [86_400_000, '1 Tag 0 Stunden 0 Minuten'],
  [86_399_000, '23 Stunden 59 Minuten 59 Sekunden'],
  [1, '0 Stunden 0 Minuten 1 Sekunde'],
  [-5000, '0 Stunden 0 Minuten 0 Sekunden'],
])('%i ms read "%s"', (remainingMs, expected) => {
  const parts = getCountdownParts(remainingMs);

  expect(parts.map(({ count, unit }) => `${count} ${unit}`).join(' ')).toBe(expected);
});

test.each([
  [2 * 86_400_000 + 3_660_000, 'Noch 2 Tage und 1 Stunde'],
  [545_000, 'Noch 9 Minuten'],
  [59_000, 'Noch weniger als eine Minute'],
])('%i ms are spoken as "%s"', (remainingMs, expected) => {
  expect(describeCountdown(getCountdownParts(remainingMs))).toBe(expected);
});
