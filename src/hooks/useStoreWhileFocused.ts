import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/**
 * Like `useStore`, but a change renders the screen only while it has focus, or once it regains
 * focus. A covered screen therefore adds nothing to a save.
 */
export function useStoreWhileFocused<State>(store: StoreApi<State>): State {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const unsubscribe = store.subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      return () => {
        removeFocusListener();
        unsubscribe();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}
