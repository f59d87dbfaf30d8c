import { useNavigation } from '@react-navigation/native';
import { subDays } from 'date-fns/subDays';
import type { ReactElement } from 'react';
import { WISH_COUNT } from '../../constants/limits';
import { formatDay } from '../../domain/format';
import { getNightDate, getNightOpeningTime } from '../../domain/season';
import { countWrittenDrafts } from '../../domain/wishes';
import { useNow } from '../../hooks/useNow';
import type { Cycle } from '../../types/cycle';
import type { Note } from '../../types/record';
import { AppText, Button, Card, CardCaption, Notice } from '../common';
import { WishSlips } from './WishSlips';

const WARNING_DAY_COUNT = 3;

function getButtonLabel(writtenCount: number): string {
  if (writtenCount === 0) return 'Wünsche schreiben';
  return writtenCount < WISH_COUNT ? 'Weiterschreiben' : 'Lesen und versiegeln';
}

/** The progress of the drafts and their deadline, while sealing is open. */
export function DraftWishesCard({ cycle, drafts }: { cycle: Cycle; drafts: Note[] }): ReactElement {
  const navigation = useNavigation();
  const isDeadlineNear = useNow() >= subDays(getNightOpeningTime(cycle, 1), WARNING_DAY_COUNT);
  const writtenCount = countWrittenDrafts(drafts);
  const deadline = `bis ${formatDay(getNightDate(cycle, 1))}, 18:00.`;
  return (
    <Card>
      <CardCaption icon="mail-outline" label="Dreizehn Wünsche" />
      <WishSlips wishes={cycle.wishes} />
      <AppText variant="label" color="textSecondary" centered>
        {writtenCount} von {WISH_COUNT} {writtenCount === 1 ? 'ist' : 'sind'} geschrieben.
        {!isDeadlineNear && `\nVersiegeln geht ${deadline}`}
      </AppText>
      {isDeadlineNear && (
        <Notice
          icon="hourglass-outline"
          tone="accent"
          text={`Die erste Nacht ist nah. Versiegeln geht nur noch ${deadline}`}
        />
      )}
      <Button label={getButtonLabel(writtenCount)} onPress={() => navigation.navigate('Wishes')} />
    </Card>
  );
}
