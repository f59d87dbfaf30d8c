import { type ReactElement, useState } from 'react';
import { FIRE_SAFETY_RULES } from '../../content/fireSafety';
import { AppText, Button, CheckRow, NumberedList, Sheet } from '../common';

interface FireSafetySheetProps {
  onConfirm: () => void;
  onDismiss: () => void;
}

export function FireSafetySheet({ onConfirm, onDismiss }: FireSafetySheetProps): ReactElement {
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  return (
    <Sheet title="Sicher mit Feuer" onDismiss={onDismiss}>
      <AppText color="textSecondary">
        Hier brennt der Zettel nur auf dem Bildschirm. Wenn du dazu einen echten verbrennen
        möchtest:
      </AppText>
      <NumberedList items={FIRE_SAFETY_RULES} />
      <CheckRow
        label="Ich habe die Hinweise gelesen"
        isChecked={isAcknowledged}
        onChange={setIsAcknowledged}
      />
      <Button
        label="Verbrennen"
        icon="flame-outline"
        disabled={!isAcknowledged}
        onPress={onConfirm}
      />
    </Sheet>
  );
}
