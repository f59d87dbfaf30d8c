import type { ReactElement } from 'react';
import { formatSeason } from '../../domain/format';
import { countWrittenDrafts } from '../../domain/wishes';
import type { Cycle, Wishes } from '../../types/cycle';
import { AppText, ConfirmDialog, Notice } from '../common';

interface NextCycleDialogProps {
  /** The cycle that goes to the archive. */
  cycle: Cycle;
  onConfirm: () => void;
  onCancel: () => void;
}

/** What archiving does to the wishes, or null if it changes nothing. */
function getWishNotice(wishes: Wishes): string | null {
  if (wishes.status === 'draft') {
    const hasDrafts = countWrittenDrafts(wishes.drafts) > 0;
    return hasDrafts
      ? 'Deine unversiegelten Wünsche nimmst du als Entwürfe mit. Sobald du versiegelst, verschwinden sie aus dem Archiv.'
      : null;
  }
  const unreleasedCount = wishes.unreleased.length;
  const sentences = [
    wishes.thirteenth.openedAt === null && 'Dein dreizehnter Wunsch wird geöffnet.',
    unreleasedCount === 1 && 'Einen Wunsch kannst du danach nicht mehr loslassen.',
    unreleasedCount > 1 && `${unreleasedCount} Wünsche kannst du danach nicht mehr loslassen.`,
  ];
  return sentences.filter(Boolean).join(' ') || null;
}

export function NextCycleDialog({ cycle, ...dialogProps }: NextCycleDialogProps): ReactElement {
  const wishNotice = getWishNotice(cycle.wishes);
  return (
    <ConfirmDialog
      title={`Rauhnächte ${formatSeason(cycle.year)} archivieren?`}
      message="Nächte, Wünsche, deinen Übergang und die Notizen vergangener Monate kannst du im Archiv lesen, aber nicht mehr ändern."
      confirmLabel="Archivieren und beginnen"
      {...dialogProps}
    >
      {wishNotice !== null && <Notice icon="mail-outline" tone="accent" text={wishNotice} />}
      <AppText variant="label" color="textSecondary">
        Journal, Visionboard und deine Gedanken zu den Karten bleiben. Deine Liste zur Vorbereitung
        beginnt neu.
      </AppText>
    </ConfirmDialog>
  );
}
