import type { ExpoConfig } from 'expo/config';
import manifest from './package.json';

const APP_ID = process.env.APP_ID || 'app.saleschat.inbox';
const ACCENT = '#0273ce';
const PHOTOS_REASON = {
  en: 'Choose photos to send to your clients.',
  es: 'Elige fotos para enviar a tus clientes.',
};
const LAN_REASON = {
  en: 'Reach your company’s server on this network.',
  es: 'Conecta con el servidor de tu empresa en esta red.',
};

const BUILD_NUMBER = (process.env.BUILD_NUMBER ?? '').trim() || '1';
// Google Play takes none above 2,100,000,000.
if (!/^[1-9]\d*$/.test(BUILD_NUMBER) || Number(BUILD_NUMBER) > 2_100_000_000)
  throw new Error('BUILD_NUMBER must be a whole number, from 1 to 2100000000.');

const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').trim();
if (SERVER_URL && !/^https?:\/\/[^\s/]+\/*$/i.test(SERVER_URL))
  throw new Error('EXPO_PUBLIC_SERVER_URL must be an address such as https://chat.example.com, or unset.');

/** Plain HTTP is only for trying a server that runs with --lan. */
const ALLOWS_HTTP = SERVER_URL ? /^http:/i.test(SERVER_URL) : process.env.EXPO_PUBLIC_ALLOW_LAN === 'true';

const permissionReasons = (language: keyof typeof PHOTOS_REASON): Record<string, string> => ({
  NSPhotoLibraryUsageDescription: PHOTOS_REASON[language],
  ...(ALLOWS_HTTP && { NSLocalNetworkUsageDescription: LAN_REASON[language] }),
});

const config: ExpoConfig = {
  name: 'Sales Chat',
  slug: 'sales-chat',
  version: manifest.version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: { ios: permissionReasons('en') },
    es: { ios: permissionReasons('es') },
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    infoPlist: {
      ...permissionReasons('en'),
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: ALLOWS_HTTP },
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    // The operator's own Firebase file, which Android needs for a device token.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: ACCENT,
    },
    // The cache holds clients' messages, which must not be copied to a cloud backup.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/splash.png' },
  plugins: [
    'expo-image',
    // The app only plays sound, and only while it is on screen.
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // Built with Xcode 27, an app with no scene manifest crashes at launch.
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true }, android: { usesCleartextTraffic: ALLOWS_HTTP } },
    ],
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(PHOTOS_REASON) }],
    [
      'expo-image-picker',
      { photosPermission: PHOTOS_REASON.en, cameraPermission: false, microphonePermission: false },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification.png', color: ACCENT, enableBackgroundRemoteNotifications: true },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: '#f6f6f9',
        dark: { backgroundColor: '#241f27' },
      },
    ],
  ],
};

export default config;
