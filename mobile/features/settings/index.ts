export { SettingsProvider } from './SettingsProvider';
export { updateSettings, useSettings, type Settings } from './store';
export { useDistanceFormat } from './use-distance-format';
