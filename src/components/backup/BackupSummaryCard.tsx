import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listPhotoIds } from '../../domain/backupData';
import { formatSeason } from '../../domain/format';
import { formatCount } from '../../domain/text';
import { spacing } from '../../theme';
import type { BackupData } from '../../types/backup';
import { AppText, Card, CardCaption } from '../common';

interface BackupSummaryCardProps {
  caption: string;
  data: BackupData;
  missingPhotoCount?: number;
}

function formatDetails({ cycles, cardNotes, board }: BackupData): string {
  const years = cycles.map(({ year }) => year);
  const seasons = [...new Set([Math.min(...years), Math.max(...years)])];
  return [
    years.length > 0 && `Rauhnächte ${seasons.map(formatSeason).join(' bis ')}`,
    cardNotes.length > 0 &&
      formatCount(cardNotes.length, 'Gedanke zu den Karten', 'Gedanken zu den Karten'),
    board.length > 0 && `Visionboard mit ${formatCount(board.length, 'Kachel', 'Kacheln')}`,
  ]
    .filter(Boolean)
    .join('\n');
}

export function BackupSummaryCard({
  caption,
  data,
  missingPhotoCount = 0,
}: BackupSummaryCardProps): ReactElement {
  const totals = [
    [data.cycles.length, 'Jahr', 'Jahre'],
    [data.entries.length, 'Eintrag', 'Einträge'],
    [listPhotoIds(data).length - missingPhotoCount, 'Foto', 'Fotos'],
  ] as const;
  const details = formatDetails(data);
  return (
    <Card>
      <CardCaption icon="archive-outline" label={caption} />
      <View style={styles.totals}>
        {totals.map(([count, singular, plural]) => (
          <View key={plural} accessible aria-label={formatCount(count, singular, plural)}>
            <AppText variant="numeral" centered>
              {count.toLocaleString('de-DE')}
            </AppText>
            <AppText variant="caption" color="textSecondary" centered>
              {count === 1 ? singular : plural}
            </AppText>
          </View>
        ))}
      </View>
      {details !== '' && (
        <AppText variant="label" color="textSecondary" centered>
          {details}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: spacing.md,
  },
});
