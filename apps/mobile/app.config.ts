import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID || 'app.saleschat.inbox';
const ACCENT = '#0273ce';
const PHOTOS_REASON = {
  en: 'Choose photos to send to your clients.',
  es: 'Elige fotos para enviar a tus clientes.',
};

const config: ExpoConfig = {
  name: 'Sales Chat',
  slug: 'sales-chat',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: { ios: { NSPhotoLibraryUsageDescription: PHOTOS_REASON.en } },
    es: { ios: { NSPhotoLibraryUsageDescription: PHOTOS_REASON.es } },
  },
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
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
