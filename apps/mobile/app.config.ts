// Expo transpiles only this file. tsx loads the TypeScript modules and plugins that it names.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { buildNativeStrings } from './plugins/nativeStrings';
import { permissions } from './src/i18n/en/permissions';
import { widgets } from './src/i18n/en/widgets';
import { LANGUAGES } from './src/i18n/languages';
import { URL_SCHEME } from './src/lib/deepLinks';
import { APP_GROUP, APPLICATION_ID, WIDGET_NAME } from './src/lib/nativeIdentifiers';
import { lightColors } from './src/theme/colors';

const androidWidgetOptions = {
  fonts: [
    require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
    require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  ],
  widgets: [
    {
      name: WIDGET_NAME,
      label: '@string/widget_name',
      description: widgets.description,
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal',
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

const config: ExpoConfig = {
  name: 'Minuta',
  slug: 'minuta',
  scheme: URL_SCHEME,
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: lightColors.primary,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, buildNativeStrings(language)]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
    // expo-live-activity's plugin would set this, but it fails beside @bacons/apple-targets.
    infoPlist: { NSSupportsLiveActivities: true },
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // Apple's code for sharing data within an app group.
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would restore the encrypted storage without the key, which stays in the Keystore.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: lightColors.primary,
    },
    // Without exact alarms, a reminder can be up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Expo applies the changes of an earlier plugin later, so ours override those of the libraries.
    './plugins/withAndroidDefaultStrings.ts',
    './plugins/withAndroidShortcuts.ts',
    './plugins/withAndroidSources.ts',
    './plugins/withAppIntents.ts',
    './plugins/withoutPushEntitlement.ts',
    '@bacons/apple-targets',
    '@react-native-community/datetimepicker',
    [
      'expo-audio',
      {
        microphonePermission: permissions.microphone,
        enableBackgroundRecording: true,
        enableBackgroundPlayback: false,
      },
    ],
    // Without the scene life cycle, an app built with Xcode 27 or later crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // The app only reads, but expo-calendar reports a denial on Android without WRITE_CALENDAR.
    ['expo-calendar', { calendarPermission: permissions.calendar, remindersPermission: false }],
    'expo-font',
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: lightColors.primary }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sharing',
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 140, backgroundColor: lightColors.primary },
    ],
    'expo-web-browser',
    ['react-native-android-widget', androidWidgetOptions],
  ],
};

export default config;
