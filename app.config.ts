// Lets Node load the TypeScript plugins.
import 'tsx/cjs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { withBackupExclusion } from './plugins/withBackupExclusion';
import { withNotificationIcon } from './plugins/withNotificationIcon';

const BACKGROUND_COLOR = '#121212';
const ACCENT_COLOR = '#E4FB3C';

const NOTIFEE_MAVEN_REPOSITORY = path.join(
  path.dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

const TRANSLATED_LANGUAGES = ['es', 'fr', 'de', 'pt-BR'];

/** Expo's template and Notifee declare these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_FULL_SCREEN_INTENT',
];

const apiUrl = process.env.API_URL ?? 'http://127.0.0.1:8000';
const applicationId = process.env.APPLICATION_ID ?? 'app.rollcall';

const cameraPermission = 'Rollcall uses the camera to take photos of your sessions and of parks.';

/** `assetDirectory` is relative to the Expo project: the root, or a dev entry's directory. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  return {
    name: 'Rollcall',
    slug: 'rollcall',
    scheme: 'rollcall',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: BACKGROUND_COLOR,
    icon: `${assetDirectory}/icon.png`,
    locales: Object.fromEntries(
      TRANSLATED_LANGUAGES.map((language) => [
        language,
        `${assetDirectory}/permissionTexts/${language}.json`,
      ]),
    ),
    ios: {
      bundleIdentifier: applicationId,
      infoPlist: {
        // Only a build that talks to a local server may use cleartext.
        NSAppTransportSecurity: { NSAllowsLocalNetworking: apiUrl.startsWith('http:') },
      },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: ACCENT_COLOR,
      },
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Rollcall uses your location to show nearby parks and to check you in when you arrive.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
      [
        'expo-image-picker',
        {
          photosPermission: 'Rollcall adds the photos that you pick to your sessions and to parks.',
          cameraPermission,
          microphonePermission: false,
        },
      ],
      [
        'expo-build-properties',
        {
          // Notifee ships its core library in a Maven repository inside its npm package.
          android: { extraMavenRepos: [NOTIFEE_MAVEN_REPOSITORY] },
          // An app that Xcode 27 builds without the scene life cycle stops at launch.
          ios: { enableSceneSupport: true },
        },
      ],
      ['expo-localization', { supportedLocales: ['en', ...TRANSLATED_LANGUAGES] }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
    ],
    extra: {
      apiUrl,
      links: { support: process.env.SUPPORT_URL, privacyPolicy: process.env.PRIVACY_POLICY_URL },
    },
  };
}

export default withNotificationIcon(
  withBackupExclusion(createAppConfig('./assets')),
  'assets/notification-icon.xml',
);
