import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSetting } from '../../hooks/useSettings';
import { useUnreadableValues } from '../../hooks/useUnreadableValues';
import { ListGroup, ListRow } from '../common';
import { formatLastBackup } from './backupTexts';

export function DataSettingsGroup(): ReactElement {
  const navigation = useNavigation();
  const lastBackupAt = useSetting('lastBackupAt');
  const hasUnreadableValues = useUnreadableValues().length > 0;
  return (
    <ListGroup title="Deine Daten">
      <ListRow
        icon="archive-outline"
        label="Sicherung erstellen"
        detail={formatLastBackup(lastBackupAt)}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon="download-outline"
        label="Sicherung einspielen"
        detail="Ergänzt, was hier fehlt"
        onPress={() => navigation.navigate('Restore')}
      />
      {hasUnreadableValues && (
        <ListRow
          icon="medkit-outline"
          label="Daten retten"
          detail="Ein Teil lässt sich nicht lesen"
          destructive
          onPress={() => navigation.navigate('Recovery')}
        />
      )}
    </ListGroup>
  );
}
