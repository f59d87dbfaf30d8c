import type { ReactElement, ReactNode } from 'react';
import { AppText, Button, Dialog } from '../common';

interface ChoiceDialogProps {
  title: string;
  message: string;
  onClose: () => void;
  children: ReactNode;
}

/** For a choice that applies at once and can be changed back. */
export function ChoiceDialog({
  title,
  message,
  onClose,
  children,
}: ChoiceDialogProps): ReactElement {
  return (
    <Dialog title={title} onDismiss={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <Button label="Fertig" onPress={onClose} />
    </Dialog>
  );
}
