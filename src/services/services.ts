import type { Appearance } from './appearance';
import type { Authentication } from './authentication';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { FileSystem } from './fileSystem';
import type { Haptics } from './haptics';
import type { Notifications } from './notifications';
import type { Photos } from './photos';
import type { Printing } from './printing';
import type { Random } from './random';
import type { Sharing } from './sharing';
import type { KeyValueStorage } from './storage';
import type { SystemSettings } from './systemSettings';
import type { ViewCapture } from './viewCapture';
import type { Widget } from './widget';

/** Everything that the app needs from the device. An entry point hands it to `App`. */
export interface Services {
  appearance: Appearance;
  authentication: Authentication;
  billing: Billing;
  clock: Clock;
  fileSystem: FileSystem;
  haptics: Haptics;
  notifications: Notifications;
  photos: Photos;
  printing: Printing;
  random: Random;
  sharing: Sharing;
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
  viewCapture: ViewCapture;
  widget: Widget;
}
