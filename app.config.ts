import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { gradients, palette } from './theme.config';

/** Libraries declare these for features that Callworth does not use. */
const BLOCKED_PERMISSIONS = [
  // Expo's project template, expo-contacts, expo-file-system and expo-screen-capture.
  // DETECT_SCREEN_CAPTURE must stay: without it, expo-screen-capture throws at launch on Android 14.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CONTACTS',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Firebase Messaging and Play Install Referrer, dependencies of expo-notifications.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, a dependency of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Callworth',
  slug: 'callworth',
  version,
  platforms: ['android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: palette.primary.light,
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  android: {
    package: 'com.callworth.app',
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
  },
  plugins: [
    // The screens are in English, so they are not mirrored on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: palette.primary.light },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 128, backgroundColor: gradients.setup[0] },
    ],
    './plugins/with-data-extraction-rules',
    './plugins/with-exact-alarms',
    './plugins/with-large-heap',
    './plugins/with-native-theme',
    './plugins/with-offline-release',
    './plugins/with-release-signing',
    './plugins/with-text-advances',
  ],
};

export default config;
