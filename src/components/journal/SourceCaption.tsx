import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme';
import { AppText, Icon, type IconName } from '../common';

/** The line above a user's text that says what kind of text it is. */
export function SourceCaption({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={sizes.iconSmall} color="primary" />
      <AppText variant="caption" color="primary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
