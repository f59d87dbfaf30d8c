import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../contexts/ThemeContext';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { LockableModal } from './LockableModal';

interface SheetProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

/**
 * A bottom sheet, shown for as long as it is mounted. The native modal around it keeps the screen
 * reader's focus inside and receives Android's back button.
 */
export function Sheet({ title, onDismiss, children }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LockableModal onDismiss={onDismiss}>
      {/* A collapsed view would not receive the escape gesture of its children. */}
      <GestureHandlerRootView
        collapsable={false}
        style={styles.root}
        onAccessibilityEscape={onDismiss}
      >
        <BottomSheet
          // The default makes the sheet one element, which hides its content from VoiceOver.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={title}
          enablePanDownToClose
          topInset={insets.top + spacing.lg}
          onClose={onDismiss}
          backdropComponent={Backdrop}
          handleComponent={null}
          backgroundComponent={null}
          style={[styles.sheet, { backgroundColor: colors.surface }]}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
              <View style={[styles.handle, { backgroundColor: colors.border }]} />
              <View style={styles.header}>
                <AppText variant="heading" role="heading" style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon="close" label="Schließen" onPress={onDismiss} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </LockableModal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  sheet: { borderTopLeftRadius: spacing.xl, borderTopRightRadius: spacing.xl, overflow: 'hidden' },
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.sm },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginRight: -spacing.md,
  },
  title: { flex: 1 },
});
