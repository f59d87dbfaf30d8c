/** 0 is new moon, 2 first quarter, 4 full moon and 6 last quarter. */
export type MoonPhase = 0 | 1 | 2 | 3 | 4 | 5 | 6 | 7;

/** A known new moon. */
const LUNATION_EPOCH_MS = Date.UTC(2000, 0, 6, 18, 14);
const SYNODIC_MONTH_MS = 29.530588 * 24 * 60 * 60 * 1000;
const PHASE_COUNT = 8;

/** The nearest of eight phases, by the mean length of a lunar month. */
export function getMoonPhase(instant: Date): MoonPhase {
  const lunationCount = (instant.getTime() - LUNATION_EPOCH_MS) / SYNODIC_MONTH_MS;
  const fraction = lunationCount - Math.floor(lunationCount);
  return (Math.round(fraction * PHASE_COUNT) % PHASE_COUNT) as MoonPhase;
}

/** The SVG path of the lit part of a moon of `radius`, centred on the origin. */
export function getMoonPath(phase: MoonPhase, radius: number): string {
  const terminator = Math.cos((phase / PHASE_COUNT) * 2 * Math.PI);
  const isWaxing = phase < PHASE_COUNT / 2;
  const isCrescent = terminator > 0;
  const limbSweep = isWaxing ? 1 : 0;
  const terminatorSweep = isWaxing === isCrescent ? 0 : 1;
  const terminatorRadius = (Math.abs(terminator) * radius).toFixed(2);
  return (
    `M0 ${-radius}A${radius} ${radius} 0 0 ${limbSweep} 0 ${radius}` +
    `A${terminatorRadius} ${radius} 0 0 ${terminatorSweep} 0 ${-radius}Z`
  );
}
