import type { ReactElement } from 'react';
import { useServices } from '../../contexts/AppContext';
import { SystemSettingsNotice } from '../settings/SystemSettingsNotice';

export function PermissionNotice(): ReactElement {
  const { systemSettings } = useServices();
  return (
    <SystemSettingsNotice
      icon="notifications-off-outline"
      text="Dein Telefon lässt keine Mitteilungen von Zwölfnacht zu. Erlaube sie, damit die App dich erinnern kann."
      openSettings={() => systemSettings.openNotificationSettings()}
    />
  );
}
