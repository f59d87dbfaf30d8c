import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getNightAccess } from '../../domain/access';
import { selectNightEntries } from '../../domain/entrySelection';
import { getSeasonDateRange } from '../../domain/season';
import { useAccessContext } from '../../hooks/useAccessContext';
import { useJournalEntries } from '../../hooks/useJournalEntries';
import { spacing } from '../../theme';
import type { Cycle } from '../../types/cycle';
import { AppText, Button, Card, CardCaption } from '../common';
import { EntryRow } from './EntryRow';

interface NightJournalCardProps {
  cycle: Cycle;
  night: number;
}

const TITLE = 'Dein Journal zu dieser Nacht';

/** The entries of `night`, and a way to add one once the night is open. */
export function NightJournalCard({ cycle, night }: NightJournalCardProps): ReactElement | null {
  const navigation = useNavigation();
  const { canAct } = getNightAccess(cycle, night, useAccessContext());
  const { firstDate, lastDate } = getSeasonDateRange(cycle.year);
  const seasonEntries = useJournalEntries(firstDate, lastDate);
  if (seasonEntries === null) return null;

  const entries = selectNightEntries(seasonEntries, cycle, night);
  const addButton = canAct && (
    <Button
      label="Neuer Eintrag"
      icon="add"
      variant="secondary"
      onPress={() => navigation.navigate('NewEntry', { night })}
    />
  );
  if (entries.length > 0) {
    return (
      <View style={styles.section}>
        <AppText variant="heading" role="heading">
          {TITLE}
        </AppText>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
        {addButton}
      </View>
    );
  }
  if (!canAct) return null;
  return (
    <Card>
      <CardCaption icon="book-outline" label={TITLE} />
      <AppText color="textSecondary" centered>
        Hier ist Platz für Träume, Gedanken und Begegnungen.
      </AppText>
      {addButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
});
