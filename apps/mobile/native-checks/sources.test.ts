import { readdirSync } from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, MODULES_DIRECTORY, readText } from './support/project';
import { findSyntaxErrorLines, readPropertyTypes } from './support/swift';
import { buildNativeStrings } from '../plugins/nativeStrings';
import { createI18n } from '../src/i18n/createI18n';
import { shortcuts } from '../src/i18n/en';
import { LANGUAGES } from '../src/i18n/languages';
import { SHORTCUT_IDS, SHORTCUT_URLS } from '../src/lib/deepLinks';
import { APP_GROUP, APPLICATION_ID, TIMELINE_KEY, WIDGET_NAME } from '../src/lib/nativeIdentifiers';
import { buildPlaceholderEntry } from '../src/lib/widgetTimeline';

const SWIFT_TYPES: Record<string, string> = { number: 'Double', string: 'String' };

const readSource = (filePath: string) => readText(APP_DIRECTORY, filePath);

const swiftPaths = ['targets/widget', 'plugins/ios'].flatMap((directory) =>
  readdirSync(path.join(APP_DIRECTORY, directory))
    .filter((name) => name.endsWith('.swift'))
    .map((name) => `${directory}/${name}`),
);

it.each(swiftPaths)('parses %s', (filePath) => {
  expect(findSyntaxErrorLines(readSource(filePath))).toEqual([]);
});

it.each(['struct A { var b: [C }', 'func a( {'])('reports the syntax error in %j', (source) => {
  expect(findSyntaxErrorLines(source)).toContain(1);
});

it("decodes each key of the timeline's JSON with its type", () => {
  const entry = buildPlaceholderEntry(createI18n('en').t);
  const expectedTypes = Object.entries(entry).map(([key, value]) => [
    key,
    SWIFT_TYPES[typeof value],
  ]);

  const types = readPropertyTypes(readSource('targets/widget/WidgetEntry.swift'), 'WidgetEntry');

  expect(types).toEqual(Object.fromEntries(expectedTypes));
});

it.each(['LiveActivityAttributes', 'ContentState'])(
  'declares only properties of %s that expo-live-activity encodes',
  (structName) => {
    const librarySource = readText(
      MODULES_DIRECTORY,
      'expo-live-activity/ios/LiveActivityAttributes.swift',
    );
    const source = readSource('targets/widget/LiveActivityAttributes.swift');

    expect(readPropertyTypes(librarySource, structName)).toMatchObject(
      readPropertyTypes(source, structName),
    );
  },
);

it.each([
  ['targets/widget/StoredTimelineProvider.swift', `appGroup = "${APP_GROUP}"`],
  ['targets/widget/StoredTimelineProvider.swift', `timelineKey = "${TIMELINE_KEY}"`],
  ['targets/widget/TodayWidget.swift', `kind: "${WIDGET_NAME}"`],
  ['plugins/android/ShortcutActivity.java', `package ${APPLICATION_ID};`],
  [`plugins/android/widget/${WIDGET_NAME}.java`, `package ${APPLICATION_ID}.widget;`],
  [`plugins/android/widget/${WIDGET_NAME}.java`, `TIMELINE_FILE_NAME = "${TIMELINE_KEY}"`],
])('%s has %s', (filePath, expectedText) => {
  expect(readSource(filePath)).toContain(expectedText);
});

it.each(LANGUAGES)("gives the widget extension the app's %s texts", (language) => {
  const { t } = createI18n(language);
  const expectedLines = (['name', 'description', 'placeholder'] as const).map(
    (key) => `"widget_${key}" = "${t(`widgets.${key}`)}";\n`,
  );

  const strings = readSource(`targets/widget/${language}.lproj/Localizable.strings`);

  expect(strings).toBe(expectedLines.join(''));
});

describe('App Intents', () => {
  const source = readSource('plugins/ios/MinutaShortcuts.swift');

  it.each(SHORTCUT_IDS)('open the deep link of the %s shortcut', (id) => {
    expect(source).toContain(`openLink("${SHORTCUT_URLS[id]}`);
  });

  it.each(Object.values(shortcuts.phrases))('declare the phrase %j', (phrase) => {
    expect(source).toContain(`"${phrase.replace('Minuta', '\\(.applicationName)')}"`);
  });

  it('use exactly the keys that are translated', () => {
    const expectedKeys = Object.keys(buildNativeStrings('en').ios['Localizable.strings']);

    expect(new Set(source.match(/(?<=")[a-z]+_[a-z]+(?=")/g))).toEqual(new Set(expectedKeys));
  });
});
