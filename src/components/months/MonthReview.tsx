import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getChapter } from '../../content/chapters';
import { listAnsweredQuestions } from '../../domain/answers';
import { type CycleMonth, getMonthNote } from '../../domain/cycleMonths';
import { formatMonthKey, formatNight, getMonthName } from '../../domain/format';
import { isBlank } from '../../domain/text';
import { useMonthEntries } from '../../hooks/useCycleEntries';
import { spacing } from '../../theme';
import type { Cycle } from '../../types/cycle';
import { AppText, Button, CardCaption, Icon, ListGroup } from '../common';
import { AnswerList } from '../review/AnswerList';
import { BannerCard } from '../review/BannerCard';
import { EntryList } from '../review/EntryList';
import { ThumbnailRow } from '../review/ThumbnailRow';

interface MonthReviewProps {
  cycle: Cycle;
  cycleMonth: CycleMonth;
}

/** One month page of the year review, for reading. */
export function MonthReview({ cycle, cycleMonth }: MonthReviewProps): ReactElement {
  const { night, month, monthKey } = cycleMonth;
  const navigation = useNavigation();
  const entries = useMonthEntries(monthKey);
  const answers = listAnsweredQuestions(cycle, night);
  const note = getMonthNote(cycle, month);
  const { name, oldName } = getMonthName(month);
  const handleOpenMonth = (): void => navigation.navigate('Month', { month, year: cycle.year });

  if (answers.length === 0 && isBlank(note) && entries?.length === 0) {
    return (
      <ListGroup>
        <ThumbnailRow
          night={night}
          caption={formatMonthKey(monthKey)}
          title={oldName}
          detail="Noch keine Einträge"
          accessory={<Icon name="chevron-forward" size={18} color="textSecondary" />}
          onPress={handleOpenMonth}
        />
      </ListGroup>
    );
  }
  return (
    <>
      <BannerCard night={night} overline={formatMonthKey(monthKey)} title={oldName}>
        <CardCaption
          icon="moon-outline"
          label={`${formatNight(night)} · ${getChapter(night).theme}`}
        />
        <AnswerList answers={answers} />
        {!isBlank(note) && (
          <>
            <CardCaption icon="create-outline" label={`Deine Notiz zum ${name}`} />
            <AppText variant="story" selectable>
              {note.trim()}
            </AppText>
          </>
        )}
        <Button
          label={`Zum ${name}`}
          variant="plain"
          onPress={handleOpenMonth}
          style={styles.action}
        />
      </BannerCard>
      {entries && <EntryList entries={entries} initialCount={2} />}
    </>
  );
}

const styles = StyleSheet.create({
  action: { marginVertical: -spacing.sm },
});
