import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { CycleMonth } from '../../domain/cycleMonths';
import { getMonthName } from '../../domain/format';
import { useCurrentMonthKey } from '../../hooks/useCurrentMonthKey';
import { useMonthEntries } from '../../hooks/useCycleEntries';
import { AppText, Button, LoadingState } from '../common';
import { EntryList } from '../review/EntryList';
import { SectionTitle } from '../review/SectionTitle';

/** The journal entries of one calendar month. */
export function MonthJournal({ month, monthKey }: Omit<CycleMonth, 'night'>): ReactElement {
  const navigation = useNavigation();
  const currentMonthKey = useCurrentMonthKey();
  const entries = useMonthEntries(monthKey);
  const { name } = getMonthName(month);
  return (
    <>
      <SectionTitle title={`Journal im ${name}`} />
      {entries ? <EntryList entries={entries} initialCount={10} /> : <LoadingState />}
      {entries?.length === 0 && (
        <AppText variant="label" color="textSecondary">
          {monthKey < currentMonthKey
            ? 'Aus diesem Monat gibt es keine Einträge.'
            : `Was du im ${name} ins Journal schreibst, erscheint hier.`}
        </AppText>
      )}
      {monthKey === currentMonthKey && (
        <Button
          label="Neuer Eintrag"
          variant="secondary"
          icon="add"
          onPress={() => navigation.navigate('NewEntry')}
        />
      )}
    </>
  );
}
