import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CHAPTERS } from '../../content/chapters';
import { FEATURE_OFFERS } from '../../content/purchase';
import { formatNight } from '../../domain/format';
import { getNightFacts } from '../../domain/nightFacts';
import { NIGHT_NUMBERS } from '../../domain/season';
import { useCurrentCycle } from '../../hooks/useCycles';
import { spacing } from '../../theme';
import type { MonthName } from '../../types/content';
import type { Cycle } from '../../types/cycle';
import type { PaidFeature } from '../../types/purchase';
import { AppText, Card } from '../common';
import { PreviewFan } from './PreviewFan';
import { PreviewSheet } from './PreviewSheet';
import { PreviewTile } from './PreviewTile';

function TileStrip({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

function renderPreview(feature: PaidFeature, cycle: Cycle): ReactElement {
  const getMonthOf = (night: number): MonthName => getNightFacts(cycle, night).monthName;

  switch (feature) {
    case 'nights':
      return (
        <TileStrip>
          {CHAPTERS.slice(1).map(({ night, theme }) => (
            <PreviewTile key={night} night={night} overline={formatNight(night)} title={theme} />
          ))}
        </TileStrip>
      );
    case 'months':
      return (
        <TileStrip>
          {NIGHT_NUMBERS.map((night) => {
            const { name, oldName } = getMonthOf(night);
            return <PreviewTile key={night} night={night} overline={name} title={oldName} />;
          })}
        </TileStrip>
      );
    case 'shareCard':
      return (
        <PreviewFan left={<PreviewTile night={3} />} right={<PreviewTile night={5} />}>
          <PreviewTile night={2} overline={formatNight(2)} title={getMonthOf(2).oldName} />
        </PreviewFan>
      );
    case 'yearReview':
      return (
        <PreviewFan left={<PreviewSheet night={1} />} right={<PreviewSheet night={12} />}>
          <PreviewSheet night={5} title={`Mein Jahr ${cycle.year}`} />
        </PreviewFan>
      );
    case 'transition':
      return (
        <PreviewFan left={<PreviewTile night={1} />} right={<PreviewTile night={12} />}>
          <PreviewSheet night={5} title="Übergang" />
        </PreviewFan>
      );
    case 'pdf':
      return (
        <PreviewFan left={<PreviewSheet night={2} />} right={<PreviewSheet night={4} />}>
          <PreviewSheet night={3} title={formatNight(3)} />
        </PreviewFan>
      );
  }
}

/** Shows what `feature` looks like, without any paid text. */
export function FeaturePreview({ feature }: { feature: PaidFeature }): ReactElement {
  const cycle = useCurrentCycle();
  return (
    <Card>
      {renderPreview(feature, cycle)}
      <AppText variant="label" color="textSecondary" centered>
        {FEATURE_OFFERS[feature].description}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
