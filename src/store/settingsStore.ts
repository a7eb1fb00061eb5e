import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { keyValueStorage } from './keyValueStorage';

export interface Settings {
  lengthUnit: 'model' | 'metric';
  defaultExportFormat: 'json' | 'csv' | 'xlsx' | 'report';
}

const DEFAULT_SETTINGS: Settings = { lengthUnit: 'model', defaultExportFormat: 'csv' };

export const useSettingsStore = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'settings',
    storage: createJSONStorage(() => ({
      getItem: (key) => keyValueStorage.getString(key) ?? null,
      setItem: (key, value) => keyValueStorage.set(key, value),
      removeItem: (key) => keyValueStorage.remove(key),
    })),
  }),
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}

export function useIsMetric(): boolean {
  return useSettingsStore((settings) => settings.lengthUnit === 'metric');
}
