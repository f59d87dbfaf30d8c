import { createWidget } from 'expo-widgets';
import { WIDGET_NAME } from '../constants/app';
import { NIGHT_NUMBERS } from '../domain/season';
import { widgetColors } from '../theme/widgetColors';
import type { WidgetTimeline } from '../types/widget';
import { IosWidgetLayout } from './IosWidgetLayout';
import { getSnapshotLabel, getSnapshotUrl } from './snapshot';

export function updateIosWidget(timeline: WidgetTimeline): void {
  createWidget(WIDGET_NAME, IosWidgetLayout).updateTimeline(
    timeline.map(({ startsAt, snapshot }) => ({
      date: new Date(startsAt),
      props: {
        content: {
          snapshot,
          url: getSnapshotUrl(snapshot),
          label: getSnapshotLabel(snapshot),
          colors: widgetColors,
          nightNumbers: NIGHT_NUMBERS,
        },
      },
    })),
  );
}
