import type { Services } from '../src/services/services';
import type { Photo } from '../src/types/photo';
import { createFakeBilling } from './billing.fake';
import { createFakeClock } from './clock.fake';
import type { DevOptions } from './devOptions';
import { loadScenario, seedStorage } from './scenarios/seedStorage';

/** The services of a phone or a browser, before the dev options steer them. */
export interface DevPlatform {
  services: Services;
  createSamplePhoto(): Photo;
  /** Deletes the photos of an earlier scenario. */
  clearSamplePhotos(): Promise<void>;
  initialOptions: DevOptions;
}

export interface DevEnvironment {
  services: Services;
  /** Applies the options that `changes` names. The app must not be mounted meanwhile. */
  applyOptions(changes: DevOptions): Promise<void>;
  getOptions(): DevOptions;
}

export function createDevEnvironment(platform: DevPlatform): DevEnvironment {
  const { authentication, photos, notifications, storage } = platform.services;
  const clock = createFakeClock();
  const billing = createFakeBilling();
  let options: DevOptions = {};
  const isNotificationDenied = (): boolean => options.notificationPermission === 'denied';

  const services: Services = {
    ...platform.services,
    clock,
    billing,
    authentication: {
      ...authentication,
      authenticate: async () =>
        options.authenticationFailure === '1' ? 'failed' : authentication.authenticate(),
    },
    photos: {
      ...photos,
      pick: async (...parameters) =>
        options.photoPermission === 'denied' ? { status: 'denied' } : photos.pick(...parameters),
    },
    notifications: {
      ...notifications,
      getPermission: async () =>
        isNotificationDenied() ? 'denied' : notifications.getPermission(),
      requestPermission: async () =>
        isNotificationDenied() ? 'denied' : notifications.requestPermission(),
    },
    storage: {
      ...storage,
      async setItem(key, value) {
        if (options.storageFailure === '1') throw new Error('The option storageFailure is set');
        await storage.setItem(key, value);
      },
    },
  };

  async function applyOptions(changes: DevOptions): Promise<void> {
    options = { ...options, ...changes };
    billing.outcome = options.billingOutcome ?? 'succeed';
    billing.priceOutcome = options.priceOutcome ?? 'succeed';
    if (changes.now === '') clock.reset();
    else if (changes.now) clock.setNow(changes.now);

    const seedServices = { ...services, storage };
    if (changes.scenario) {
      await platform.clearSamplePhotos();
      await loadScenario(changes.scenario, seedServices, platform.createSamplePhoto);
    }
    if (options.unlocked && (changes.unlocked || changes.scenario)) {
      billing.ownedTransactionIds = [];
      await seedStorage(seedServices, {}, { unlocked: options.unlocked === '1' });
    }
  }

  return { services, applyOptions, getOptions: () => options };
}
