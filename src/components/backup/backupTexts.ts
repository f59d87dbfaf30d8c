import { toDateString } from '../../domain/calendar';
import { formatFullDate } from '../../domain/format';
import { formatCount } from '../../domain/text';
import { countMissingPhotos, type Manifest } from '../../export/backup/format';
import { BACKUP_LIMITS } from '../../export/backup/limits';
import type { RestoreFailure } from '../../hooks/useRestore';

const LIMITS_TEXT = [
  `${BACKUP_LIMITS.archiveSize / 1e9} GB`,
  formatCount(BACKUP_LIMITS.fileCount, 'Datei', 'Dateien'),
  `${BACKUP_LIMITS.entrySize / 1e6} MB je Datei und ${BACKUP_LIMITS.jsonSize / 1e6} MB Text`,
].join(', ');

export const RESTORE_FAILURE_TEXTS: Record<RestoreFailure, string> = {
  empty: 'Die Datei ist leer. Wähle eine andere Kopie der Sicherung.',
  truncated: 'Die Datei ist unvollständig, ihr Ende fehlt. Wähle eine andere Kopie der Sicherung.',
  foreign:
    'Das ist keine Sicherung von Zwölfnacht. Auch Text- und PDF-Exporte lassen sich nicht einspielen. Wähle die ZIP-Datei deiner Sicherung.',
  damaged: 'Die Sicherung ist beschädigt. Wähle eine andere Kopie.',
  unsupported:
    'Die Datei hat ein Passwort oder ist ungewöhnlich gepackt. Entpacke sie und packe sie als einfache ZIP-Datei neu.',
  newerVersion:
    'Die Sicherung stammt aus einer neueren Version von Zwölfnacht. Aktualisiere zuerst die App.',
  tooLarge: `Die Datei ist zu groß. Eine Sicherung umfasst höchstens ${LIMITS_TEXT}.`,
  cancelled: 'Das Einspielen ist abgebrochen.',
  readFailed:
    'Die Datei ließ sich nicht öffnen. Prüfe den freien Speicher und wähle sie noch einmal.',
  writeFailed:
    'Das Einspielen hat nicht geklappt. Prüfe den freien Speicher und versuch es noch einmal.',
};

/** "6. Januar 2027" */
export function formatBackupDate(instant: string): string {
  return formatFullDate(toDateString(new Date(instant)));
}

export function formatLastBackup(lastBackupAt: string | null): string {
  return lastBackupAt ? `Zuletzt am ${formatBackupDate(lastBackupAt)}` : 'Noch keine Sicherung';
}

/** Says what a backup lacks. Returns null for a complete one. */
export function formatIncompleteness(manifest: Manifest): string | null {
  const photoCount = countMissingPhotos(manifest);
  const valueCount = manifest.unreadableValueCount;
  const parts = [
    photoCount > 0 && formatCount(photoCount, 'Foto', 'Fotos'),
    valueCount > 0 && formatCount(valueCount, 'Teil deiner Daten', 'Teile deiner Daten'),
  ].filter(Boolean);
  if (parts.length === 0) return null;
  const verb = photoCount + valueCount === 1 ? 'war' : 'waren';
  return `Diese Sicherung ist unvollständig: ${parts.join(' und ')} ${verb} beim Erstellen nicht lesbar. Alles andere ist enthalten.`;
}
