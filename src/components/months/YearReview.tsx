import type { ReactElement } from 'react';
import { SCENES } from '../../content/images';
import { useTheme } from '../../contexts/ThemeContext';
import { listCycleMonths } from '../../domain/cycleMonths';
import { formatSeason } from '../../domain/format';
import { isBlank } from '../../domain/text';
import { useSetting } from '../../hooks/useSettings';
import type { Cycle } from '../../types/cycle';
import { DeferredChildren, HeroScreen, HeroTitle } from '../common';
import { TransitionCard } from '../night/TransitionCard';
import { LockedFeatureCard } from './LockedFeatureCard';
import { MonthNote } from './MonthNote';
import { MonthReview } from './MonthReview';

const CONTENTS = [
  { icon: 'calendar-outline', text: 'Alle zwölf Monatsseiten nacheinander' },
  { icon: 'book-outline', text: 'Deine Antworten neben dem, was der Monat brachte' },
  { icon: 'trail-sign-outline', text: '„Dein Übergang“: ein Text, der dich durchs Jahr begleitet' },
] as const;

export function YearReview({ cycle }: { cycle: Cycle }): ReactElement {
  const { scheme } = useTheme();
  const unlocked = useSetting('unlocked');
  const hasTransition = !isBlank(cycle.transition?.text ?? '');
  return (
    <HeroScreen
      title="Jahresrückblick"
      image={SCENES.reflection[scheme]}
      imageScheme={scheme}
      hero={
        <HeroTitle
          overline={`Rauhnächte ${formatSeason(cycle.year)}`}
          title={`Dein Jahr ${cycle.year}`}
        />
      }
    >
      {!unlocked && (
        <LockedFeatureCard
          feature="yearReview"
          title="Dein Jahr in einem Stück lesen"
          contents={CONTENTS}
        />
      )}
      {(unlocked || hasTransition) && <TransitionCard cycle={cycle} />}
      <DeferredChildren initialCount={1}>
        {listCycleMonths(cycle).map((cycleMonth) =>
          unlocked ? (
            <MonthReview key={cycleMonth.month} cycle={cycle} cycleMonth={cycleMonth} />
          ) : (
            <MonthNote key={cycleMonth.month} cycle={cycle} month={cycleMonth.month} />
          ),
        )}
      </DeferredChildren>
    </HeroScreen>
  );
}
