import type { ReactElement } from 'react';
import { getNightImages } from '../../content/images';
import { getNightAccess } from '../../domain/access';
import { getNightDate } from '../../domain/season';
import { useAccessContext } from '../../hooks/useAccessContext';
import type { Cycle } from '../../types/cycle';
import { DreamPromptCard } from '../journal/DreamPromptCard';
import { NightHeroTitle } from '../night/NightHeroTitle';
import { CurrentMonthCard } from '../review/CurrentMonthCard';
import { WishesCard } from '../wishes/WishesCard';
import { CurrentTaskCard } from './CurrentTaskCard';
import { EarlierNightLinks } from './EarlierNightLinks';
import { HomeLayout } from './HomeLayout';
import { HomeNotices } from './HomeNotices';
import { MoonCard } from './MoonCard';
import { TonightCard } from './TonightCard';

export function NightHome({ cycle, night }: { cycle: Cycle; night: number }): ReactElement {
  const access = getNightAccess(cycle, night, useAccessContext());
  return (
    <HomeLayout
      image={getNightImages(night).scene}
      hero={<NightHeroTitle cycle={cycle} night={night} />}
    >
      <DreamPromptCard />
      <TonightCard cycle={cycle} night={night} access={access} />
      <WishesCard cycle={cycle} />
      <EarlierNightLinks cycle={cycle} featuredNight={night} />
      <CurrentTaskCard cycle={cycle} />
      <HomeNotices />
      <MoonCard date={getNightDate(cycle, night)} caption="Der Mond in dieser Nacht" />
      <CurrentMonthCard />
    </HomeLayout>
  );
}
