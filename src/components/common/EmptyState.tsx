import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface EmptyStateProps {
  /** A bundled image, from `content/images`. */
  illustration: number;
  title: string;
  text: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ illustration, title, text, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Image source={illustration} style={styles.illustration} alt="" />
      <AppText variant="heading" role="heading" centered>
        {title}
      </AppText>
      <AppText color="textSecondary" centered>
        {text}
      </AppText>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  illustration: { width: 160, height: 160, marginBottom: spacing.md },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xl },
});
