import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import {
  APP_DIRECTORY,
  createTemporaryDirectory,
  MODULES_DIRECTORY,
  readText,
  runExpo,
} from './support/project';
import { buildNativeStrings } from '../plugins/nativeStrings';
import { LANGUAGES } from '../src/i18n/languages';
import { SHORTCUT_IDS, SHORTCUT_URLS } from '../src/lib/deepLinks';
import { APP_GROUP, APPLICATION_ID } from '../src/lib/nativeIdentifiers';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src', 'targets'];

const projectDirectory = createTemporaryDirectory();

// Prebuild writes into its project, so it runs on a copy.
beforeAll(() => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(MODULES_DIRECTORY, path.join(projectDirectory, 'node_modules'));
  runExpo(projectDirectory, ['prebuild', '--no-install']);
});

describe('iOS', () => {
  const readFile = (filePath: string) => readText(projectDirectory, 'ios', filePath);
  const readInfoPlist = () => plist.parse(readFile('Minuta/Info.plist'));
  const readXcodeProject = () => readFile('Minuta.xcodeproj/project.pbxproj');

  it('has the app and the widget extension as its targets', () => {
    const productNames = readXcodeProject().match(/(?<=productName = )\w+/g);

    expect(productNames?.sort()).toEqual(['Minuta', 'MinutaWidgets']);
  });

  it('embeds the widget extension in the app', () => {
    expect(readXcodeProject()).toContain('MinutaWidgets.appex in Embed Foundation Extensions');
  });

  it('compiles the App Intents', () => {
    expect(readXcodeProject()).toContain('MinutaShortcuts.swift in Sources');
  });

  it('bundles the translations of the Siri phrases as one build file', () => {
    const buildFiles = readXcodeProject().match(/AppShortcuts\.strings in Resources \*\/ = /g);

    expect(buildFiles).toHaveLength(1);
  });

  it.each(['Minuta/Minuta.entitlements', '.targets/MinutaWidgets/generated.entitlements'])(
    'has the app group as the only entitlement in %s',
    (filePath) => {
      expect(plist.parse(readFile(filePath))).toEqual({
        'com.apple.security.application-groups': [APP_GROUP],
      });
    },
  );

  it('has audio as the only background mode', () => {
    expect(readInfoPlist().UIBackgroundModes).toEqual(['audio']);
  });

  it('adopts the scene life cycle', () => {
    const { UISceneConfigurations } = readInfoPlist().UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  it('supports live activities', () => {
    expect(readInfoPlist().NSSupportsLiveActivities).toBe(true);
  });

  it('registers the URL scheme', () => {
    expect(readInfoPlist().CFBundleURLTypes[0].CFBundleURLSchemes).toContain('minuta');
  });

  it('declares only the permissions that the app uses', () => {
    const keys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      // expo-dev-client removes this one from a release build.
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
    ]);
  });

  describe.each(LANGUAGES)('in %s', (language) => {
    const readStrings = (name: string) => readFile(`Minuta/Supporting/${language}.lproj/${name}`);

    it('has a variant of AppShortcuts.strings', () => {
      expect(readXcodeProject()).toContain(
        `name = ${language}; path = Minuta/Supporting/${language}.lproj/AppShortcuts.strings`,
      );
    });

    it.each(['InfoPlist', 'Localizable'])('bundles %s.strings', (name) => {
      expect(readXcodeProject()).toContain(`path = ${language}.lproj/${name}.strings`);
    });

    it.each([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSMicrophoneUsageDescription',
    ] as const)('translates %s', (key) => {
      const expectedText = buildNativeStrings(language).ios[key];

      expect(readStrings('InfoPlist.strings')).toContain(`${key} = "${expectedText}";`);
    });

    it("has the app's name in each Siri phrase", () => {
      const phrases = readStrings('AppShortcuts.strings').match(/= ".*\$\{applicationName\}.*";/g);

      expect(phrases).toHaveLength(SHORTCUT_IDS.length);
    });
  });
});

describe('Android', () => {
  const sourceDirectory = path.join(projectDirectory, 'android/app/src/main');
  const readFile = (filePath: string) => readText(sourceDirectory, filePath);

  it('declares only the permissions that the app uses', async () => {
    const manifestPath = path.join(sourceDirectory, 'AndroidManifest.xml');
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);

    const names = manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(names).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
  });

  it.each([
    ['the recording service', 'android:foregroundServiceType="microphone"'],
    ['the URL scheme', 'android:scheme="minuta"'],
    ['the widget', 'android:name=".widget.TodayWidget"'],
    ['the shortcuts', 'android:resource="@xml/shortcuts"'],
    ["the shortcuts' activity", `android:name="${APPLICATION_ID}.ShortcutActivity"`],
  ])('registers %s', (_name, expectedAttribute) => {
    expect(readFile('AndroidManifest.xml')).toContain(expectedAttribute);
  });

  it('updates the widget every 30 minutes', () => {
    expect(readFile('res/xml/widgetprovider_todaywidget.xml')).toContain(
      'updatePeriodMillis="1800000"',
    );
  });

  it("replaces the library's widget provider with ours", () => {
    const source = readFile(`java/${APPLICATION_ID.replaceAll('.', '/')}/widget/TodayWidget.java`);

    expect(source).toBe(readText(APP_DIRECTORY, 'plugins/android/widget/TodayWidget.java'));
  });

  it.each(Object.values(SHORTCUT_URLS))('has a shortcut to %s', (url) => {
    expect(readFile('res/xml/shortcuts.xml')).toContain(`android:data="${url}"`);
  });

  it.each(['values', ...LANGUAGES.map((language) => `values-b+${language}`)])(
    'has each translatable string in %s',
    (directory) => {
      const names = readFile(`res/${directory}/strings.xml`).match(/(?<=name=")\w+(?=">)/g);

      expect(names).toEqual(expect.arrayContaining(Object.keys(buildNativeStrings('en').android)));
    },
  );
});
