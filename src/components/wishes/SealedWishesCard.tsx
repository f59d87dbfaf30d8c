import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { toDateString } from '../../domain/calendar';
import { formatDay, formatInflectedOrdinal } from '../../domain/format';
import { getComingNight, getCurrentNight, getNightDate } from '../../domain/season';
import { getNextReleasableNight } from '../../domain/wishes';
import { useAccessContext } from '../../hooks/useAccessContext';
import type { Cycle } from '../../types/cycle';
import { AppText, Button, Card, CardCaption } from '../common';
import { describeReleases } from './describeReleases';
import { WishSlips } from './WishSlips';

function describeNextRelease(cycle: Cycle, now: Date): string {
  const night = getComingNight(cycle, now);
  if (night === null) return 'Den dreizehnten öffnest du am 7. Januar.';
  const ordinal = night === 1 ? 'ersten' : 'nächsten';
  const date = getNightDate(cycle, night);
  const evening = date === toDateString(now) ? 'heute Abend' : `am ${formatDay(date)}`;
  return `Den ${ordinal} lässt du ${evening} los.`;
}

/** The release count and the next wish step. */
export function SealedWishesCard({ cycle }: { cycle: Cycle }): ReactElement {
  const navigation = useNavigation();
  const context = useAccessContext();
  const night = getNextReleasableNight(cycle, context);
  return (
    <Card>
      <CardCaption icon="mail-outline" label="Deine Wünsche" />
      <WishSlips wishes={cycle.wishes} />
      <AppText variant="label" color="textSecondary" centered>
        {describeReleases(cycle.wishes)}
        {night === null && `\n${describeNextRelease(cycle, context.now)}`}
      </AppText>
      {night !== null && (
        <Button
          label={
            night === getCurrentNight(cycle, context.now)
              ? 'Wunsch loslassen'
              : `Wunsch der ${formatInflectedOrdinal(night)} Nacht loslassen`
          }
          variant="secondary"
          onPress={() => navigation.navigate('Release', { night })}
        />
      )}
    </Card>
  );
}
