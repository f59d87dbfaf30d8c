import type { ReactElement } from 'react';
import { useServices } from '../../contexts/AppContext';
import type { PhotoPicker } from '../../hooks/usePhotoPicker';
import { SystemSettingsNotice } from '../settings/SystemSettingsNotice';

interface PhotoDeniedNoticeProps {
  picker: PhotoPicker;
  /** The sentence that says what works without photos. */
  reassurance: string;
}

const SOURCE_NAMES = { library: 'deine Fotos', camera: 'die Kamera' };

export function PhotoDeniedNotice({
  picker: { deniedSource },
  reassurance,
}: PhotoDeniedNoticeProps): ReactElement | null {
  const { systemSettings } = useServices();
  if (deniedSource === null) return null;
  return (
    <SystemSettingsNotice
      icon="alert-circle-outline"
      text={`Die App darf nicht auf ${SOURCE_NAMES[deniedSource]} zugreifen. Du kannst das in den Systemeinstellungen erlauben. ${reassurance}`}
      openSettings={() => systemSettings.openAppSettings()}
    />
  );
}
