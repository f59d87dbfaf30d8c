import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../constants/limits';
import { useServices } from '../../contexts/AppContext';
import { isBlank } from '../../domain/text';
import {
  useCardNoteActions,
  useCardNotes,
  useIsCardNoteMonthLoaded,
} from '../../hooks/useCardNotes';
import { spacing } from '../../theme';
import { AppText, AutosaveField, LoadingState } from '../common';
import { EarlierNote } from './EarlierNote';

interface CardThoughtsProps {
  cardId: number;
  date: string;
  onWritingChange: (isWriting: boolean) => void;
}

/** The field for the note of `date`, above the card's other notes. Key it by `cardId` and `date`. */
export function CardThoughts({ cardId, date, onWritingChange }: CardThoughtsProps): ReactElement {
  const { random } = useServices();
  const [newNoteId] = useState(random.createId);
  const { saveNote, removeNote } = useCardNoteActions();
  const isMonthLoaded = useIsCardNoteMonthLoaded(date);
  const notes = useCardNotes().notes.filter((note) => note.cardId === cardId);
  const currentNote = notes.find((note) => note.date === date);
  const earlierNotes = notes.filter((note) => note !== currentNote);

  const handleSave = (text: string): void => {
    const id = currentNote?.id ?? newNoteId;
    if (isBlank(text)) removeNote(id);
    else saveNote({ id, cardId, date }, text);
  };

  if (!isMonthLoaded) return <LoadingState />;
  return (
    <View style={styles.thoughts}>
      <AutosaveField
        label="Deine Gedanken"
        placeholder="Schreib auf, was dir dazu einfällt&nbsp;…"
        savedText={currentNote?.text ?? ''}
        onSave={handleSave}
        onFocus={() => onWritingChange(true)}
        onBlur={() => onWritingChange(false)}
        maxCharacters={MAX_TEXT_LENGTH}
        minLines={3}
      />
      {earlierNotes.length > 0 && (
        <AppText variant="heading" role="heading" style={styles.heading}>
          Frühere Gedanken
        </AppText>
      )}
      {earlierNotes.map((note) => (
        <EarlierNote key={note.id} note={note} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  thoughts: { gap: spacing.md, marginTop: spacing.sm },
  heading: { marginTop: spacing.md },
});
