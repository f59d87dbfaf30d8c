import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useStore } from 'zustand';
import { useStores } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { sizes, spacing } from '../../theme';
import { AppText } from '../common';

/**
 * Announces a failed write with a toast, and shows a notice at the bottom edge until a retry
 * succeeds. For `children` the notice is the bottom inset, so tab bar and footers stay above it.
 */
export function SaveFailureLayout({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFailing = useStore(useStores().storageStatus, ({ saveState }) => saveState === 'failing');
  const [noticeHeight, setNoticeHeight] = useState(insets.bottom);
  const contentInsets = useMemo(
    () => (isFailing ? { ...insets, bottom: noticeHeight } : insets),
    [insets, isFailing, noticeHeight],
  );

  useEffect(() => {
    if (!isFailing) return;
    Toast.show({
      type: 'error',
      text1: 'Das Speichern hat nicht geklappt. Dein Text ist noch da, die App versucht es weiter.',
    });
  }, [isFailing]);

  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {isFailing && (
        <View
          role="alert"
          testID="save-failure-notice"
          onLayout={(event) => setNoticeHeight(event.nativeEvent.layout.height)}
          style={[
            styles.notice,
            {
              backgroundColor: colors.errorTint,
              paddingBottom: Math.max(insets.bottom, spacing.sm),
            },
          ]}
        >
          <AppText variant="caption" color="error" centered maxFontSizeMultiplier={1.3}>
            Noch nicht gespeichert. Lass die App geöffnet und prüfe den freien Speicher.
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
  },
});
