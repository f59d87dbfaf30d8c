import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import Toast from 'react-native-toast-message';
import { PageIntro } from '../components/backup/PageIntro';
import { describePartition, UNREADABLE_REASON_TEXTS } from '../components/backup/unreadableTexts';
import {
  Button,
  ConfirmDialog,
  EmptyState,
  ListGroup,
  ListRow,
  LoadingState,
  Screen,
} from '../components/common';
import { ILLUSTRATIONS } from '../content/images';
import { useServices, useStores } from '../contexts/AppContext';
import { useBackupData } from '../hooks/useBackupData';
import { useFileShare } from '../hooks/useFileShare';
import { useUnreadableValues } from '../hooks/useUnreadableValues';
import { exportUnreadableValues, removeDamagedValues } from '../stores/unreadableValues';

const TITLE = 'Daten retten';

export function RecoveryScreen(): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const stores = useStores();
  // Loading everything finds the values that no screen has needed yet.
  const isLoaded = useBackupData() !== null;
  const values = useUnreadableValues();
  const { isSharing, shareFile } = useFileShare();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const handleExport = async (): Promise<void> => {
    let isIncomplete = false;
    await shareFile({
      mimeType: 'application/json',
      title: 'Rohdaten',
      async createFile() {
        const { uri, failedCount } = await exportUnreadableValues(stores, services);
        isIncomplete = failedCount > 0;
        return uri;
      },
      onError() {
        isIncomplete = false;
        Toast.show({
          type: 'error',
          text1:
            'Der Export hat nicht geklappt. Prüfe den freien Speicher und versuch es noch einmal.',
        });
      },
    });
    if (!isIncomplete) return;
    Toast.show({
      type: 'info',
      text1: 'In der Datei fehlt, was der Speicher nicht herausgibt. Starte das Telefon neu.',
    });
  };

  const handleRemove = (): void => {
    removeDamagedValues(stores, services);
    setIsConfirmingRemoval(false);
  };

  if (!isLoaded) {
    return (
      <Screen title={TITLE}>
        <LoadingState />
      </Screen>
    );
  }
  if (values.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          illustration={ILLUSTRATIONS.archive}
          title="Alles ist lesbar"
          text="Die App hat deine gespeicherten Daten geprüft. Hier gibt es nichts zu retten."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Rohdaten exportieren"
          icon="share-outline"
          busy={isSharing}
          onPress={() => void handleExport()}
        />
      }
    >
      <PageIntro
        illustration={ILLUSTRATIONS.error}
        title="Das lässt sich nicht lesen"
        text="Die App bewahrt diese Daten unverändert auf. Alles andere kannst du weiter nutzen."
      />
      <ListGroup footnote="In den Rohdaten findest du deine Texte oft noch mit einem Texteditor. Die Datei ist nicht verschlüsselt.">
        {values.map(({ key, name, reason }) => (
          <ListRow
            key={key}
            {...describePartition(name)}
            detail={UNREADABLE_REASON_TEXTS[reason]}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="download-outline"
          label="Sicherung einspielen"
          onPress={() => navigation.navigate('Restore')}
        />
        {values.some(({ reason }) => reason === 'damaged') && (
          <ListRow
            icon="trash-outline"
            label="Beschädigtes löschen"
            destructive
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </ListGroup>
      {isConfirmingRemoval && (
        <ConfirmDialog
          title="Beschädigtes löschen?"
          message="Die beschädigten Daten lassen sich danach nicht mehr retten. Exportiere vorher die Rohdaten. Alles Lesbare bleibt."
          confirmLabel="Endgültig löschen"
          destructive
          onConfirm={handleRemove}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Screen>
  );
}
