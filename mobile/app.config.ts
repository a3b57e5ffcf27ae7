import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.pinward.app';
const BLACK = '#000000';

const LOCATION_PERMISSION_TEXT = {
  en: 'Pinward uses your location to measure distances on the course and to list courses near you.',
  ko: '코스에서 남은 거리를 측정하고 가까운 골프장을 찾기 위해 위치 정보를 사용합니다.',
};

// The host that serves invitation links and the app association files.
const appLinksHost = process.env.APP_LINKS_HOST;
const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON || undefined;
const iosFirebaseFile = process.env.GOOGLE_SERVICES_PLIST || undefined;

// The Firebase plugins fail the prebuild without their configuration files.
const firebasePlugins =
  androidFirebaseFile || iosFirebaseFile
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

const config: ExpoConfig = {
  name: 'Pinward',
  slug: 'pinward',
  scheme: 'pinward',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BLACK,
  icon: './assets/brand/icon.png',
  locales: {
    en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXT.en } },
    ko: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXT.ko } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: appLinksHost ? [`applinks:${appLinksHost}`] : [],
    googleServicesFile: iosFirebaseFile,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/adaptive-icon.png',
      backgroundColor: BLACK,
    },
    googleServicesFile: androidFirebaseFile,
    intentFilters: appLinksHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: appLinksHost, pathPrefix: '/invite/' }],
          },
        ]
      : [],
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    'expo-font',
    'expo-image',
    'expo-video',
    'expo-web-browser',
    // React Native Firebase uses Swift Package Manager, which needs dynamic frameworks.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION_TEXT.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/brand/splash.png', imageWidth: 240, backgroundColor: BLACK },
    ],
    ...firebasePlugins,
  ],
};

export default config;
