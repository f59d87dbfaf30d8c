import { type ReactElement, useState } from 'react';
import { useAutosave } from '../../hooks/useAutosave';
import { TextField, type TextFieldProps } from './TextField';

interface AutosaveFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  /** The stored text. The field follows it whenever no typed text is waiting to be saved. */
  savedText: string;
  onSave: (text: string) => void | Promise<void>;
}

/** Holds the typed text itself, so that a keystroke renders nothing but this field. */
export function AutosaveField({
  savedText,
  onSave,
  onBlur,
  ...fieldProps
}: AutosaveFieldProps): ReactElement {
  const [draft, setDraft] = useState<string | null>(null);
  const autosave = useAutosave();
  if (draft === savedText) setDraft(null);

  return (
    <TextField
      {...fieldProps}
      value={draft ?? savedText}
      onChangeText={(text) => {
        setDraft(text);
        autosave.schedule(() => void onSave(text));
      }}
      onBlur={(event) => {
        autosave.flush();
        onBlur?.(event);
      }}
    />
  );
}
