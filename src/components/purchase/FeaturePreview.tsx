import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CHAPTERS } from '../../content/chapters';
import { FEATURE_OFFERS } from '../../content/purchase';
import { formatNight } from '../../domain/format';
import { getNightFacts } from '../../domain/nightFacts';
import { NIGHT_NUMBERS } from '../../domain/season';
import { useCurrentCycle } from '../../hooks/useCycles';
import { spacing } from '../../theme';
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

function renderFan(renderNight: (night: number) => ReactElement): ReactElement {
  return <PreviewFan left={renderNight(3)} center={renderNight(12)} right={renderNight(5)} />;
}

function renderPreview(feature: PaidFeature, cycle: Cycle): ReactElement {
  const getMonthOf = (night: number): { name: string; oldName: string } =>
    getNightFacts(cycle, night).monthName;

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
      return renderFan((night) => (
        <PreviewTile
          night={night}
          overline={formatNight(night)}
          title={getMonthOf(night).oldName}
        />
      ));
    case 'yearReview':
      return renderFan((night) => <PreviewSheet night={night} title={getMonthOf(night).name} />);
    case 'transition':
      return (
        <PreviewFan
          left={<PreviewTile night={1} overline="Von der" title="ersten Nacht" />}
          center={<PreviewSheet night={8} title="Mein Übergang" />}
          right={<PreviewTile night={12} overline="bis zur" title="zwölften" />}
        />
      );
    case 'pdf':
      return renderFan((night) => <PreviewSheet night={night} title={formatNight(night)} />);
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
