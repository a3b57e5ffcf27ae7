import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, renderHook, screen } from '@testing-library/react-native';
import { getLocales, useLocales } from 'expo-localization';

import { Text } from '@/components/ui';
import { i18n, useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

import { SettingsProvider, updateSettings, useDistanceFormat, useSettings } from '.';

jest.mock('expo-localization', () => {
  const localization = jest.requireActual('expo-localization');
  return { ...localization, useLocales: jest.fn(localization.getLocales) };
});

const STORAGE_KEY = 'device/settings';

function Probe() {
  return <Text>{`${useTheme().mode} ${useTranslation().t('tabs.home')}`}</Text>;
}

async function launchWithStoredText(text: string) {
  await AsyncStorage.setItem(STORAGE_KEY, text);
  render(<Probe />, { wrapper: SettingsProvider });
}

afterEach(async () => {
  jest.mocked(useLocales).mockImplementation(getLocales);
  useSettings.setState(useSettings.getInitialState());
  await i18n.changeLanguage('en');
});

test('a change is stored with the format version', async () => {
  updateSettings({ unit: 'yards' });

  const stored = JSON.parse(String(await AsyncStorage.getItem(STORAGE_KEY)));
  expect(stored).toMatchObject({ version: 1, state: { unit: 'yards' } });
});

test('a launch applies the stored theme and language', async () => {
  await launchWithStoredText(
    JSON.stringify({ version: 1, state: { theme: 'light', language: 'ko' } }),
  );

  expect(await screen.findByText('light 홈')).toBeVisible();
});

test('the automatic language follows a change of the device language', async () => {
  render(<Probe />, { wrapper: SettingsProvider });
  await screen.findByText('dark Home');

  jest.mocked(useLocales).mockReturnValue([{ ...getLocales()[0], languageCode: 'ko' }]);
  screen.rerender(<Probe />);

  expect(await screen.findByText('dark 홈')).toBeVisible();
});

test('a launch with corrupt settings uses the defaults', async () => {
  await launchWithStoredText('{"state":');

  expect(await screen.findByText('dark Home')).toBeVisible();
});

test.each([
  ['metres', 3105, '3,105 m'],
  ['yards', 150, '164 yd'],
  ['metres', null, '—'],
] as const)('in %s, a distance of %s m reads "%s"', (unit, distanceM, expectedText) => {
  updateSettings({ unit });

  expect(renderHook(useDistanceFormat).result.current.formatDistance(distanceM)).toBe(expectedText);
});

test.each([
  ['metres', 8440, '8.4 km'],
  ['metres', 9970, '10 km'],
  ['metres', 12_460, '12 km'],
  ['yards', 80_467, '50 mi'],
] as const)('in %s, a journey of %i m reads "%s"', (unit, distanceM, expectedText) => {
  updateSettings({ unit });

  const { formatTravelDistance } = renderHook(useDistanceFormat).result.current;
  expect(formatTravelDistance(distanceM)).toBe(expectedText);
});
