import { type ReactElement, useState } from 'react';
import { MAX_LABEL_LENGTH } from '../../constants/limits';
import { countCharacters, isBlank } from '../../domain/text';
import { Button, ConfirmDialog, TextField } from '../common';

export function AddChecklistItem({ onAdd }: { onAdd: (label: string) => void }): ReactElement {
  const [label, setLabel] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  const handleClose = (): void => {
    setLabel(null);
    setError(undefined);
  };

  const handleAdd = (): void => {
    if (label === null || isBlank(label)) {
      setError('Schreib auf, was du bereitlegen möchtest.');
    } else if (countCharacters(label) <= MAX_LABEL_LENGTH) {
      onAdd(label.trim());
      handleClose();
    }
  };

  return (
    <>
      <Button label="Eigenes hinzufügen" icon="add" variant="plain" onPress={() => setLabel('')} />
      {label !== null && (
        <ConfirmDialog
          title="Was fehlt dir noch?"
          message="Es kommt ans Ende deiner Liste."
          confirmLabel="Hinzufügen"
          onConfirm={handleAdd}
          onCancel={handleClose}
          onDismiss={isBlank(label) ? handleClose : handleAdd}
        >
          <TextField
            label="Was du bereitlegen möchtest"
            hideLabel
            placeholder="Etwa eine Wolldecke"
            value={label}
            onChangeText={setLabel}
            maxCharacters={MAX_LABEL_LENGTH}
            error={isBlank(label) ? error : undefined}
            multiline={false}
            autoFocus
            returnKeyType="done"
            onSubmitEditing={handleAdd}
          />
        </ConfirmDialog>
      )}
    </>
  );
}
