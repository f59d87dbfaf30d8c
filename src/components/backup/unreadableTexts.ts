import { formatMonthKey, formatSeason } from '../../domain/format';
import {
  BOARD_PARTITION,
  CARD_NOTE_FAMILY,
  CYCLE_FAMILY,
  JOURNAL_FAMILY,
  SETTINGS_PARTITION,
} from '../../storage/partitions';
import type { UnreadableValue } from '../../storage/repository';
import type { IconName } from '../common';

export const UNREADABLE_REASON_TEXTS: Record<UnreadableValue['reason'], string> = {
  damaged: 'Beschädigt. Eine Sicherung kann den Inhalt zurückbringen.',
  readFailed:
    'Der Speicher hat nicht geantwortet. Beim nächsten Start versucht es die App noch einmal.',
  newerVersion: 'Aus einer neueren Version. Aktualisiere die App, dann ist alles wieder da.',
};

/** Names a partition for the user. A newer version of the app may have stored unknown ones. */
export function describePartition(name: string): { icon: IconName; label: string } {
  if (name === SETTINGS_PARTITION.name) return { icon: 'settings-outline', label: 'Einstellungen' };
  if (name === BOARD_PARTITION.name) return { icon: 'images-outline', label: 'Visionboard' };
  const suffix = name.slice(name.indexOf('/') + 1);
  if (name.startsWith(CYCLE_FAMILY.prefix) && /^\d{4}$/.test(suffix)) {
    return { icon: 'moon-outline', label: `Rauhnächte ${formatSeason(Number(suffix))}` };
  }
  const isMonthKey = /^\d{4}-(0[1-9]|1[0-2])$/.test(suffix);
  if (name.startsWith(JOURNAL_FAMILY.prefix) && isMonthKey) {
    return { icon: 'book-outline', label: `Journal, ${formatMonthKey(suffix)}` };
  }
  if (name.startsWith(CARD_NOTE_FAMILY.prefix) && isMonthKey) {
    return { icon: 'albums-outline', label: `Gedanken zu den Karten, ${formatMonthKey(suffix)}` };
  }
  return { icon: 'document-outline', label: 'Weitere Daten' };
}
