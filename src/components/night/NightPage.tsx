import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NIGHT_COUNT } from '../../constants/limits';
import { getNightImages } from '../../content/images';
import { getNightAccess } from '../../domain/access';
import { formatNight } from '../../domain/format';
import { getNightFacts } from '../../domain/nightFacts';
import { useAccessContext } from '../../hooks/useAccessContext';
import { useOpeningLabel } from '../../hooks/useOpeningLabel';
import { useScrollTargets } from '../../hooks/useScrollTargets';
import { sizes, spacing } from '../../theme';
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
import type { NightSection } from './SectionLinks';
import { TaskCard } from './TaskCard';
import { TransitionCard } from './TransitionCard';

interface NightPageProps {
  cycle: Cycle;
  night: number;
  onSelectNight: (night: number) => void;
}

export function NightPage({ cycle, night, onSelectNight }: NightPageProps): ReactElement {
  const access = getNightAccess(cycle, night, useAccessContext());
  const openingLabel = useOpeningLabel(cycle, night);
  const headerBottom = useSafeAreaInsets().top + sizes.headerHeight;
  const { scrollRef, recordTarget, scrollToTarget } = useScrollTargets<NightSection>(
    headerBottom + spacing.md,
  );
  const { date, month } = getNightFacts(cycle, night);
  const sectionProps = { cycle, night, access };
  const adjacentNights = [night - 1, night + 1].filter(
    (other) => other >= 1 && other <= NIGHT_COUNT,
  );

  const handleLockedLayout = (event: LayoutChangeEvent): void => {
    recordTarget('ritual', event);
    recordTarget('questions', event);
  };

  return (
    <HeroContent
      scrollRef={scrollRef}
      image={getNightImages(night).scene}
      hero={<NightHeroTitle cycle={cycle} night={night} />}
    >
      <DeferredChildren initialCount={3}>
        <NightIntroCard {...sectionProps} onSelectSection={scrollToTarget} />
        <MainNightCard date={date} detail="Eine der vier Hauptnächte" />
        {access.canReadStory && (
          <View onLayout={(event) => recordTarget('story', event)} style={styles.section}>
            <ChapterReading night={night} month={month} />
          </View>
        )}
        {access.needsPurchase ? (
          <View onLayout={handleLockedLayout} style={styles.section}>
            <LockedChapterCard night={night} />
            <QuestionsCard {...sectionProps} />
          </View>
        ) : (
          <>
            <View onLayout={(event) => recordTarget('ritual', event)} style={styles.section}>
              <RitualCard {...sectionProps} />
              <TaskCard {...sectionProps} />
            </View>
            <View onLayout={(event) => recordTarget('questions', event)}>
              <QuestionsCard {...sectionProps} />
            </View>
          </>
        )}
        {access.canReadStory && <TransitionCard cycle={cycle} openingLabel={openingLabel} />}
        {access.isOpen && <NightJournalCard cycle={cycle} night={night} />}
        {access.isOpen && <NightSheetRow {...sectionProps} />}
        <ButtonRow>
          {adjacentNights.map((other) => (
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

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
