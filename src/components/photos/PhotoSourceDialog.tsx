import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhotoPicker } from '../../hooks/usePhotoPicker';
import { spacing } from '../../theme';
import { AppText, Button, Dialog } from '../common';

const SOURCES = [
  { source: 'library', label: 'Aus deinen Fotos', icon: 'images-outline' },
  { source: 'camera', label: 'Foto aufnehmen', icon: 'camera-outline' },
] as const;

export function PhotoSourceDialog({ picker }: { picker: PhotoPicker }): ReactElement | null {
  if (!picker.isDialogOpen) return null;
  return (
    <Dialog title="Foto hinzufügen" onDismiss={picker.closeDialog}>
      <AppText color="textSecondary">Die App speichert eine Kopie ohne Ortsangabe.</AppText>
      <View style={styles.buttons}>
        {SOURCES.map(({ source, label, icon }) => (
          <Button
            key={source}
            label={label}
            icon={icon}
            variant="secondary"
            busy={picker.busySource === source}
            disabled={picker.busySource !== null}
            onPress={() => void picker.pickPhotos(source)}
          />
        ))}
        <Button label="Abbrechen" variant="plain" onPress={picker.closeDialog} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.sm, marginBottom: -spacing.md },
});
