import { createDeviceAppearance } from './appearance';
import { createDeviceAuthentication } from './authentication';
import { createDeviceBilling } from './billing';
import { createDeviceClock } from './clock';
import { createDeviceFileSystem } from './fileSystem';
import { createDeviceHaptics } from './haptics';
import { createDeviceNotifications } from './notifications';
import { createDevicePhotos } from './photos';
import { createDevicePrinting } from './printing';
import { createDeviceRandom } from './random';
import type { Services } from './services';
import { createDeviceSharing } from './sharing';
import { createDeviceStorage } from './storage';
import { createDeviceSystemSettings } from './systemSettings';
import { createDeviceViewCapture } from './viewCapture';
import { createDeviceWidget } from './widget';

export function createDeviceServices(): Services {
  return {
    appearance: createDeviceAppearance(),
    authentication: createDeviceAuthentication(),
    billing: createDeviceBilling(),
    clock: createDeviceClock(),
    fileSystem: createDeviceFileSystem(),
    haptics: createDeviceHaptics(),
    notifications: createDeviceNotifications(),
    photos: createDevicePhotos(),
    printing: createDevicePrinting(),
    random: createDeviceRandom(),
    sharing: createDeviceSharing(),
    storage: createDeviceStorage(),
    systemSettings: createDeviceSystemSettings(),
    viewCapture: createDeviceViewCapture(),
    widget: createDeviceWidget(),
  };
}
