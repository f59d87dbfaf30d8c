import type { Services } from '../services/services';
import type { AppLockState } from './appLockStore';

/** An object that delegates to `service`, except for `methods`. */
function overrideMethods<Service extends object>(
  service: Service,
  methods: Partial<Service>,
): Service {
  return Object.assign(Object.create(service), methods);
}

/** Returns `services` with every call that opens a system dialog reported to the app lock. */
export function trackSystemDialogs(
  services: Services,
  { trackSystemDialog, waitUntilUnlocked }: AppLockState,
): Services {
  const { billing, fileSystem, notifications, photos, sharing } = services;
  return {
    ...services,
    billing: overrideMethods(billing, {
      buy: () => trackSystemDialog(() => billing.buy()),
      restore: () => trackSystemDialog(() => billing.restore()),
    }),
    fileSystem: overrideMethods(fileSystem, {
      pickFile: () => trackSystemDialog(() => fileSystem.pickFile()),
    }),
    notifications: overrideMethods(notifications, {
      requestPermission: () => trackSystemDialog(() => notifications.requestPermission()),
    }),
    photos: overrideMethods(photos, {
      pick: (source, limit) => trackSystemDialog(() => photos.pick(source, limit)),
    }),
    sharing: overrideMethods(sharing, {
      async shareFile(uri, options) {
        // An export that ends while the app is locked must not be offered above the lock screen.
        await waitUntilUnlocked();
        await trackSystemDialog(() => sharing.shareFile(uri, options));
      },
    }),
  };
}
