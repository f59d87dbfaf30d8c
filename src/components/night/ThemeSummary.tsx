import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getChapter } from '../../content/chapters';
import { spacing } from '../../theme';
import { AppText } from '../common';

export function ThemeSummary({ night }: { night: number }): ReactElement {
  const { theme, intro } = getChapter(night);
  return (
    <View style={styles.summary}>
      <AppText variant="quote" role="heading" centered>
        {theme}
      </AppText>
      <AppText color="textSecondary" centered>
        {intro}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
});
