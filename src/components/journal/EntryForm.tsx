import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { MAX_TEXT_LENGTH } from '../../constants/limits';
import { useStores } from '../../contexts/AppContext';
import { findSeasonYear, setEntryDate } from '../../domain/entryEdits';
import { formatCount } from '../../domain/text';
import { useCurrentCycle } from '../../hooks/useCycles';
import { useEntryEditor } from '../../hooks/useEntryEditor';
import { spacing } from '../../theme';
import type { EntryType, JournalEntry } from '../../types/journal';
import { AutosaveField, Button, ConfirmDialog, IconButton, Screen } from '../common';
import { EntryDateField } from './EntryDateField';
import { EntryNightField } from './EntryNightField';
import { EntryPhotos } from './EntryPhotos';
import { EntryTypePicker } from './EntryTypePicker';
import { SaveStatus } from './SaveStatus';

interface EntryFormProps {
  /** Read once, so the form needs the entry's id as its key. */
  initialEntry: JournalEntry;
  /** A new entry opens with the keyboard, an existing one for reading. */
  isNew: boolean;
}

const PROMPTS_BY_TYPE: Record<EntryType, string> = {
  thought: 'Was geht dir durch den Kopf?',
  dream: 'Woran erinnerst du dich?',
  encounter: 'Wer ist dir begegnet?',
  observation: 'Was ist dir aufgefallen?',
};

function formatDeleteMessage({ photos }: JournalEntry): string {
  const photoNote = photos.length > 0 ? ` mit ${formatCount(photos.length, 'Foto', 'Fotos')}` : '';
  return `Der Eintrag wird${photoNote} gelöscht. Das lässt sich nicht rückgängig machen.`;
}

/** The editor of one entry. Every change is saved without a save button. */
export function EntryForm({ initialEntry, isNew }: EntryFormProps): ReactElement {
  const navigation = useNavigation();
  const { pendingEdits } = useStores();
  const cycle = useCurrentCycle();
  const { entry, isStored, editor } = useEntryEditor(initialEntry);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const seasonYear = findSeasonYear(entry.date);

  const patchEntry = (patch: Partial<JournalEntry>): Promise<void> =>
    editor.updateEntry((current) => ({ ...current, ...patch }));

  function handleAskDelete(): void {
    Keyboard.dismiss();
    setIsConfirmingDelete(true);
  }

  function handleDelete(): void {
    // Typed text that was saved after the deletion would bring the entry back.
    pendingEdits.flushAll();
    void editor.deleteEntry();
    setIsConfirmingDelete(false);
    navigation.goBack();
    Toast.show({ type: 'success', text1: 'Der Eintrag ist gelöscht.' });
  }

  return (
    <Screen
      title={isNew ? 'Neuer Eintrag' : 'Eintrag'}
      right={
        isStored && (
          <IconButton icon="trash-outline" label="Eintrag löschen" onPress={handleAskDelete} />
        )
      }
      footer={
        <View style={styles.footer}>
          <SaveStatus isStored={isStored} text={entry.text} />
          <Button label="Fertig" onPress={() => navigation.goBack()} style={styles.done} />
        </View>
      }
    >
      <View style={styles.dateRow}>
        <EntryDateField
          date={entry.date}
          isCompact={seasonYear !== null}
          onChange={(date) =>
            void editor.updateEntry((current) => setEntryDate(current, date, cycle))
          }
        />
        {seasonYear !== null && (
          <EntryNightField
            night={entry.night}
            schedule={seasonYear === cycle.year ? cycle : null}
            onChange={(night) => void patchEntry({ night })}
          />
        )}
      </View>
      <EntryTypePicker value={entry.type} onChange={(type) => void patchEntry({ type })} />
      <AutosaveField
        label="Dein Eintrag"
        placeholder={PROMPTS_BY_TYPE[entry.type]}
        savedText={entry.text}
        onSave={(text) => patchEntry({ text })}
        maxCharacters={MAX_TEXT_LENGTH}
        minLines={7}
        autoFocus={isNew}
      />
      <EntryPhotos entry={entry} editor={editor} />
      {isConfirmingDelete && (
        <ConfirmDialog
          title="Eintrag löschen?"
          message={formatDeleteMessage(entry)}
          confirmLabel="Löschen"
          destructive
          onConfirm={handleDelete}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  done: { paddingHorizontal: spacing.xl },
});
