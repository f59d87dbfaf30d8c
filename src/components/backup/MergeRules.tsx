import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '../common';

/** What a restore does with the data on the phone. */
export function MergeRules(): ReactElement {
  return (
    <ListGroup>
      <ListRow
        icon="add-outline"
        label="Ergänzt, was fehlt"
        detail="Deine Einträge hier bleiben."
      />
      <ListRow
        icon="copy-outline"
        label="Der neuere Text gilt"
        detail="Der ältere kommt ins Journal."
      />
      <ListRow
        icon="mail-outline"
        label="Versiegelt bleibt versiegelt"
        detail="Versiegelte Wünsche ersetzen Entwürfe. Losgelassene bleiben losgelassen."
      />
    </ListGroup>
  );
}
