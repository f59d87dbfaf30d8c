import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { NIGHT_COUNT } from '../../constants/limits';
import { getChapter } from '../../content/chapters';
import { getNightImages } from '../../content/images';
import { getCycleMonth } from '../../domain/cycleMonths';
import { formatMonthKey, formatNight, getMonthName } from '../../domain/format';
import { getNightOfMonth } from '../../domain/monthMapping';
import { useSetting } from '../../hooks/useSettings';
import type { RootStackParamList } from '../../navigation/types';
import { spacing } from '../../theme';
import type { Cycle } from '../../types/cycle';
import {
  AppText,
  Card,
  CardCaption,
  DeferredChildren,
  HeroScreen,
  HeroTitle,
  OriginTag,
} from '../common';
import { LockedFeatureCard } from './LockedFeatureCard';
import { MonthJournal } from './MonthJournal';
import { MonthNightCard } from './MonthNightCard';
import { MonthNote } from './MonthNote';
import { PeriodBar } from './PeriodBar';

interface MonthPageProps {
  cycle: Cycle;
  month: number;
}

export function MonthPage({ cycle, month }: MonthPageProps): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList, 'Month'>>();
  const unlocked = useSetting('unlocked');
  const { night, monthKey } = getCycleMonth(cycle, getNightOfMonth(cycle, month));
  const { name, oldName, meaning, origin } = getMonthName(month);

  const handleStep = (offset: number): void => {
    const target = getCycleMonth(cycle, night + offset);
    navigation.setParams({ month: target.month });
    AccessibilityInfo.announceForAccessibility(formatMonthKey(target.monthKey));
  };

  return (
    <HeroScreen
      title="Monatsseite"
      image={getNightImages(night).scene}
      hero={<HeroTitle overline={`${formatNight(night)} · ${name}`} title={oldName} />}
    >
      <Card style={styles.periodCard}>
        <PeriodBar
          label={formatMonthKey(monthKey)}
          hasPrevious={night > 1}
          hasNext={night < NIGHT_COUNT}
          onStep={handleStep}
          onOpenOverview={() => navigation.popTo('Months', { year: cycle.year })}
        />
      </Card>
      {/* The key saves typed text and resets the entry list when the month changes. */}
      <DeferredChildren key={monthKey} initialCount={2}>
        {unlocked ? (
          <MonthNightCard cycle={cycle} night={night} />
        ) : (
          <LockedFeatureCard
            feature="months"
            title={`Deine Seite für den ${name}`}
            contents={[
              {
                icon: 'moon-outline',
                text: `Deine Antworten zu „${getChapter(night).theme}“`,
              },
              { icon: 'book-outline', text: `Dein Journal aus dem ${name}` },
              { icon: 'create-outline', text: 'Deine Notiz zum Monat' },
            ]}
          />
        )}
        <MonthNote cycle={cycle} month={month} />
        <Card>
          <CardCaption
            icon="book-outline"
            label={`„${oldName}“`}
            accessory={<OriginTag origin={origin} />}
          />
          <AppText variant="story">{meaning}</AppText>
        </Card>
        {unlocked && <MonthJournal month={month} monthKey={monthKey} />}
      </DeferredChildren>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  periodCard: { paddingVertical: spacing.sm },
});
