import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getChapter } from '../../content/chapters';
import { listAnsweredQuestions } from '../../domain/answers';
import { formatDay, formatNight } from '../../domain/format';
import { getNightDate, isNightOpen } from '../../domain/season';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import type { Cycle } from '../../types/cycle';
import { AppText, Button, Card, CardCaption, Notice } from '../common';
import { AnswerList } from '../review/AnswerList';
import { NightSentence } from '../review/NightSentence';

interface MonthNightCardProps {
  cycle: Cycle;
  night: number;
}

/** The night that stands for a month, with the user's answers. */
export function MonthNightCard({ cycle, night }: MonthNightCardProps): ReactElement {
  const navigation = useNavigation();
  const isOpen = isNightOpen(cycle, night, useNow());
  const answers = listAnsweredQuestions(cycle, night);
  return (
    <Card>
      <CardCaption
        icon="moon-outline"
        label={`${formatNight(night)} · ${getChapter(night).theme}`}
      />
      <NightSentence night={night} />
      <AnswerList answers={answers} />
      {isOpen && answers.length === 0 && (
        <AppText variant="label" color="textSecondary" centered>
          {cycle.archivedAt === null
            ? 'Zu dieser Nacht gibt es noch keine Antworten.'
            : 'Zu dieser Nacht gibt es keine Antworten.'}
        </AppText>
      )}
      {!isOpen && (
        <Notice
          icon="time-outline"
          text={`Diese Nacht öffnet sich am ${formatDay(getNightDate(cycle, night))} um 18:00. Deine Antworten stehen dann hier.`}
        />
      )}
      <Button
        label="Zur Nacht"
        variant="plain"
        onPress={() => navigation.navigate('Night', { night, year: cycle.year })}
        style={styles.action}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { marginVertical: -spacing.sm },
});
