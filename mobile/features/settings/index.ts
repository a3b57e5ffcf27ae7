export { SettingsProvider } from './SettingsProvider';
export { loadSettings, updateSettings, useSettings, type Settings } from './store';
export { useDistanceFormat } from './use-distance-format';
