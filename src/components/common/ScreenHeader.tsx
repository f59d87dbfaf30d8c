import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  /** The left slot: a control that leaves the screen, a control of your own, or `null`. */
  left?: 'back' | 'close' | ReactElement | null;
  right?: ReactNode;
}

export function ScreenHeader({ title, left = 'back', right }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const handleLeave = (): void => navigation.goBack();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <View style={styles.slot}>
        {left === 'back' && <IconButton icon="chevron-back" label="Zurück" onPress={handleLeave} />}
        {left === 'close' && <IconButton icon="close" label="Schließen" onPress={handleLeave} />}
        {typeof left !== 'string' && left}
      </View>
      {title !== '' && (
        <AppText
          role="heading"
          centered
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.slot, styles.rightSlot]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  slot: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row' },
  rightSlot: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
