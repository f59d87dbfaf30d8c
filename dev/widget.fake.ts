import type { Widget } from '../src/services/widget';
import type { WidgetTimeline } from '../src/types/widget';

export interface FakeWidget extends Widget {
  /** The timeline of the last `update`. */
  timeline: WidgetTimeline;
}

export function createFakeWidget(): FakeWidget {
  const widget: FakeWidget = {
    timeline: [],
    async update(timeline) {
      widget.timeline = timeline;
    },
  };
  return widget;
}
