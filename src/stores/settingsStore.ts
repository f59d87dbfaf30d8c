import { createStore, type StoreApi } from 'zustand/vanilla';
import { SETTINGS_PARTITION } from '../storage/partitions';
import { DEFAULT_SETTINGS, type Settings } from '../types/settings';
import type { StoreContext } from './storeContext';

export interface SettingsState {
  settings: Settings;
  updateSettings(patch: Partial<Omit<Settings, 'updatedAt'>>): void;
}

export function createSettingsStore({ clock, repository }: StoreContext): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    updateSettings(patch) {
      const settings = { ...get().settings, ...patch, updatedAt: clock.now().toISOString() };
      repository.save(SETTINGS_PARTITION, settings);
      set({ settings });
    },
  }));
}
