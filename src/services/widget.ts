import type { WidgetTimeline } from '../types/widget';

export interface Widget {
  /** Replaces the timeline through which the widgets advance while the app is closed. */
  update(timeline: WidgetTimeline): Promise<void>;
}
