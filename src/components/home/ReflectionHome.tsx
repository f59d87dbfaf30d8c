import type { ReactElement } from 'react';
import { SCENES } from '../../content/images';
import { useTheme } from '../../contexts/ThemeContext';
import { toDateString } from '../../domain/calendar';
import { formatSeason } from '../../domain/format';
import { getNextReleasableNight } from '../../domain/wishes';
import { useAccessContext } from '../../hooks/useAccessContext';
import type { Cycle } from '../../types/cycle';
import { DailyCardTeaser } from '../cards/DailyCardTeaser';
import { HeroTitle, ListGroup } from '../common';
import { CurrentMonthCard } from '../review/CurrentMonthCard';
import { NextCycleCard } from '../review/NextCycleCard';
import { SealedWishesCard } from '../wishes/SealedWishesCard';
import { ThirteenthWishCard } from '../wishes/ThirteenthWishCard';
import { HomeLayout } from './HomeLayout';
import { HomeNotices } from './HomeNotices';
import { MoonCard } from './MoonCard';
import { ReviewRow } from './ReviewRow';

export function ReflectionHome({ cycle }: { cycle: Cycle }): ReactElement {
  const { scheme } = useTheme();
  const context = useAccessContext();
  return (
    <HomeLayout
      image={SCENES.reflection[scheme]}
      imageScheme={scheme}
      hero={
        <HeroTitle
          overline={`Nach den Rauhnächten ${formatSeason(cycle.year)}`}
          title="Dein Jahr"
        />
      }
    >
      <NextCycleCard />
      <CurrentMonthCard />
      <ThirteenthWishCard cycle={cycle} />
      <DailyCardTeaser />
      {getNextReleasableNight(cycle, context) !== null && <SealedWishesCard cycle={cycle} />}
      <ListGroup>
        <ReviewRow />
      </ListGroup>
      <HomeNotices />
      <MoonCard date={toDateString(context.now)} />
    </HomeLayout>
  );
}
