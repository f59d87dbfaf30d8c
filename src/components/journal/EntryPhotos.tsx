import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { MAX_PHOTOS_PER_ENTRY } from '../../constants/limits';
import { useTheme } from '../../contexts/ThemeContext';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import type { EntryEditor } from '../../stores/entryEditor';
import { radii, sizes, spacing } from '../../theme';
import type { JournalEntry } from '../../types/journal';
import type { Photo } from '../../types/photo';
import { AppText, ConfirmDialog, Icon, Touchable } from '../common';
import { PhotoDeniedNotice } from '../photos/PhotoDeniedNotice';
import { PhotoSourceDialog } from '../photos/PhotoSourceDialog';
import { PhotoTile } from '../photos/PhotoTile';

interface EntryPhotosProps {
  entry: JournalEntry;
  editor: EntryEditor;
}

const LIMIT_MESSAGE = `Ein Eintrag hat Platz für ${MAX_PHOTOS_PER_ENTRY} Fotos.`;

export function EntryPhotos({
  entry: { id, date, photos },
  editor,
}: EntryPhotosProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const [photoToRemove, setPhotoToRemove] = useState<Photo | null>(null);
  const remainingCount = MAX_PHOTOS_PER_ENTRY - photos.length;

  async function handlePicked(pickedPhotos: Photo[]): Promise<void> {
    const rejectedCount = await editor.addPhotos(pickedPhotos);
    if (rejectedCount === 0) return;
    Toast.show({
      type: 'info',
      text1:
        'Nicht alle Fotos wurden übernommen, weil der Eintrag inzwischen voll oder gelöscht ist.',
    });
  }

  function handleRemove(): void {
    void editor.updateEntry((entry) => ({
      ...entry,
      photos: entry.photos.filter((photo) => photo.id !== photoToRemove?.id),
    }));
    setPhotoToRemove(null);
  }

  const picker = usePhotoPicker({
    remainingCount,
    limitMessage: LIMIT_MESSAGE,
    onPicked: handlePicked,
  });

  return (
    <>
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              name={`Foto ${index + 1}`}
              onOpen={() => {
                Keyboard.dismiss();
                navigation.navigate('EntryPhoto', { id, date, photoId: photo.id });
              }}
              onRemove={() => {
                Keyboard.dismiss();
                setPhotoToRemove(photo);
              }}
            />
          ))}
        </View>
      )}
      <PhotoDeniedNotice picker={picker} reassurance="Dein Text wird auch ohne Foto gespeichert." />
      {remainingCount > 0 ? (
        <Touchable
          label="Foto hinzufügen"
          onPress={picker.openDialog}
          style={[styles.slot, { borderColor: colors.outline }]}
        >
          <Icon name="camera-outline" size={sizes.iconLarge} color="primary" />
          <AppText color="primary" style={styles.slotLabel}>
            Foto hinzufügen
          </AppText>
        </Touchable>
      ) : (
        <AppText variant="caption" color="textSecondary" centered>
          {LIMIT_MESSAGE}
        </AppText>
      )}
      <PhotoSourceDialog picker={picker} />
      {photoToRemove && (
        <ConfirmDialog
          title="Foto entfernen?"
          message="Die App löscht ihre Kopie. Was in deinen Fotos auf dem Telefon liegt, bleibt dort."
          confirmLabel="Entfernen"
          destructive
          onConfirm={handleRemove}
          onCancel={() => setPhotoToRemove(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  slotLabel: { flexShrink: 1 },
});
