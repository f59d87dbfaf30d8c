import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { SCENES } from '../../content/images';
import { useStores } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { formatSeason } from '../../domain/format';
import { getDefaultStartDay, getSeasonYear } from '../../domain/season';
import { useNow } from '../../hooks/useNow';
import type { RootStackParamList } from '../../navigation/types';
import type { Cycle } from '../../types/cycle';
import { AppText, Button, Card, HeroScreen, HeroTitle } from '../common';
import { NightOneMonthChoice } from '../cycle/NightOneMonthChoice';
import { StartDayChoice } from '../cycle/StartDayChoice';
import { NextCycleDialog } from './NextCycleDialog';

/** The two choices of the next cycle, preselected from `currentCycle`. */
export function NextCycleForm({ currentCycle }: { currentCycle: Cycle }): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { scheme } = useTheme();
  const { cycles } = useStores();
  const now = useNow();
  const year = getSeasonYear(now);
  const [startDay, setStartDay] = useState(() =>
    currentCycle.startDay === 25 ? currentCycle.startDay : getDefaultStartDay(now),
  );
  const [nightOneMonth, setNightOneMonth] = useState(currentCycle.nightOneMonth);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const handleConfirm = (): void => {
    setIsDialogOpen(false);
    cycles.getState().startCycle({ startDay, nightOneMonth });
    navigation.popTo('Tabs', { screen: 'Home' });
  };

  return (
    <HeroScreen
      title=""
      left="close"
      image={SCENES.preparation[scheme]}
      imageScheme={scheme}
      hero={<HeroTitle overline={`Rauhnächte ${formatSeason(year)}`} title="Ein neuer Winter" />}
      footer={<Button label="Weiter" onPress={() => setIsDialogOpen(true)} />}
    >
      <Card>
        <AppText>An welchem Abend beginnen deine zwölf Nächte?</AppText>
        <StartDayChoice year={year} value={startDay} onChange={setStartDay} />
      </Card>
      <Card>
        <AppText>Für welchen Monat steht die erste Nacht?</AppText>
        <NightOneMonthChoice value={nightOneMonth} onChange={setNightOneMonth} />
      </Card>
      {isDialogOpen && (
        <NextCycleDialog
          cycle={currentCycle}
          onConfirm={handleConfirm}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </HeroScreen>
  );
}
