import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppShell } from './src/AppShell';
import { AppContext } from './src/contexts/AppContext';
import { AppLockProvider } from './src/contexts/AppLockContext';
import type { Services } from './src/services/services';
import { createAppLockStore } from './src/stores/appLockStore';
import { createStores } from './src/stores/createStores';
import { trackSystemDialogs } from './src/stores/trackSystemDialogs';

export function App({ services }: { services: Services }): ReactElement {
  const [dependencies] = useState(() => {
    const stores = createStores(services);
    const appLock = createAppLockStore(services, stores);
    return { stores, appLock, services: trackSystemDialogs(services, appLock.getState()) };
  });
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppContext value={dependencies}>
            <AppLockProvider store={dependencies.appLock}>
              <AppShell />
            </AppLockProvider>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
