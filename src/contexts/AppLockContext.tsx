import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';
import type { AppLockState, LockStatus } from '../stores/appLockStore';

interface AppLockProviderProps {
  store: StoreApi<AppLockState>;
  children: ReactNode;
}

const StoreContext = createContext<StoreApi<AppLockState> | null>(null);
/** Separate from the store, so that a dialog also renders outside the provider. */
const StatusContext = createContext<LockStatus>('unlocked');

export function AppLockProvider({ store, children }: AppLockProviderProps): ReactElement {
  const status = useStore(store, (state) => state.status);
  return (
    <StoreContext value={store}>
      <StatusContext value={status}>{children}</StatusContext>
    </StoreContext>
  );
}

export function useLockStatus(): LockStatus {
  return useContext(StatusContext);
}

export function useAppLock<Value>(selector: (state: AppLockState) => Value): Value {
  const store = useContext(StoreContext);
  if (!store) throw new Error('useAppLock has no AppLockProvider above this component');
  return useStore(store, selector);
}
