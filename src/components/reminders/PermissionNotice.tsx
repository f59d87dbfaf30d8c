import type { ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import { useServices } from '../../contexts/AppContext';
import { Notice } from '../common';

export function PermissionNotice(): ReactElement {
  const { systemSettings } = useServices();

  const handleOpenSettings = (): void => {
    systemSettings.openNotificationSettings().catch(() =>
      Toast.show({
        type: 'error',
        text1: 'Das hat nicht geklappt. Öffne die Einstellungen deines Telefons bitte selbst.',
      }),
    );
  };

  return (
    <Notice
      icon="notifications-off-outline"
      tone="error"
      text="Dein Telefon lässt keine Mitteilungen von Zwölfnacht zu. Erlaube sie, damit wir dich erinnern können."
      action={{ label: 'Systemeinstellungen öffnen', onPress: handleOpenSettings }}
    />
  );
}
