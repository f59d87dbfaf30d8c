import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppShell } from './src/AppShell';
import { AppContext } from './src/contexts/AppContext';
import type { Services } from './src/services/services';
import { createStores } from './src/stores/createStores';

export function App({ services }: { services: Services }): ReactElement {
  const [dependencies] = useState(() => ({ services, stores: createStores(services) }));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppContext value={dependencies}>
            <AppShell />
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
