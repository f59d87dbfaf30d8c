import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatEntryCaption, getPreviewText } from '../../domain/entryText';
import { formatFullDate, formatWeekday, getDayOfMonth } from '../../domain/format';
import { formatCount } from '../../domain/text';
import { radii, spacing } from '../../theme';
import type { JournalEntry } from '../../types/journal';
import { AppText, Card, Touchable } from '../common';
import { PhotoImage } from '../photos/PhotoImage';
import { ENTRY_TYPE_ICONS } from './entryTypeIcons';
import { SourceCaption } from './SourceCaption';

const THUMBNAIL_SIZE = 64;

/** An entry as a card with a date column. A press opens it in the editor. */
export const EntryRow = memo(function EntryRow({ entry }: { entry: JournalEntry }): ReactElement {
  const navigation = useNavigation();
  const { id, date, type, photos } = entry;
  const caption = formatEntryCaption(entry);
  const preview = getPreviewText(entry.text);
  const photoLabel = photos.length > 0 && formatCount(photos.length, 'Foto', 'Fotos');

  return (
    <Touchable
      testID="entry-row"
      label={[formatFullDate(date), caption, preview, photoLabel].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Entry', { id, date })}
    >
      <Card style={styles.card}>
        <View style={styles.dateColumn}>
          <AppText variant="numeralSmall">{getDayOfMonth(date)}</AppText>
          <AppText variant="small" color="textSecondary">
            {formatWeekday(date).slice(0, 2)}
          </AppText>
        </View>
        <View style={styles.body}>
          <SourceCaption icon={ENTRY_TYPE_ICONS[type]} label={caption} />
          {preview !== '' && <AppText numberOfLines={3}>{preview}</AppText>}
          {photos.length > 0 && (
            <View style={styles.thumbnails}>
              {photos.map((photo) => (
                <PhotoImage
                  key={photo.id}
                  photo={photo}
                  variant="thumbnail"
                  style={styles.thumbnail}
                />
              ))}
            </View>
          )}
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingLeft: spacing.md },
  dateColumn: { minWidth: 38, alignItems: 'center' },
  body: { flex: 1, gap: 6, paddingTop: 2 },
  thumbnails: { flexDirection: 'row', gap: 6, marginTop: 2 },
  thumbnail: { flex: 1, maxWidth: THUMBNAIL_SIZE, aspectRatio: 1, borderRadius: radii.input },
});
