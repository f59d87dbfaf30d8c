import type { ReactElement } from 'react';
import { Card, CardCaption, HeroScreen, HeroTitle } from '../components/common';
import { Countdown } from '../components/home/Countdown';
import { SCENES } from '../content/images';
import { useTheme } from '../contexts/ThemeContext';
import { toDateString } from '../domain/calendar';
import { formatWeekdayAndDay } from '../domain/format';
import { getNightOpeningTime } from '../domain/season';
import { useCurrentCycle } from '../hooks/useCycles';
import { useNow } from '../hooks/useNow';

export function HomeScreen(): ReactElement {
  const { scheme } = useTheme();
  const cycle = useCurrentCycle();
  const now = useNow();
  return (
    <HeroScreen
      title={formatWeekdayAndDay(toDateString(now))}
      left={null}
      image={SCENES.preparation[scheme]}
      imageScheme={scheme}
      hero={<HeroTitle title="Vorbereitung" />}
    >
      <Card>
        <CardCaption icon="hourglass-outline" label="Bis zur ersten Nacht" />
        <Countdown target={getNightOpeningTime(cycle, 1)} />
      </Card>
    </HeroScreen>
  );
}
