import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getChapter } from '../../content/chapters';
import { getNightAccess } from '../../domain/access';
import { listAnsweredQuestions } from '../../domain/answers';
import { formatNight, formatShortDay } from '../../domain/format';
import { getNightFacts } from '../../domain/nightFacts';
import { useAccessContext } from '../../hooks/useAccessContext';
import { spacing } from '../../theme';
import type { Cycle } from '../../types/cycle';
import type { JournalEntry } from '../../types/journal';
import { Button, Icon, ListGroup, Moon } from '../common';
import { AnswerList } from './AnswerList';
import { BannerCard } from './BannerCard';
import { EntryList } from './EntryList';
import { ThumbnailRow } from './ThumbnailRow';

interface NightReviewProps {
  cycle: Cycle;
  night: number;
  /** The journal entries of this night. */
  entries: readonly JournalEntry[];
  onOpenSheet: () => void;
}

/** One night of the twelve-night review: its theme and everything that the user wrote in it. */
export function NightReview({
  cycle,
  night,
  entries,
  onOpenSheet,
}: NightReviewProps): ReactElement {
  const navigation = useNavigation();
  const { isOpen, needsPurchase } = getNightAccess(cycle, night, useAccessContext());
  const { date, moonPhase } = getNightFacts(cycle, night);
  const { theme } = getChapter(night);
  const answers = listAnsweredQuestions(cycle, night);
  const caption = `${formatNight(night)} · ${formatShortDay(date)}`;
  const handleOpenNight = (): void => navigation.navigate('Night', { night, year: cycle.year });

  if (answers.length === 0 && entries.length === 0) {
    return (
      <ListGroup>
        <ThumbnailRow
          night={night}
          caption={caption}
          title={theme}
          detail="Noch keine Einträge"
          accessory={
            <Icon
              name={isOpen ? 'chevron-forward' : 'time-outline'}
              size={18}
              color="textSecondary"
            />
          }
          onPress={handleOpenNight}
        />
      </ListGroup>
    );
  }
  return (
    <>
      <BannerCard
        night={night}
        overline={caption}
        title={theme}
        accessory={<Moon phase={moonPhase} size={24} />}
      >
        <AnswerList answers={answers} />
        <View style={styles.actions}>
          <Button
            label="Nachtblatt"
            variant="plain"
            icon={needsPurchase ? 'lock-closed-outline' : 'document-text-outline'}
            onPress={onOpenSheet}
          />
          <Button label="Zur Nacht" variant="plain" icon="moon-outline" onPress={handleOpenNight} />
        </View>
      </BannerCard>
      <EntryList entries={entries} initialCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    margin: -spacing.sm,
    marginHorizontal: -spacing.lg,
  },
});
