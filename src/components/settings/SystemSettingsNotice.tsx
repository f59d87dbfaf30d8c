import type { ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import { type IconName, Notice } from '../common';

interface SystemSettingsNoticeProps {
  icon: IconName;
  text: string;
  openSettings: () => Promise<void>;
}

/** Explains a denied permission, and leads to the page of the system settings that grants it. */
export function SystemSettingsNotice({
  icon,
  text,
  openSettings,
}: SystemSettingsNoticeProps): ReactElement {
  const handlePress = (): void => {
    openSettings().catch(() =>
      Toast.show({
        type: 'error',
        text1: 'Das hat nicht geklappt. Öffne die Systemeinstellungen bitte selbst.',
      }),
    );
  };

  return (
    <Notice
      icon={icon}
      tone="error"
      text={text}
      action={{ label: 'Systemeinstellungen öffnen', onPress: handlePress }}
    />
  );
}
