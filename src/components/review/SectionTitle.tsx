import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="heading" role="heading" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.md },
});
