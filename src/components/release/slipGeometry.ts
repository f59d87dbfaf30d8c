/** The slip's drawing units. It is scaled to the screen as a whole. */
export const SLIP_WIDTH = 300;
export const SLIP_HEIGHT = 190;

interface Point {
  x: number;
  y: number;
}

/** Two slow waves and a fast one make a line that wanders and frays, between -1 and 1. */
function getRaggedOffset(step: number): number {
  return (
    0.5 * Math.sin(step * 0.31) + 0.28 * Math.sin(step * 0.93 + 2) + 0.22 * Math.sin(step ** 2)
  );
}

function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L');
}

function createPoints(
  stepCount: number,
  getPoint: (step: number, fraction: number) => Point,
): string {
  return formatPoints(
    Array.from({ length: stepCount + 1 }, (_, step) => getPoint(step, step / stepCount)),
  );
}

const TEAR_POINTS = createPoints(44, (step, fraction) => ({
  x: SLIP_WIDTH / 2 + 9 * getRaggedOffset(step),
  y: SLIP_HEIGHT * fraction,
}));

export const TEAR_PATH = `M${TEAR_POINTS}`;

export const SLIP_PATHS = {
  whole: `M0 0H${SLIP_WIDTH}V${SLIP_HEIGHT}H0Z`,
  left: `M0 0L${TEAR_POINTS}L0 ${SLIP_HEIGHT}Z`,
  right: `M${SLIP_WIDTH} 0L${TEAR_POINTS}L${SLIP_WIDTH} ${SLIP_HEIGHT}Z`,
};

export type SlipPart = keyof typeof SLIP_PATHS;

/** The scorched band is centred on the line where the paper ends. */
export const SCORCH_HEIGHT = 120;
/** Wider than the slip, because the band crosses it at an angle. */
export const SCORCH_WIDTH = 1.9 * SLIP_WIDTH;

const SCORCH_POINTS = createPoints(130, (step, fraction) => ({
  x: SCORCH_WIDTH * fraction,
  y: SCORCH_HEIGHT / 2 + 15 + 7 * getRaggedOffset(step) + 6 * Math.sin(step * 0.17),
}));

export const SCORCH_EDGE_PATH = `M${SCORCH_POINTS}`;
export const SCORCH_PATH = `M0 0L${SCORCH_POINTS}L${SCORCH_WIDTH} 0Z`;

/** An uneven blob of wax, centred on the origin. */
export const SEAL_PATH = `M${createPoints(90, (_, fraction) => {
  const angle = 2 * Math.PI * fraction;
  const radius = 34 + 1.7 * Math.sin(7 * angle) + 1.3 * Math.sin(3 * angle + 1);
  return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
})}Z`;
