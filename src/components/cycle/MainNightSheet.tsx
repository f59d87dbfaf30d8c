import type { ReactElement } from 'react';
import type { MainNight } from '../../types/content';
import { AppText, Sheet } from '../common';
import { LoreList } from '../lore/LoreList';

interface MainNightSheetProps {
  mainNight: MainNight;
  onDismiss: () => void;
}

export function MainNightSheet({ mainNight, onDismiss }: MainNightSheetProps): ReactElement {
  return (
    <Sheet title={mainNight.name} onDismiss={onDismiss}>
      <AppText variant="story">{mainNight.summary}</AppText>
      <LoreList entries={mainNight.lore} />
    </Sheet>
  );
}
