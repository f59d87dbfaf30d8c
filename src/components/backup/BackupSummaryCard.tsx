import type { ReactElement } from 'react';
import { listPhotoIds } from '../../domain/backupData';
import { formatSeason } from '../../domain/format';
import { formatCount } from '../../domain/text';
import type { BackupData } from '../../types/backup';
import { AppText, Card, CardCaption } from '../common';
import { CountRow } from '../review/CountRow';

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
  const counts = [
    { count: data.cycles.length, singular: 'Jahr', plural: 'Jahre' },
    { count: data.entries.length, singular: 'Eintrag', plural: 'Einträge' },
    { count: listPhotoIds(data).length - missingPhotoCount, singular: 'Foto', plural: 'Fotos' },
  ];
  const details = formatDetails(data);
  return (
    <Card>
      <CardCaption icon="archive-outline" label={caption} />
      <CountRow counts={counts} />
      {details !== '' && (
        <AppText variant="label" color="textSecondary" centered>
          {details}
        </AppText>
      )}
    </Card>
  );
}
