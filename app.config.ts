// Lets the TypeScript plugins in plugins/ import one another.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.onrecord.app';
const BRAND_BACKGROUND = '#111A30';

const FACE_ID_USAGE = 'Onrecord uses Face ID to unlock your records.';
const CAMERA_USAGE = 'Onrecord uses the camera to scan letters. The scans stay on this phone.';

const WIDGET_NAME = 'Deadlines';
const WIDGET_DESCRIPTION = 'Your next three deadlines.';
const MANROPE_DIRECTORY = './node_modules/@expo-google-fonts/manrope';

/** The Expo template or a library declares these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

/** Apple's codes for why the app and its libraries call each API. */
const REQUIRED_REASON_APIS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
};

const config: ExpoConfig = {
  name: 'Onrecord',
  slug: 'onrecord',
  version: '1.0.0',
  scheme: 'onrecord',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_BACKGROUND,
    },
  },
  plugins: [
    // A plugin's changes apply after those of the plugins below it.
    './plugins/withoutPushCapabilities.ts',
    './plugins/withoutAndroidBackup.ts',
    [
      './plugins/withOfflineAndroidRelease.ts',
      { keepsInternetPermission: process.env.ONRECORD_ANDROID_INTERNET === '1' },
    ],
    ['./plugins/withNotificationIcon.ts', { image: './assets/notification-icon.png' }],
    'expo-router',
    'expo-iap',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: BRAND_BACKGROUND,
        dark: { image: './assets/splash-icon.png', backgroundColor: '#070A11' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { cameraPermission: CAMERA_USAGE, photosPermission: false, microphonePermission: false },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_USAGE }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_USAGE, configureAndroidBackup: false }],
    [
      'expo-build-properties',
      // Notifee ships its core as a local Maven repository. The path is relative to android/app.
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widgets`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: [
          {
            name: WIDGET_NAME,
            displayName: WIDGET_NAME,
            description: WIDGET_DESCRIPTION,
            ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: [
          `${MANROPE_DIRECTORY}/400Regular/Manrope_400Regular.ttf`,
          `${MANROPE_DIRECTORY}/700Bold/Manrope_700Bold.ttf`,
        ],
        widgets: [
          {
            name: WIDGET_NAME,
            label: WIDGET_NAME,
            description: WIDGET_DESCRIPTION,
            previewImage: './assets/widget-preview.png',
            minWidth: '250dp',
            minHeight: '110dp',
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            updatePeriodMillis: 30 * 60 * 1000,
          },
        ],
      },
    ],
  ],
};

export default config;
