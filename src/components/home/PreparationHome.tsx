import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SCENES } from '../../content/images';
import { useTheme } from '../../contexts/ThemeContext';
import { toDateString } from '../../domain/calendar';
import { formatSeason } from '../../domain/format';
import { getNightOpeningTime } from '../../domain/season';
import { useNow } from '../../hooks/useNow';
import type { Cycle } from '../../types/cycle';
import { DailyCardTeaser } from '../cards/DailyCardTeaser';
import { Card, CardCaption, HeroTitle, ListGroup, ListRow } from '../common';
import { CurrentMonthCard } from '../review/CurrentMonthCard';
import { WishesCard } from '../wishes/WishesCard';
import { Countdown } from './Countdown';
import { HomeLayout } from './HomeLayout';
import { HomeNotices } from './HomeNotices';
import { MoonCard } from './MoonCard';

export function PreparationHome({ cycle }: { cycle: Cycle }): ReactElement {
  const navigation = useNavigation();
  const { scheme } = useTheme();
  const today = toDateString(useNow());
  const doneCount = cycle.checklist.filter(({ done }) => done).length;
  return (
    <HomeLayout
      image={SCENES.preparation[scheme]}
      imageScheme={scheme}
      hero={<HeroTitle overline={`Rauhnächte ${formatSeason(cycle.year)}`} title="Vorbereitung" />}
    >
      <Card>
        <CardCaption icon="hourglass-outline" label="Bis zur ersten Nacht" />
        <Countdown target={getNightOpeningTime(cycle, 1)} />
      </Card>
      <WishesCard cycle={cycle} />
      <HomeNotices />
      <CurrentMonthCard />
      <ListGroup>
        <ListRow
          icon="basket-outline"
          label="Zur Vorbereitung"
          detail={`${doneCount} von ${cycle.checklist.length} Dingen bereitgelegt`}
          onPress={() => navigation.navigate('Preparation')}
        />
        <ListRow
          icon="book-outline"
          label="Erste Nacht lesen"
          detail="Das geht schon vor ihrem Abend"
          onPress={() => navigation.navigate('Night', { night: 1 })}
        />
      </ListGroup>
      <DailyCardTeaser />
      <MoonCard date={today} />
    </HomeLayout>
  );
}
