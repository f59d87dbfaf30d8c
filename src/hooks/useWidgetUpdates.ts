import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices, useStores } from '../contexts/AppContext';
import { getWidgetTimeline } from '../domain/widgetTimeline';
import { type CycleStoreState, selectCurrentCycle } from '../stores/cycleStore';
import { useForegroundListener } from './useForegroundListener';

/** Changes with the fields that `getWidgetTimeline` reads, and so not when text is saved. */
function selectWidgetKey(state: CycleStoreState): string | null {
  const cycle = selectCurrentCycle(state);
  if (cycle === null) return null;
  const { year, startDay, nightOneMonth, wishes } = cycle;
  const openedAt = wishes.status === 'sealed' ? wishes.thirteenth.openedAt : null;
  return JSON.stringify([year, startDay, nightOneMonth, wishes.status, openedAt]);
}

/** Replaces the widgets' timeline on start, on foreground, and when its inputs change. */
export function useWidgetUpdates(): void {
  const { clock, widget } = useServices();
  const { cycles } = useStores();
  const widgetKey = useStore(cycles, selectWidgetKey);

  const updateWidget = useCallback(() => {
    const timeline = getWidgetTimeline(selectCurrentCycle(cycles.getState()), clock.now());
    // The widgets keep their earlier timeline, and the next foreground tries again.
    widget.update(timeline).catch(() => undefined);
  }, [clock, cycles, widget]);

  useEffect(updateWidget, [updateWidget, widgetKey]);
  useForegroundListener(updateWidget);
}
