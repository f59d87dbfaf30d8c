import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { getWidgetTimeline } from '../domain/widgetTimeline';
import { updateAndroidWidget } from '../widgets/androidWidget';
import { updateIosWidget } from '../widgets/iosWidget';
import { createDeviceWidget } from './widget';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('../widgets/androidWidget', () => ({ updateAndroidWidget: jest.fn() }));
jest.mock('../widgets/iosWidget', () => ({ updateIosWidget: jest.fn() }));

const TIMELINE = getWidgetTimeline(null, new Date('2026-12-24T12:00'));

beforeEach(() => jest.resetAllMocks());

describe.each([
  ['ios', updateIosWidget],
  ['android', updateAndroidWidget],
] as const)('on %s', (platform, updatePlatformWidget) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  it("passes the timeline to the platform's widget", async () => {
    await createDeviceWidget().update(TIMELINE);
    expect(updatePlatformWidget).toHaveBeenCalledWith(TIMELINE);
  });

  it('does nothing in Expo Go', async () => {
    jest.mocked(isRunningInExpoGo).mockReturnValue(true);
    await createDeviceWidget().update(TIMELINE);
    expect(updatePlatformWidget).not.toHaveBeenCalled();
  });
});
