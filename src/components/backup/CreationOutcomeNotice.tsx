import type { ReactElement } from 'react';
import type { CreationOutcome } from '../../hooks/useBackupCreation';
import { Notice } from '../common';
import { formatIncompleteness } from './backupTexts';

const FAILURE_TEXTS = {
  writeFailed:
    'Die Sicherung ließ sich nicht schreiben. Deine Daten sind unverändert. Prüfe den freien Speicher und versuch es noch einmal.',
  shareFailed:
    'Die Sicherung ließ sich nicht weitergeben. Deine Daten sind unverändert. Versuch es noch einmal.',
  yearTooLarge:
    'Dieses Jahr ist zu groß für eine Sicherung. Deine Texte kannst du im Archiv als Text exportieren.',
};

export function CreationOutcomeNotice({ outcome }: { outcome: CreationOutcome }): ReactElement {
  if (outcome.status === 'cancelled') {
    return (
      <Notice icon="close-circle-outline" text="Abgebrochen. Es ist keine Datei entstanden." />
    );
  }
  if (outcome.status !== 'shared') {
    return <Notice icon="alert-circle-outline" tone="error" text={FAILURE_TEXTS[outcome.status]} />;
  }
  const incompleteness = formatIncompleteness(outcome.manifest);
  if (incompleteness) {
    return <Notice icon="alert-circle-outline" tone="error" text={incompleteness} />;
  }
  const { year } = outcome.manifest;
  const subject = year === null ? 'Die Sicherung' : `Die Datei für ${year}`;
  return (
    <Notice
      icon="checkmark-circle-outline"
      text={`${subject} ist erstellt. Sieh kurz nach, ob sie am gewählten Ort angekommen ist.`}
    />
  );
}
