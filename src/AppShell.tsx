import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppEffects } from './components/app/AppEffects';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { ErrorView } from './components/app/ErrorView';
import { SaveFailureLayout } from './components/app/SaveFailureLayout';
import { UnreadableDataToast } from './components/backup/UnreadableDataToast';
import { ToastHost } from './components/common';
import { AppLockEffects } from './components/lock/AppLockEffects';
import { LockGate } from './components/lock/LockGate';
import { ThemeProvider } from './contexts/ThemeContext';
import { useColorSchemeSetting } from './hooks/useColorSchemeSetting';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import { getColors } from './theme';

/** Shows the navigator once stored data has loaded, so no screen can write before that. */
export function AppShell(): ReactElement {
  const scheme = useColorSchemeSetting();
  const { status, retry } = useStartup();
  return (
    <ThemeProvider scheme={scheme}>
      <View style={[styles.shell, { backgroundColor: getColors(scheme).background }]}>
        {status === 'failed' && (
          <ErrorView
            title="Deine Daten sind gerade nicht erreichbar"
            text="Der Speicher deines Telefons antwortet nicht. Es wurde nichts verändert. Hilft ein neuer Versuch nicht, starte das Telefon neu."
            action={{ label: 'Noch einmal versuchen', onPress: retry }}
          />
        )}
        {status === 'ready' && (
          <LockGate>
            <SaveFailureLayout>
              <ErrorBoundary>
                <RootNavigator>
                  <AppEffects />
                </RootNavigator>
              </ErrorBoundary>
            </SaveFailureLayout>
            <ToastHost />
            <UnreadableDataToast />
            <AppLockEffects />
          </LockGate>
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1 },
});
