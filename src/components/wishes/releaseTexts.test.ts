import { createFilledCycle } from '../../../dev/scenarios/sampleCycles';
import { describeNextStep } from './releaseTexts';

test.each([
  [0, '2026-12-20T12:00', 'Den ersten lässt du am 24. Dezember los.'],
  [2, '2026-12-26T12:00', 'Den nächsten lässt du heute Abend los.'],
  [1, '2026-12-20T12:00', 'Den nächsten lässt du am 25. Dezember los.'],
  [2, '2026-12-26T19:00', null],
  [0, '2027-01-02T19:00', 'Frühere Nächte holst du nach, wann du magst.'],
  [12, '2027-01-06T12:00', 'Den dreizehnten öffnest du am 7. Januar.'],
  [12, '2027-06-10T12:00', null],
])('after %i releases, the next step at %s is %p', (releaseCount, time, expected) => {
  const cycle = createFilledCycle(2027, releaseCount, () => 0);

  expect(describeNextStep(cycle, { now: new Date(time), unlocked: false })).toBe(expected);
});
