import type { ReactElement } from 'react';
import { NIGHT_COUNT } from '../../constants/limits';
import { getNightImages } from '../../content/images';
import { getNightAccess } from '../../domain/access';
import { formatNight } from '../../domain/format';
import { getNightFacts } from '../../domain/nightFacts';
import { useAccessContext } from '../../hooks/useAccessContext';
import type { Cycle } from '../../types/cycle';
import { Button, ButtonRow, DeferredChildren, HeroContent } from '../common';
import { MainNightCard } from '../cycle/MainNightCard';
import { NightJournalCard } from '../journal/NightJournalCard';
import { ChapterReading } from './ChapterReading';
import { LockedChapterCard } from './LockedChapterCard';
import { NightHeroTitle } from './NightHeroTitle';
import { NightIntroCard } from './NightIntroCard';
import { NightSheetRow } from './NightSheetRow';
import { QuestionsCard } from './QuestionsCard';
import { RitualCard } from './RitualCard';
import { TaskCard } from './TaskCard';
import { TransitionCard } from './TransitionCard';

interface NightPageProps {
  cycle: Cycle;
  night: number;
  onSelectNight: (night: number) => void;
}

export function NightPage({ cycle, night, onSelectNight }: NightPageProps): ReactElement {
  const access = getNightAccess(cycle, night, useAccessContext());
  const { date, month } = getNightFacts(cycle, night);
  const section = { cycle, night, access };
  const neighbours = [night - 1, night + 1].filter((other) => other >= 1 && other <= NIGHT_COUNT);
  return (
    <HeroContent
      image={getNightImages(night).scene}
      hero={<NightHeroTitle cycle={cycle} night={night} />}
    >
      <DeferredChildren initialCount={3}>
        <NightIntroCard {...section} />
        <MainNightCard date={date} detail="Eine der vier Hauptnächte" />
        {access.canReadStory && <ChapterReading night={night} month={month} />}
        {access.needsPurchase ? (
          <LockedChapterCard night={night} />
        ) : (
          <>
            <RitualCard {...section} />
            <TaskCard {...section} />
          </>
        )}
        <QuestionsCard {...section} />
        {access.canReadStory && <TransitionCard cycle={cycle} disabled={!access.isOpen} />}
        {access.isOpen && <NightJournalCard cycle={cycle} night={night} />}
        {access.isOpen && <NightSheetRow {...section} />}
        <ButtonRow>
          {neighbours.map((other) => (
            <Button
              key={other}
              variant="plain"
              icon={other < night ? 'arrow-back' : 'arrow-forward'}
              label={formatNight(other)}
              onPress={() => onSelectNight(other)}
            />
          ))}
        </ButtonRow>
      </DeferredChildren>
    </HeroContent>
  );
}
