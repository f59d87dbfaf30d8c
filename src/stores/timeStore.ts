import { createStore, type StoreApi } from 'zustand/vanilla';
import { toDateString } from '../domain/calendar';
import type { Clock } from '../services/clock';

export interface TimeState {
  /** Changes once per local hour, which is as often as any rule can change its result. */
  now: Date;
  refresh(): void;
}

function getLocalHourKey(instant: Date): string {
  return `${toDateString(instant)} ${instant.getHours()} ${instant.getTimezoneOffset()}`;
}

export function createTimeStore(clock: Clock): StoreApi<TimeState> {
  let hourKey = getLocalHourKey(clock.now());
  return createStore<TimeState>((set) => ({
    now: clock.now(),
    refresh() {
      const now = clock.now();
      if (getLocalHourKey(now) === hourKey) return;
      hourKey = getLocalHourKey(now);
      set({ now });
    },
  }));
}
