import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsInDialogContext } from '../../contexts/DialogContext';
import { fixedColors, spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { LockableModal } from './LockableModal';

interface DialogProps {
  title: string;
  /** Called by Android's back button and by the screen reader's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Shown for as long as it is mounted. */
export function Dialog({ title, onDismiss, children }: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <LockableModal animationType={isMotionReduced ? 'none' : 'fade'} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
          contentContainerStyle={styles.centering}
        >
          {/* A collapsed view would not receive the escape gesture of its children. */}
          <Card collapsable={false} onAccessibilityEscape={onDismiss} style={styles.dialog}>
            <AppText variant="heading" role="heading" maxFontSizeMultiplier={1.3}>
              {title}
            </AppText>
            <IsInDialogContext value>{children}</IsInDialogContext>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </LockableModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: fixedColors.backdrop },
  centering: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: { width: '100%', maxWidth: 342, padding: spacing.xl },
});
