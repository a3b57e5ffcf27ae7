import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Pinward Dev',
  slug: 'pinward-dev',
  scheme: 'pinward',
  version: '1.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: '#000000',
  ios: { bundleIdentifier: 'com.pinward.dev' },
  android: { package: 'com.pinward.dev' },
  web: { output: 'single' },
  plugins: ['expo-router', 'expo-location'],
};

export default config;
