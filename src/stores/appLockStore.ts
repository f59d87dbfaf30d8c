import type { AppStateStatus } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AuthenticationResult } from '../services/authentication';
import type { Services } from '../services/services';
import type { Stores } from './createStores';

/** `covered` hides the content while the app is not active, and ends without authentication. */
export type LockStatus = 'starting' | 'unlocked' | 'covered' | 'locked';

export interface AppLockState {
  status: LockStatus;
  isPrompting: boolean;
  hasUnlockFailed: boolean;
  /** Decides whether the app starts locked. Call it once the settings have loaded. */
  start(): void;
  handleAppStateChange(appState: AppStateStatus): void;
  unlock(): Promise<void>;
  /** Authenticates first. Without a device passcode, the lock can only be switched off. */
  setEnabled(isEnabled: boolean): Promise<AuthenticationResult>;
  /** Runs `showDialog`, whose system dialog may send the app to the background. */
  trackSystemDialog<Result>(showDialog: () => Promise<Result>): Promise<Result>;
  waitUntilUnlocked(): Promise<void>;
}

interface BackgroundPeriod {
  clockStartMs: number;
  monotonicStartMs: number;
  isInSystemDialog: boolean;
}

export const LOCK_TIMEOUT_MS = 60_000;
/** The app cannot tell a long stay in a system dialog from a phone that was put down there. */
export const SYSTEM_DIALOG_TIMEOUT_MS = 10 * 60_000;

export function createAppLockStore(
  { authentication, clock }: Pick<Services, 'authentication' | 'clock'>,
  stores: Pick<Stores, 'settings'>,
): StoreApi<AppLockState> {
  let backgroundPeriod: BackgroundPeriod | null = null;
  let systemDialogCount = 0;
  let shouldPrompt = true;

  const isEnabled = (): boolean => stores.settings.getState().settings.appLock;

  /** The clock can be set back, and monotonic time can pause during sleep, so both count. */
  function hasTimedOut(period: BackgroundPeriod): boolean {
    const clockMs = clock.now().getTime() - period.clockStartMs;
    const monotonicMs = performance.now() - period.monotonicStartMs;
    const timeoutMs = period.isInSystemDialog ? SYSTEM_DIALOG_TIMEOUT_MS : LOCK_TIMEOUT_MS;
    return clockMs < 0 || Math.max(clockMs, monotonicMs) >= timeoutMs;
  }

  return createStore<AppLockState>((set, get, store) => {
    async function authenticate(): Promise<AuthenticationResult> {
      if (get().isPrompting) return 'failed';
      set({ isPrompting: true });
      const result = await get()
        .trackSystemDialog(() => authentication.authenticate())
        .catch(() => 'failed' as const);
      set({ isPrompting: false });
      return result;
    }

    function handleLeave(appState: AppStateStatus): void {
      const isInSystemDialog = systemDialogCount > 0;
      if (appState === 'background') {
        backgroundPeriod ??= {
          clockStartMs: clock.now().getTime(),
          monotonicStartMs: performance.now(),
          isInSystemDialog,
        };
        // Prompting again after the prompt's own dialog would never let the user cancel.
        shouldPrompt ||= !isInSystemDialog;
      }
      const shouldCover = appState === 'background' || !isInSystemDialog;
      if (shouldCover && isEnabled() && get().status === 'unlocked') set({ status: 'covered' });
    }

    function handleReturn(): void {
      if (isEnabled() && backgroundPeriod && hasTimedOut(backgroundPeriod)) {
        shouldPrompt ||= get().status !== 'locked';
        set({ status: 'locked' });
      } else if (get().status === 'covered') {
        set({ status: 'unlocked' });
      }
      if (shouldPrompt && get().status === 'locked') void get().unlock();
      backgroundPeriod = null;
      shouldPrompt = false;
    }

    return {
      status: 'starting',
      isPrompting: false,
      hasUnlockFailed: false,
      start: () => set({ status: isEnabled() ? 'locked' : 'unlocked' }),
      handleAppStateChange: (appState) =>
        appState === 'active' ? handleReturn() : handleLeave(appState),
      async unlock() {
        if (get().isPrompting) return;
        set({ hasUnlockFailed: false });
        // A device without a passcode reports 'unavailable', which must not lock the user out.
        const result = await authenticate();
        set(result === 'failed' ? { hasUnlockFailed: true } : { status: 'unlocked' });
      },
      async setEnabled(appLock) {
        const result = await authenticate();
        if (result === 'succeeded' || (result === 'unavailable' && !appLock)) {
          stores.settings.getState().updateSettings({ appLock });
        }
        return result;
      },
      async trackSystemDialog(showDialog) {
        systemDialogCount += 1;
        try {
          return await showDialog();
        } finally {
          systemDialogCount -= 1;
        }
      },
      waitUntilUnlocked: () =>
        new Promise((resolve) => {
          if (get().status === 'unlocked') return resolve();
          const unsubscribe = store.subscribe(({ status }) => {
            if (status !== 'unlocked') return;
            unsubscribe();
            resolve();
          });
        }),
    };
  });
}
