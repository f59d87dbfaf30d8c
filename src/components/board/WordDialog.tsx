import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_LABEL_LENGTH } from '../../constants/limits';
import type { WordContent } from '../../domain/board';
import { countCharacters, isBlank } from '../../domain/text';
import { spacing } from '../../theme';
import { Button, Dialog, TextField } from '../common';
import { WordStylePicker } from './WordStylePicker';

interface WordDialogProps {
  /** The word to change. Without it the dialog adds one. */
  word?: WordContent;
  onSubmit: (word: WordContent) => void;
  onCancel: () => void;
}

export function WordDialog({ word, onSubmit, onCancel }: WordDialogProps): ReactElement {
  const [text, setText] = useState(word?.text ?? '');
  const [style, setStyle] = useState(word?.style ?? 'paper');
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const handleSubmit = (): void => {
    setWasSubmitted(true);
    if (isBlank(text) || countCharacters(text) > MAX_LABEL_LENGTH) return;
    onSubmit({ kind: 'word', text: text.trim(), style });
  };

  return (
    <Dialog
      title={word ? 'Wort ändern' : 'Neues Wort'}
      // Android's back button keeps typed text; only "Abbrechen" discards it.
      onDismiss={isBlank(text) ? onCancel : handleSubmit}
    >
      <TextField
        label="Dein Wort"
        hideLabel
        placeholder="Ein Wort oder kurzer Satz"
        autoFocus
        multiline={false}
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        maxCharacters={MAX_LABEL_LENGTH}
        error={wasSubmitted && isBlank(text) ? 'Schreib zuerst ein Wort hinein.' : undefined}
      />
      <WordStylePicker value={style} onChange={setStyle} />
      <View style={styles.buttons}>
        <Button label="Abbrechen" variant="plain" onPress={onCancel} style={styles.button} />
        <Button
          label={word ? 'Speichern' : 'Anheften'}
          onPress={handleSubmit}
          style={styles.button}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.xs },
  button: { flexGrow: 1 },
});
