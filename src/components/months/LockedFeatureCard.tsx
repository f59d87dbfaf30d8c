import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { PaidFeature } from '../../types/purchase';
import { AppText, Badge, Button, Card, type IconName, IconTile } from '../common';

interface LockedFeatureCardProps {
  feature: PaidFeature;
  title: string;
  /** What the page holds after the purchase. */
  contents: readonly { icon: IconName; text: string }[];
}

/** Stands for a whole paid page, and leads to the purchase. */
export function LockedFeatureCard({
  feature,
  title,
  contents,
}: LockedFeatureCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <View style={styles.badge}>
        <Badge label="Gehört zur Freischaltung" tone="accent" icon="lock-closed-outline" />
      </View>
      <AppText variant="heading" role="heading" centered>
        {title}
      </AppText>
      {contents.map(({ icon, text }) => (
        <View key={text} style={styles.row}>
          <IconTile name={icon} />
          <AppText variant="label" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
      <Button label="Freischalten" onPress={() => navigation.navigate('Purchase', { feature })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
