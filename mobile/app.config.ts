import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.pinward.app';
const BLACK = '#000000';

// The share sheet's "Save Video" needs the photo library text. The App Store refuses a build
// without the motion text, because expo-location links Core Motion.
const IOS_PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Pinward uses your location to measure distances on the course and to list courses near you.',
    NSMotionUsageDescription: 'Pinward does not read your motion or fitness activity.',
    NSPhotoLibraryAddUsageDescription: 'Pinward saves your shot videos to Photos when you ask.',
  },
  ko: {
    NSLocationWhenInUseUsageDescription:
      '코스에서 남은 거리를 측정하고 가까운 골프장을 찾기 위해 위치 정보를 사용합니다.',
    NSMotionUsageDescription: 'Pinward는 동작 및 피트니스 활동을 읽지 않습니다.',
    NSPhotoLibraryAddUsageDescription: '요청하신 샷 영상을 사진 앱에 저장합니다.',
  },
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
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BLACK,
  icon: './assets/brand/icon.png',
  locales: { en: { ios: IOS_PERMISSION_TEXTS.en }, ko: { ios: IOS_PERMISSION_TEXTS.ko } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: appLinksHost ? [`applinks:${appLinksHost}`] : [],
    googleServicesFile: iosFirebaseFile,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...IOS_PERMISSION_TEXTS.en },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    // Expo's template and libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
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
    ['expo-router', { sitemap: false }],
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
