import type { ReactElement } from 'react';
import { HeroScreen, HeroTitle, ListGroup } from '../components/common';
import { MainNightRow } from '../components/cycle/MainNightRow';
import { ChecklistCard } from '../components/preparation/ChecklistCard';
import { OffSeasonCard } from '../components/preparation/OffSeasonCard';
import { StartDayRow } from '../components/settings/StartDayRow';
import { PaperRitual } from '../components/wishes/PaperRitual';
import { WishesCard } from '../components/wishes/WishesCard';
import { SCENES } from '../content/images';
import { MAIN_NIGHTS } from '../content/mainNights';
import { useTheme } from '../contexts/ThemeContext';
import { formatDay } from '../domain/format';
import { isSealingOpen } from '../domain/wishes';
import { useCurrentCycle } from '../hooks/useCycles';
import { useNow } from '../hooks/useNow';

export function PreparationScreen(): ReactElement {
  const { scheme } = useTheme();
  const cycle = useCurrentCycle();
  const now = useNow();
  return (
    <HeroScreen
      title=""
      image={SCENES.preparation[scheme]}
      imageScheme={scheme}
      hero={<HeroTitle title="Vorbereitung" />}
    >
      <OffSeasonCard cycle={cycle} />
      {cycle.wishes.status === 'draft' && !isSealingOpen(cycle, now) ? (
        <PaperRitual drafts={cycle.wishes.drafts} />
      ) : (
        <WishesCard cycle={cycle} />
      )}
      <ChecklistCard cycle={cycle} />
      <ListGroup>
        <StartDayRow />
      </ListGroup>
      <ListGroup title="Die vier Hauptnächte">
        {MAIN_NIGHTS.map((mainNight) => (
          <MainNightRow
            key={mainNight.id}
            mainNight={mainNight}
            detail={formatDay(`${cycle.year}-${mainNight.monthDay}`)}
          />
        ))}
      </ListGroup>
    </HeroScreen>
  );
}
