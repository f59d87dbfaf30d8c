import type { ReactElement } from 'react';
import { SCENES } from '../../content/images';
import { toDateString } from '../../domain/calendar';
import { getSeasonEnd } from '../../domain/season';
import { useNow } from '../../hooks/useNow';
import type { Cycle } from '../../types/cycle';
import { Card, CardCaption, HeroTitle, ListGroup } from '../common';
import { CurrentMonthCard } from '../review/CurrentMonthCard';
import { WishesCard } from '../wishes/WishesCard';
import { Countdown } from './Countdown';
import { HomeLayout } from './HomeLayout';
import { HomeNotices } from './HomeNotices';
import { MoonCard } from './MoonCard';
import { ReviewRow } from './ReviewRow';

/** Between the end of the twelfth night and 7 January. */
export function SeasonEndHome({ cycle }: { cycle: Cycle }): ReactElement {
  const today = toDateString(useNow());
  const isSealed = cycle.wishes.status === 'sealed';
  return (
    <HomeLayout
      image={SCENES.thirteenth}
      hero={<HeroTitle overline="Nach der zwölften Nacht" title="Ausklang" />}
    >
      <Card>
        <CardCaption
          icon="hourglass-outline"
          label={isSealed ? 'Bis zum dreizehnten Wunsch' : 'Bis zum 7. Januar'}
        />
        <Countdown target={getSeasonEnd(cycle.year)} />
      </Card>
      <WishesCard cycle={cycle} />
      <HomeNotices />
      <ListGroup>
        <ReviewRow />
      </ListGroup>
      <CurrentMonthCard />
      <MoonCard date={today} />
    </HomeLayout>
  );
}
