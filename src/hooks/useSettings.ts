import { useStore } from 'zustand';
import { useStores } from '../contexts/AppContext';
import type { SettingsState } from '../stores/settingsStore';
import type { Settings } from '../types/settings';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useStores().settings, ({ settings }) => settings[key]);
}

export function useUpdateSettings(): SettingsState['updateSettings'] {
  return useStore(useStores().settings, ({ updateSettings }) => updateSettings);
}
