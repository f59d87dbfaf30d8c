import { useEffect } from 'react';
import Toast from 'react-native-toast-message';
import { useServices } from '../contexts/AppContext';
import { useForegroundListener } from './useForegroundListener';
import { useHaptics } from './useHaptics';
import { usePurchaseActions } from './usePurchaseActions';
import { useUnlockListener } from './useUnlockListener';

/** Unlocks for purchases that complete outside the purchase screen, and announces every unlock. */
export function usePurchaseUpdates(): void {
  const { billing } = useServices();
  const { refreshOwnership, unlock } = usePurchaseActions();
  const playHaptic = useHaptics();

  useUnlockListener(() => {
    playHaptic('success');
    Toast.show({ type: 'success', text1: 'Danke! Alle zwölf Nächte sind freigeschaltet.' });
  });
  useEffect(() => billing.subscribe(unlock), [billing, unlock]);
  useEffect(() => void refreshOwnership(), [refreshOwnership]);
  useForegroundListener(refreshOwnership);
}
