import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#1740C4';
const APPLICATION_ID = 'kr.salpim.app';

const LOCATION_PURPOSE = {
  ko: '가까운 병원과 약국을 찾을 때만 현재 위치를 사용해요. 위치는 저장하지 않아요.',
  en: 'Salpim uses your location only to find nearby hospitals and pharmacies. It is never stored.',
};

const INTER_FONTS = ['500Medium', '600SemiBold', '700Bold', '800ExtraBold'].map((style) => ({
  path: require.resolve(`@expo-google-fonts/inter/${style}/Inter_${style}.ttf`),
  weight: parseInt(style, 10),
}));

const apiUrl = process.env.SALPIM_API_URL ?? 'http://localhost:3000';
const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Salpim',
  slug: 'salpim',
  scheme: 'salpim',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    ko: {
      ios: {
        CFBundleDisplayName: '살핌',
        NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.ko,
      },
      android: { app_name: '살핌' },
    },
    en: {
      ios: {
        CFBundleDisplayName: 'Salpim',
        NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.en,
      },
      android: { app_name: 'Salpim' },
    },
  },
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    // Medicines and dose logs must not leave the phone through a cloud backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so this must be listed before expo-notifications.
    './plugins/without-push-entitlement.cjs',
    'expo-router',
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    [
      'expo-font',
      {
        ios: { fonts: INTER_FONTS.map((font) => font.path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER_FONTS }] },
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
  extra: { apiUrl, hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
};

export default config;
