import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import type { StoreSettings } from './services/storeSettings';

// Placeholders that the owner replaces before release: see docs/release-checklist.md.
const APP_ID = 'com.example.gamegearsearch';
const APP_STORE_ID = '0000000000';
const PRO_PRODUCT_ID = 'example.pro';

const playLink = `https://play.google.com/store/apps/details?id=${APP_ID}`;

const store: StoreSettings = {
  proProductId: PRO_PRODUCT_ID,
  links: { ios: `https://apps.apple.com/app/id${APP_STORE_ID}`, android: playLink, web: playLink },
  sharePerk: { ios: true, android: true, web: true },
};

const config: ExpoConfig = {
  name: 'Game Gear Search',
  slug: 'game-gear-search',
  version,
  orientation: 'portrait',
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    // Charms and sets exist only on the phone, so its backup must hold them.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-foreground.png',
    },
    // Expo's template and libraries ask for these, and the app uses none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icons/splash.png' },
  // Set only by scripts/build-web.ts, because it would move a phone bundle's assets too.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission:
          'The camera reads the charm list on your TV or monitor. Pictures are read on this phone and are not kept.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    // Expo 57 needs iOS 16.4, which also covers ML Kit's 15.5.
    ['expo-build-properties', { ios: { deploymentTarget: '16.4', enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/icons/splash.png', imageWidth: 128 }],
    'expo-iap',
  ],
  extra: { store },
};

export default config;
