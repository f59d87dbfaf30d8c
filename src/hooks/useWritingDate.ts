import { useState } from 'react';
import { toDateString } from '../domain/calendar';
import { useAppStateChange } from './useAppStateChange';
import { useNow } from './useNow';

interface WritingDate {
  date: string;
  setIsWriting(isWriting: boolean): void;
}

/** Today's date, which does not advance at midnight while the user is writing. */
export function useWritingDate(): WritingDate {
  const today = toDateString(useNow());
  const [frozenDate, setFrozenDate] = useState<string | null>(null);
  // A field keeps its focus in the background, possibly for days.
  useAppStateChange((status) => {
    if (status === 'background') setFrozenDate(null);
  });
  return {
    date: frozenDate ?? today,
    setIsWriting: (isWriting) => setFrozenDate(isWriting ? today : null),
  };
}
