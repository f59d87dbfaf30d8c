import type { Random } from '../src/services/random';
import { createFakeAppearance, type FakeAppearance } from './appearance.fake';
import { createFakeBilling, type FakeBilling } from './billing.fake';
import { createFakeClock, type FakeClock } from './clock.fake';
import { createFakeHaptics, type FakeHaptics } from './haptics.fake';
import { createFakeMediaServices, type FakeMediaServices } from './mediaServices.fake';
import { createFakeNotifications, type FakeNotifications } from './notifications.fake';
import { createFakeRandom } from './random.fake';
import { createFakeStorage, type FakeStorage } from './storage.fake';
import { createFakeWidget, type FakeWidget } from './widget.fake';

export interface FakeServices extends FakeMediaServices {
  appearance: FakeAppearance;
  billing: FakeBilling;
  clock: FakeClock;
  haptics: FakeHaptics;
  notifications: FakeNotifications;
  random: Random;
  storage: FakeStorage;
  widget: FakeWidget;
}

export function createFakeServices(): FakeServices {
  return {
    ...createFakeMediaServices(),
    appearance: createFakeAppearance(),
    billing: createFakeBilling(),
    clock: createFakeClock(),
    haptics: createFakeHaptics(),
    notifications: createFakeNotifications(),
    random: createFakeRandom(),
    storage: createFakeStorage(),
    widget: createFakeWidget(),
  };
}
