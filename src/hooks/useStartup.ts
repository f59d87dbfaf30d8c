import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useStores } from '../contexts/AppContext';
import { fontAssets } from '../theme/fontAssets';

type StartupStatus = 'loading' | 'ready' | 'failed';

/** Loads fonts and stored data behind the splash screen. A font error does not block the start. */
export function useStartup(): { status: StartupStatus; retry: () => void } {
  const stores = useStores();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const [storageStatus, setStorageStatus] = useState<StartupStatus>('loading');
  const status = areFontsLoaded || fontError ? storageStatus : 'loading';

  useEffect(() => {
    if (storageStatus !== 'loading') return;
    stores.hydrate().then(
      () => setStorageStatus('ready'),
      () => setStorageStatus('failed'),
    );
  }, [stores, storageStatus]);

  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
  }, [status]);

  return { status, retry: () => setStorageStatus('loading') };
}
