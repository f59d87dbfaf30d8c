import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import type { WidgetTimeline } from '../types/widget';
import { updateAndroidWidget } from '../widgets/androidWidget';
import type * as IosWidget from '../widgets/iosWidget';

export interface Widget {
  /** Replaces the timeline through which the widgets advance while the app is closed. */
  update(timeline: WidgetTimeline): Promise<void>;
}

/** Safe to import and call in Expo Go, which has no widget modules: there it does nothing. */
export function createDeviceWidget(): Widget {
  return {
    async update(timeline) {
      if (isRunningInExpoGo()) return;
      if (Platform.OS === 'android') {
        await updateAndroidWidget(timeline);
      } else {
        // Loaded late, because expo-widgets throws on import where its native module is absent.
        // eslint-disable-next-line @typescript-eslint/no-require-imports
        const { updateIosWidget } = require('../widgets/iosWidget') as typeof IosWidget;
        updateIosWidget(timeline);
      }
    },
  };
}
