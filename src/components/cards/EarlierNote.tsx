import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../constants/limits';
import { formatFullDate } from '../../domain/format';
import { isBlank } from '../../domain/text';
import { useAutosave } from '../../hooks/useAutosave';
import { useCardNoteActions } from '../../hooks/useCardNotes';
import { spacing } from '../../theme';
import type { CardNote } from '../../types/cardNote';
import { AppText, Card, ConfirmDialog, IconButton, TextField } from '../common';

export function EarlierNote({ note }: { note: CardNote }): ReactElement {
  const { saveNote, removeNote } = useCardNoteActions();
  const autosave = useAutosave();
  const [draft, setDraft] = useState<string | null>(null);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const dateText = formatFullDate(note.date);

  const handleChangeText = (text: string): void => {
    setDraft(text);
    // Emptying the field removes nothing by itself: removal needs the confirmation.
    autosave.schedule(() => {
      if (!isBlank(text)) saveNote(note, text);
    });
  };

  const finishEditing = (): void => {
    autosave.flush();
    setDraft(null);
    setIsConfirmingRemoval(draft !== null && isBlank(draft));
  };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="label" color="primary" style={styles.date}>
          {dateText}
        </AppText>
        {draft === null ? (
          <>
            <IconButton
              icon="create-outline"
              color="textSecondary"
              label={`Gedanken vom ${dateText} bearbeiten`}
              onPress={() => setDraft(note.text)}
            />
            <IconButton
              icon="trash-outline"
              color="textSecondary"
              label={`Gedanken vom ${dateText} löschen`}
              onPress={() => setIsConfirmingRemoval(true)}
            />
          </>
        ) : (
          <IconButton icon="checkmark" color="primary" label="Fertig" onPress={finishEditing} />
        )}
      </View>
      {draft === null ? (
        <AppText>{note.text}</AppText>
      ) : (
        <TextField
          label={`Gedanken vom ${dateText}`}
          hideLabel
          autoFocus
          value={draft}
          onChangeText={handleChangeText}
          onBlur={autosave.flush}
          maxCharacters={MAX_TEXT_LENGTH}
          minLines={2}
        />
      )}
      {isConfirmingRemoval && (
        <ConfirmDialog
          title="Gedanken löschen?"
          message={`Was du am ${dateText} zu dieser Karte geschrieben hast, lässt sich danach nicht zurückholen.`}
          confirmLabel="Löschen"
          destructive
          onConfirm={() => removeNote(note.id)}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  date: { flex: 1 },
});
