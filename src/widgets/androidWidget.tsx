import AsyncStorage from '@react-native-async-storage/async-storage';
import { requestWidgetUpdate, type WidgetTaskHandlerProps } from 'react-native-android-widget';
import * as v from 'valibot';
import { WIDGET_NAME } from '../constants/app';
import { getWidgetSnapshot } from '../domain/widgetTimeline';
import { type WidgetTimeline, widgetTimelineSchema } from '../types/widget';
import { AndroidWidgetLayout } from './AndroidWidgetLayout';

/** The headless task reads only this key, never the user's data. */
const TIMELINE_KEY = 'widget/v1/timeline';

const storedTimelineSchema = v.pipe(v.string(), v.parseJson(), widgetTimelineSchema);

/** A missing or unreadable timeline counts as empty; the app writes a new one at its next start. */
async function readTimeline(): Promise<WidgetTimeline> {
  const result = v.safeParse(storedTimelineSchema, await AsyncStorage.getItem(TIMELINE_KEY));
  return result.success ? result.output : [];
}

export async function updateAndroidWidget(timeline: WidgetTimeline): Promise<void> {
  await AsyncStorage.setItem(TIMELINE_KEY, JSON.stringify(timeline));
  const snapshot = getWidgetSnapshot(timeline, new Date());
  await requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: (size) => <AndroidWidgetLayout snapshot={snapshot} size={size} />,
  });
}

/** Android runs this when a widget is added or resized, and about every 30 minutes. */
export async function handleWidgetTask(task: WidgetTaskHandlerProps): Promise<void> {
  const snapshot = getWidgetSnapshot(await readTimeline(), new Date());
  task.renderWidget(<AndroidWidgetLayout snapshot={snapshot} size={task.widgetInfo} />);
}
