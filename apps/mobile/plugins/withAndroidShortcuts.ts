import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { SHORTCUT_IDS, SHORTCUT_URLS, type ShortcutId } from '../src/lib/deepLinks';
import { APPLICATION_ID } from '../src/lib/nativeIdentifiers';
import { lightColors } from '../src/theme/colors';

const ACTIVITY_NAME = `${APPLICATION_ID}.ShortcutActivity`;

/** Strokes in a 48 × 48 viewport: a microphone, a sparkle, a plus sign and a sun. */
const ICON_PATHS: Record<ShortcutId, string> = {
  record: 'M21,17 a3,3 0 0 1 6,0 v6 a3,3 0 0 1 -6,0 z M17,23 a7,7 0 0 0 14,0 M24,30 v4',
  assistant: 'M24,14 l3,7 l7,3 l-7,3 l-3,7 l-3,-7 l-7,-3 l7,-3 z',
  task: 'M24,16 v16 M16,24 h16',
  today: 'M20,24 a4,4 0 0 1 8,0 a4,4 0 0 1 -8,0 M24,14 v2 M24,32 v2 M14,24 h2 M32,24 h2',
};

function buildIconXml(id: ShortcutId): string {
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:pathData="M2,24 a22,22 0 0 1 44,0 a22,22 0 0 1 -44,0"
    android:fillColor="${lightColors.chip}" />
  <path android:pathData="${ICON_PATHS[id]}" android:strokeColor="${lightColors.accent}"
    android:strokeWidth="2" android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
`;
}

function buildShortcutsXml(): string {
  const elements = SHORTCUT_IDS.map(
    (id) => `  <shortcut android:shortcutId="${id}" android:icon="@drawable/shortcut_${id}"
    android:shortcutShortLabel="@string/shortcut_${id}">
    <intent android:action="android.intent.action.VIEW" android:data="${SHORTCUT_URLS[id]}"
      android:targetPackage="${APPLICATION_ID}" android:targetClass="${ACTIVITY_NAME}" />
  </shortcut>`,
  );
  return `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
${elements.join('\n')}
</shortcuts>
`;
}

function writeResource(platformRoot: string, resourcePath: string, xml: string): void {
  const filePath = path.join(platformRoot, 'app/src/main/res', resourcePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, xml);
}

const withShortcutResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (projectConfig) => {
      const { platformProjectRoot } = projectConfig.modRequest;
      writeResource(platformProjectRoot, 'xml/shortcuts.xml', buildShortcutsXml());
      for (const id of SHORTCUT_IDS) {
        writeResource(platformProjectRoot, `drawable/shortcut_${id}.xml`, buildIconXml(id));
      }
      return projectConfig;
    },
  ]);

const withShortcutManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = manifestConfig.modResults;
    const metadata = {
      'android:name': 'android.app.shortcuts',
      'android:resource': '@xml/shortcuts',
    };
    Object.assign(AndroidConfig.Manifest.getMainActivityOrThrow(manifest), {
      'meta-data': [{ $: metadata }],
    });

    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const attributes = {
      'android:name': ACTIVITY_NAME,
      'android:exported': 'false',
      'android:taskAffinity': '',
      'android:excludeFromRecents': 'true',
      'android:theme': '@android:style/Theme.NoDisplay',
    } as const;
    application.activity = [
      ...(application.activity ?? []).filter(({ $ }) => $['android:name'] !== ACTIVITY_NAME),
      { $: attributes },
    ];
    return manifestConfig;
  });

/** Adds the static shortcuts that a long press on the app's icon shows. */
const withAndroidShortcuts: ConfigPlugin = (config) =>
  withShortcutManifest(withShortcutResources(config));

export default withAndroidShortcuts;
