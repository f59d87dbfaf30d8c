export interface Clock {
  now(): Date;
}

export function createDeviceClock(): Clock {
  return { now: () => new Date() };
}
