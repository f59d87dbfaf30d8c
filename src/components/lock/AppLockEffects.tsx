import { useEffect, useLayoutEffect } from 'react';
import { AppState, BackHandler, Keyboard } from 'react-native';
import { useServices } from '../../contexts/AppContext';
import { useAppLock, useLockStatus } from '../../contexts/AppLockContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useSetting } from '../../hooks/useSettings';

/** Connects the app lock to the system. Mount it once the settings have loaded. */
export function AppLockEffects(): null {
  const { authentication } = useServices();
  const start = useAppLock((state) => state.start);
  const handleAppStateChange = useAppLock((state) => state.handleAppStateChange);
  const isEnabled = useSetting('appLock');
  const isLocked = useLockStatus() === 'locked';

  useLayoutEffect(() => {
    start();
    handleAppStateChange(AppState.currentState);
  }, [start, handleAppStateChange]);
  useAppStateChange(handleAppStateChange);

  useEffect(() => {
    // If this fails, the lock's own cover still hides the content of an inactive app.
    authentication.setContentHidden(isEnabled).catch(() => undefined);
  }, [authentication, isEnabled]);

  useEffect(() => {
    if (!isLocked) return undefined;
    Keyboard.dismiss();
    const subscriptions = [
      // A link can open an editor beneath the lock, which then takes the focus.
      Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss()),
      BackHandler.addEventListener('hardwareBackPress', () => {
        BackHandler.exitApp();
        return true;
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [isLocked]);

  return null;
}
