import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface ListGroupProps {
  title?: string;
  /** An explanation below the rows. */
  footnote?: string;
  children: ReactNode;
}

/** Rows in one card, with a divider between each two. */
export function ListGroup({ title, footnote, children }: ListGroupProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText variant="overline" color="textSecondary" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <View key={index} style={index > 0 && [styles.divider, { borderColor: colors.border }]}>
            {row}
          </View>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
  rows: { gap: 0, paddingVertical: 0 },
  divider: { borderTopWidth: StyleSheet.hairlineWidth },
  footnote: { marginHorizontal: spacing.xs },
});
