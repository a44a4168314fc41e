import { File, Paths } from 'expo-file-system';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { AndroidWidgetView } from './AndroidWidgetView';
import { nativeSystem } from './system';
import type { Widgets } from './widgets';
import { createI18n } from '../i18n/createI18n';
import { resolveLanguage } from '../i18n/languages';
import { TIMELINE_KEY, WIDGET_NAME } from '../lib/nativeIdentifiers';
import { buildPlaceholderEntry, findCurrentEntry, type WidgetEntry } from '../lib/widgetTimeline';
import { darkColors, lightColors } from '../theme/colors';

// plugins/android/widget/TodayWidget.java reads this file too, to set an alarm for the next entry.
const getTimelineFile = () => new File(Paths.document, TIMELINE_KEY);

function readTimeline(): WidgetEntry[] {
  try {
    return JSON.parse(getTimelineFile().textSync()) as WidgetEntry[];
  } catch {
    // The file is missing before the first sign-in, and truncated after a crash during a write.
    return [];
  }
}

function buildSystemLanguagePlaceholder(): WidgetEntry {
  const language = resolveLanguage('system', nativeSystem.getRegionalSettings().languageCodes);
  return buildPlaceholderEntry(createI18n(language).t);
}

function renderCurrentEntry(): WidgetRepresentation {
  const entry = findCurrentEntry(readTimeline(), Date.now()) ?? buildSystemLanguagePlaceholder();
  return {
    light: <AndroidWidgetView entry={entry} colors={lightColors} />,
    dark: <AndroidWidgetView entry={entry} colors={darkColors} />,
  };
}

export const androidWidgets: Widgets = {
  async setTimeline(timeline) {
    getTimelineFile().write(JSON.stringify(timeline));
    await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderCurrentEntry });
  },
};

/** Registers the headless task with which Android redraws the widget while the app is closed. */
export function registerWidgetTask(): void {
  registerWidgetTaskHandler(async ({ renderWidget }) => renderWidget(renderCurrentEntry()));
}
