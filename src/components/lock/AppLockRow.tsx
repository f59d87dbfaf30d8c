import type { ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import { useAppLock } from '../../contexts/AppLockContext';
import { useSetting } from '../../hooks/useSettings';
import { SwitchRow } from '../common';

export function AppLockRow(): ReactElement {
  const isEnabled = useSetting('appLock');
  const setEnabled = useAppLock((state) => state.setEnabled);

  const handleChange = async (shouldEnable: boolean): Promise<void> => {
    const result = await setEnabled(shouldEnable);
    if (result === 'failed') {
      Toast.show({
        type: 'info',
        text1: `Nicht bestätigt. Die App-Sperre bleibt ${isEnabled ? 'an' : 'aus'}.`,
      });
    } else if (result === 'unavailable' && shouldEnable) {
      Toast.show({
        type: 'error',
        text1: 'Dein Telefon hat keine Bildschirmsperre. Richte dort zuerst einen Code ein.',
      });
    }
  };

  return (
    <SwitchRow
      icon="finger-print-outline"
      label="App-Sperre"
      detail="Mit Gesicht, Finger oder Code"
      value={isEnabled}
      onChange={(shouldEnable) => void handleChange(shouldEnable)}
    />
  );
}
