import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { handleWidgetTask } from './androidWidget';

/** Call it in the entry file: Android starts the widget's headless task without mounting the app. */
export function registerWidgets(): void {
  if (Platform.OS === 'android') registerWidgetTaskHandler(handleWidgetTask);
}
