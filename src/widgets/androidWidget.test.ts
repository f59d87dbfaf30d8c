import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules } from 'react-native';
import { WIDGET_NAME } from '../constants/app';
import { createCycle } from '../domain/cycleLifecycle';
import { getWidgetTimeline } from '../domain/widgetTimeline';
import { updateAndroidWidget } from './androidWidget';
import { registerWidgets } from './registerWidgets';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Only the native module is a mock, so the library's own tree builder checks the layout.
jest.mock('react-native-android-widget', () => {
  const reactNative = require('react-native');
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.AndroidWidget = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() };
  return jest.requireActual('react-native-android-widget');
});

const LAST_LAUNCH = new Date('2026-12-24T12:00');
const CYCLE = createCycle({ startDay: 24, nightOneMonth: 'jan' }, LAST_LAUNCH);
const WIDGET_INFO = { widgetName: WIDGET_NAME, widgetId: 7, width: 280, height: 170 };

function getDrawnTree(): string {
  return JSON.stringify(NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0]);
}

async function runHeadlessTask(time: string): Promise<void> {
  jest.setSystemTime(new Date(time));
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgets();
  await registerTask.mock.lastCall?.[1]()({ ...WIDGET_INFO, widgetAction: 'WIDGET_UPDATE' });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: LAST_LAUNCH });
  NativeModules.AndroidWidget.getWidgetInfo.mockResolvedValue([WIDGET_INFO]);
  await updateAndroidWidget(getWidgetTimeline(CYCLE, LAST_LAUNCH));
});

it('draws the current entry at once', () => {
  expect(getDrawnTree()).toContain('Nacht 1 heute ab\u00A018:00');
});

it('advances to night 4 in the headless task', async () => {
  await runHeadlessTask('2026-12-27T18:01');
  expect(getDrawnTree()).toContain('VIERTE NACHT');
});

it('links to the night', async () => {
  await runHeadlessTask('2026-12-27T18:01');
  expect(getDrawnTree()).toContain('"uri":"zwoelfnacht:///nights/4"');
});

it('invites to prepare before the first launch', async () => {
  await AsyncStorage.clear();
  await runHeadlessTask('2026-12-27T18:01');
  expect(getDrawnTree()).toContain('Bereite deine zwölf Nächte vor');
});

it('invites to prepare when the stored timeline is truncated', async () => {
  jest.mocked(AsyncStorage.getItem).mockResolvedValueOnce('[{"startsAt":');
  await runHeadlessTask('2026-12-27T18:01');
  expect(getDrawnTree()).toContain('Bereite deine zwölf Nächte vor');
});
