import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup, type ChoiceOption, IconButton, Screen } from '../components/common';
import { JournalCalendarView } from '../components/journal/JournalCalendarView';
import { JournalFeedView } from '../components/journal/JournalFeedView';
import { ENTRY_TYPE_LABELS } from '../content/labels';
import { useBackButton } from '../hooks/useBackButton';
import { spacing } from '../theme';
import { ENTRY_TYPES, type EntryType } from '../types/journal';

const FILTER_OPTIONS: ChoiceOption<EntryType | null>[] = [
  { value: null, label: 'Alle' },
  ...ENTRY_TYPES.map((type) => ({ value: type, label: ENTRY_TYPE_LABELS[type] })),
];

export function JournalScreen(): ReactElement {
  const navigation = useNavigation();
  const [type, setType] = useState<EntryType | null>(null);
  const [isCalendarShown, setIsCalendarShown] = useState(false);
  useBackButton(isCalendarShown, () => setIsCalendarShown(false));

  return (
    <Screen
      title="Journal"
      scrollable={false}
      left={
        <IconButton
          icon={isCalendarShown ? 'list-outline' : 'calendar-outline'}
          label={isCalendarShown ? 'Liste anzeigen' : 'Kalender anzeigen'}
          onPress={() => setIsCalendarShown(!isCalendarShown)}
        />
      }
      right={
        <IconButton
          icon="search-outline"
          label="Suchen"
          onPress={() => navigation.navigate('Search')}
        />
      }
    >
      <View style={styles.filter}>
        <ChipGroup
          label="Nach Art filtern"
          options={FILTER_OPTIONS}
          value={type}
          onChange={setType}
          scrollable
        />
      </View>
      {isCalendarShown ? (
        <JournalCalendarView type={type} />
      ) : (
        <JournalFeedView key={type} type={type} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { marginTop: -spacing.xs, paddingBottom: spacing.xs },
});
