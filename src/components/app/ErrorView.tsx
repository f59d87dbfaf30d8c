import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ILLUSTRATIONS } from '../../content/images';
import { sizes } from '../../theme';
import { EmptyState } from '../common';

interface ErrorViewProps {
  title: string;
  text: string;
  action: { label: string; onPress: () => void };
}

/** Fills the screen when the navigator cannot be shown. */
export function ErrorView(props: ErrorViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={{ marginTop: insets.top, marginBottom: insets.bottom }}
      contentContainerStyle={styles.content}
    >
      <EmptyState illustration={ILLUSTRATIONS.error} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: sizes.screenMargin },
});
