import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { APP_NAME } from '../../constants/app';
import { SCENES } from '../../content/images';
import { useAppLock } from '../../contexts/AppLockContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, sizes, spacing } from '../../theme';
// By path: the index of the common components imports this file through Dialog and Sheet.
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';

const UNLOCK_FAILURE_TEXT =
  'Die App ist noch gesperrt. Du kannst auch den Code deines Telefons verwenden.';

/** Fills the screen. While the app is only covered, it shows no control. */
export function LockCover({ isLocked }: { isLocked: boolean }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { unlock, isPrompting, hasUnlockFailed } = useAppLock((state) => state);
  useAnnouncement(isLocked && hasUnlockFailed ? UNLOCK_FAILURE_TEXT : null);
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <StatusBar style="light" />
      <Image source={SCENES.release} style={StyleSheet.absoluteFill} alt="" />
      <ScrollView
        bounces={false}
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
        contentContainerStyle={styles.content}
      >
        <View style={styles.titles}>
          <View style={[styles.emblem, { borderColor: colors.accent }]}>
            <Icon name="key-outline" size={28} color="accent" />
          </View>
          <AppText variant="display" role="heading" centered>
            {APP_NAME}
          </AppText>
          {isLocked && <AppText centered>Dein Journal ist gesperrt.</AppText>}
        </View>
        {isLocked && (
          <View style={styles.actions}>
            {hasUnlockFailed && (
              <View style={[styles.failure, { backgroundColor: colors.surface }]}>
                <AppText variant="label" centered>
                  {UNLOCK_FAILURE_TEXT}
                </AppText>
              </View>
            )}
            <Button
              label="Entsperren"
              icon="lock-open-outline"
              busy={isPrompting}
              onPress={() => void unlock()}
            />
          </View>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xl,
    padding: sizes.screenMargin,
  },
  titles: { alignItems: 'center', gap: spacing.xs, marginTop: '24%' },
  emblem: {
    padding: spacing.lg,
    marginBottom: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  actions: { gap: spacing.md },
  failure: { padding: spacing.md, borderRadius: radii.button },
});
