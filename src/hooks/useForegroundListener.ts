import { useAppStateChange } from './useAppStateChange';

export function useForegroundListener(listener: () => unknown): void {
  useAppStateChange((status) => {
    if (status === 'active') listener();
  });
}
