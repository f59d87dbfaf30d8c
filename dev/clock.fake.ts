import type { Clock } from '../src/services/clock';

export interface FakeClock extends Clock {
  /** Sets a local date and time such as `2026-12-24T17:50`, from which the clock runs on. */
  setNow(localTime: string): void;
  reset(): void;
}

export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setNow(localTime) {
      const targetMs = new Date(localTime).getTime();
      if (Number.isNaN(targetMs)) throw new Error(`localTime "${localTime}" is not a valid time`);
      offsetMs = targetMs - Date.now();
    },
    reset() {
      offsetMs = 0;
    },
  };
}
