import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useStore } from 'zustand';
import { useStores } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { sizes, spacing } from '../../theme';
import { AppText } from '../common';

/** Announces a failed write with a toast, and stays visible until a retry succeeds. */
export function SaveFailureNotice(): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFailing = useStore(useStores().storageStatus, ({ saveState }) => saveState === 'failing');

  useEffect(() => {
    if (!isFailing) return;
    Toast.show({
      type: 'error',
      text1: 'Das Speichern hat nicht geklappt. Dein Text ist noch da, die App versucht es weiter.',
    });
  }, [isFailing]);

  if (!isFailing) return null;
  return (
    <View
      role="alert"
      style={[
        styles.notice,
        { backgroundColor: colors.errorTint, paddingBottom: insets.bottom + spacing.sm },
      ]}
    >
      <AppText variant="caption" color="error" centered>
        Noch nicht gespeichert. Lass die App geöffnet und prüfe den freien Speicher.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: spacing.sm, paddingHorizontal: sizes.screenMargin },
});
