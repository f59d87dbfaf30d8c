import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { subDays } from 'date-fns/subDays';
import type { ReactElement } from 'react';
import { WISH_COUNT } from '../../constants/limits';
import { formatDay } from '../../domain/format';
import { getNightDate, getNightOpeningTime } from '../../domain/season';
import { countWrittenDrafts } from '../../domain/wishes';
import { useCycleActions } from '../../hooks/useCycles';
import { useNow } from '../../hooks/useNow';
import type { Cycle } from '../../types/cycle';
import type { Note } from '../../types/record';
import { AppText, Button, Card, CardCaption, Notice } from '../common';
import { WishSlips } from './WishSlips';

const WARNING_DAY_COUNT = 3;

function describeDrafts(writtenCount: number): string {
  if (writtenCount === 0) return 'Schreib deine Wünsche fürs neue Jahr auf.';
  return `${writtenCount} von ${WISH_COUNT} ${writtenCount === 1 ? 'ist' : 'sind'} geschrieben.`;
}

function getButtonLabel(writtenCount: number): string {
  if (writtenCount === 0) return 'Wünsche schreiben';
  return writtenCount < WISH_COUNT ? 'Weiterschreiben' : 'Lesen und versiegeln';
}

/** The progress of the drafts and their deadline, while sealing is open. */
export function DraftWishesCard({ cycle, drafts }: { cycle: Cycle; drafts: Note[] }): ReactElement {
  const navigation = useNavigation();
  const actions = useCycleActions(cycle.year);
  const now = useNow();
  const writtenCount = countWrittenDrafts(drafts);
  const deadline = getNightOpeningTime(cycle, 1);
  const isDeadlineNear = now >= subDays(deadline, WARNING_DAY_COUNT);
  const isDeadlineToday = isSameDay(now, deadline);
  const deadlineDay = isDeadlineToday ? 'heute' : `zum ${formatDay(getNightDate(cycle, 1))}`;
  const postponeAction = {
    label: 'Erst am 25. Dezember beginnen',
    onPress: () => actions.setStartDay(25),
  };
  return (
    <Card>
      <CardCaption icon="mail-outline" label="Dreizehn Wünsche" />
      <WishSlips wishes={cycle.wishes} />
      <AppText variant="label" color="textSecondary" centered>
        {describeDrafts(writtenCount)}
        {!isDeadlineNear && `\nVersiegle sie bis ${deadlineDay}, 18:00.`}
      </AppText>
      <Button label={getButtonLabel(writtenCount)} onPress={() => navigation.navigate('Wishes')} />
      {isDeadlineNear && (
        <Notice
          icon="hourglass-outline"
          tone="accent"
          text={`Die erste Nacht ist nah. Versiegeln kannst du noch bis ${deadlineDay}, 18:00.`}
          action={isDeadlineToday && cycle.startDay === 24 ? postponeAction : undefined}
        />
      )}
    </Card>
  );
}
