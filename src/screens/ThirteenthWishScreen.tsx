import { type ReactElement, useEffect } from 'react';
import { CycleLoader } from '../components/archive/CycleLoader';
import { HeroScreen, HeroTitle } from '../components/common';
import { ThirteenthWishContent } from '../components/wishes/ThirteenthWishContent';
import { SCENES } from '../content/images';
import { formatSeason } from '../domain/format';
import { canOpenThirteenthWish } from '../domain/wishes';
import { useCycleActions } from '../hooks/useCycles';
import { useHaptics } from '../hooks/useHaptics';
import { useNow } from '../hooks/useNow';
import { useRouteParams } from '../hooks/useRouteParams';
import type { Cycle } from '../types/cycle';

const TITLE = 'Der dreizehnte Wunsch';

export function ThirteenthWishScreen(): ReactElement {
  return (
    <CycleLoader year={useRouteParams<'ThirteenthWish'>()?.year} title={TITLE}>
      {(cycle) => <ThirteenthWish cycle={cycle} />}
    </CycleLoader>
  );
}

/** Opens the wish as soon as the rules allow it, also while the screen is showing. */
function ThirteenthWish({ cycle }: { cycle: Cycle }): ReactElement {
  const actions = useCycleActions(cycle.year);
  const playHaptic = useHaptics();
  const canOpen = canOpenThirteenthWish(cycle, useNow());

  useEffect(() => {
    if (canOpen && actions.openThirteenthWish()) playHaptic('success');
  }, [canOpen, actions, playHaptic]);

  return (
    <HeroScreen
      title=""
      image={SCENES.thirteenth}
      hero={<HeroTitle overline={`Rauhnächte ${formatSeason(cycle.year)}`} title={TITLE} />}
    >
      <ThirteenthWishContent cycle={cycle} />
    </HeroScreen>
  );
}
