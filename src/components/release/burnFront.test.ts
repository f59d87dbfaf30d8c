import { BURN_END_PROGRESS, getFrontY, getIgnitionProgress } from './burnFront';
import { SLIP_HEIGHT, SLIP_WIDTH } from './slipGeometry';

test('the front starts below the whole slip', () => {
  expect(getFrontY(0, 0)).toBeGreaterThan(SLIP_HEIGHT);
});

test('the front ends above the whole slip', () => {
  expect(getFrontY(SLIP_WIDTH, BURN_END_PROGRESS)).toBeLessThan(0);
});

test('a point ignites when the front passes it', () => {
  expect(getFrontY(40, getIgnitionProgress(40, 120))).toBeCloseTo(120);
});
