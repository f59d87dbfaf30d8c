import type { ReactElement } from 'react';
import { useTextExport } from '../../hooks/useTextExport';
import { ExportRow } from './ExportRow';

/** A row for a `ListGroup`. */
export function ExportAllRow(): ReactElement {
  const { progressText, exportEverything } = useTextExport();
  return (
    <ExportRow
      icon="documents-outline"
      label="Alles als Text exportieren"
      detail="Alle Jahre, Journal, Karten und Visionboard"
      progressText={progressText}
      onPress={exportEverything}
    />
  );
}
