import type { ReactElement } from 'react';
import { MAX_TEXT_LENGTH } from '../../constants/limits';
import { canWriteMonthNote } from '../../domain/access';
import { getMonthNote } from '../../domain/cycleMonths';
import { getMonthName } from '../../domain/format';
import { isBlank } from '../../domain/text';
import { useAccessContext } from '../../hooks/useAccessContext';
import { useCycleActions } from '../../hooks/useCycles';
import type { Cycle } from '../../types/cycle';
import { AppText, AutosaveField, Card, CardCaption } from '../common';

interface MonthNoteProps {
  cycle: Cycle;
  month: number;
}

/** A field while the note can be written, and afterwards its text, if there is any. */
export function MonthNote({ cycle, month }: MonthNoteProps): ReactElement | null {
  const { setMonthNote } = useCycleActions(cycle.year);
  const canWrite = canWriteMonthNote(cycle, month, useAccessContext());
  const note = getMonthNote(cycle, month);
  const label = `Deine Notiz zum ${getMonthName(month).name}`;

  if (!canWrite && isBlank(note)) return null;
  return (
    <Card>
      <CardCaption icon="create-outline" label={label} />
      {canWrite ? (
        <AutosaveField
          label={label}
          hideLabel
          placeholder="Was ist aus den Worten dieser Nacht geworden?"
          minLines={4}
          maxCharacters={MAX_TEXT_LENGTH}
          savedText={note}
          onSave={(text) => void setMonthNote(month, text)}
        />
      ) : (
        <AppText variant="story" selectable>
          {note.trim()}
        </AppText>
      )}
    </Card>
  );
}
