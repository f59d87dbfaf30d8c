import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/** Follows `store` only while the screen has focus, so a covered list adds nothing to a save. */
export function useStoreWhileFocused<State>(store: StoreApi<State>): State {
  const [state, setState] = useState(store.getState);
  useFocusEffect(
    useCallback(() => {
      setState(store.getState());
      return store.subscribe((nextState) => setState(nextState));
    }, [store]),
  );
  return state;
}
