import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type BenefitId, BENEFITS } from '../../content/purchase';
import { spacing } from '../../theme';
import { AppText, Card, Icon, type IconName, IconTile } from '../common';

const BENEFIT_ICONS: Record<BenefitId, IconName> = {
  nights: 'moon-outline',
  months: 'calendar-outline',
  yearReview: 'trail-sign-outline',
  keepsakes: 'document-text-outline',
};

/** Below this window height, only compact rows fit between the scene and the footer. */
const MIN_HEIGHT_FOR_REGULAR_ROWS = 700;

export function BenefitList({ firstId }: { firstId: BenefitId }): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_REGULAR_ROWS;
  const benefits = [
    ...BENEFITS.filter(({ id }) => id === firstId),
    ...BENEFITS.filter(({ id }) => id !== firstId),
  ];
  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      {benefits.map(({ id, title, text }) => (
        <View key={id} accessible style={styles.row}>
          {isCompact ? (
            <Icon name={BENEFIT_ICONS[id]} color="primary" />
          ) : (
            <IconTile name={BENEFIT_ICONS[id]} />
          )}
          <View style={styles.texts}>
            <AppText variant={isCompact ? 'labelStrong' : 'bodyStrong'}>{title}</AppText>
            <AppText variant={isCompact ? 'caption' : 'label'} color="textSecondary">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  compactCard: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
