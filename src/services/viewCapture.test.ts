import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createDeviceViewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const viewRef = { current: null };

function captureCard(platform: 'ios' | 'android'): Promise<string> {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  jest
    .mocked(captureRef)
    .mockResolvedValue(platform === 'ios' ? '/tmp/a.jpg' : 'file:///tmp/a.jpg');
  return createDeviceViewCapture().captureView(viewRef, {
    width: 1080,
    height: 1350,
    format: 'jpg',
  });
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 360, 450],
  ['android', 1080, 1350],
] as const)('requests 1080 × 1350 pixels on %s as %i × %i', async (platform, width, height) => {
  await captureCard(platform);

  expect(captureRef).toHaveBeenLastCalledWith(viewRef, expect.objectContaining({ width, height }));
});

it.each(['ios', 'android'] as const)('returns a file URI on %s', async (platform) => {
  expect(await captureCard(platform)).toBe('file:///tmp/a.jpg');
});
