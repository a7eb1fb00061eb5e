import { useSettingsStore } from '../../store/settingsStore';

/** Unlike `useUnitDisplay`, it needs no parsed model, so it works after Clear Cache. */
export function useIsMetric(): boolean {
  return useSettingsStore((settings) => settings.lengthUnit === 'metric');
}
