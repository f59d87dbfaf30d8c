import { type ReactElement, useState } from 'react';
import type { MainNight } from '../../types/content';
import { type IconName, ListRow } from '../common';
import { MainNightSheet } from './MainNightSheet';

interface MainNightRowProps {
  mainNight: MainNight;
  detail: string;
}

const MAIN_NIGHT_ICONS: Record<MainNight['id'], IconName> = {
  thomas: 'moon-outline',
  christmas: 'star-outline',
  newYearsEve: 'sparkles-outline',
  perchta: 'snow-outline',
};

/** A row that opens a main night's customs. */
export function MainNightRow({ mainNight, detail }: MainNightRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={MAIN_NIGHT_ICONS[mainNight.id]}
        label={mainNight.name}
        detail={detail}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MainNightSheet mainNight={mainNight} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
