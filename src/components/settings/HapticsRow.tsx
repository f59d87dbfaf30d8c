import type { ReactElement } from 'react';
import { useHaptics } from '../../hooks/useHaptics';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { SwitchRow } from '../common';

export function HapticsRow(): ReactElement {
  const isEnabled = useSetting('haptics');
  const updateSettings = useUpdateSettings();
  const playHaptic = useHaptics();

  const handleChange = (haptics: boolean): void => {
    updateSettings({ haptics });
    playHaptic('light');
  };

  return (
    <SwitchRow
      icon="pulse-outline"
      label="Vibration"
      detail="Beim Abhaken und Loslassen"
      value={isEnabled}
      onChange={handleChange}
    />
  );
}
