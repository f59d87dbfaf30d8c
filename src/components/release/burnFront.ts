// The line along which the slip burns, in drawing units. It is tilted, so the fire starts in the
// lower left corner and ends in the upper right one.
import { SCORCH_HEIGHT, SLIP_HEIGHT, SLIP_WIDTH } from './slipGeometry';

export const FRONT_ANGLE_RADIANS = 0.4;
/** The progress at which the paper is gone. The last sparks rise afterwards. */
export const BURN_END_PROGRESS = 0.8;

const FRONT_SLOPE = Math.tan(FRONT_ANGLE_RADIANS);
/** How far from the slip's edge the front's centre must be for the scorched band to clear it. */
const CLEARANCE = (FRONT_SLOPE * SLIP_WIDTH) / 2 + SCORCH_HEIGHT / 4;
const START_Y = SLIP_HEIGHT + CLEARANCE;
const SPEED = (SLIP_HEIGHT + 2 * CLEARANCE) / BURN_END_PROGRESS;

export function getFrontY(x: number, progress: number): number {
  'worklet';
  return START_Y + FRONT_SLOPE * (x - SLIP_WIDTH / 2) - SPEED * progress;
}

/** The progress at which the front passes the point. */
export function getIgnitionProgress(x: number, y: number): number {
  return (getFrontY(x, 0) - y) / SPEED;
}
