import { ExtensionStorage } from '@bacons/apple-targets';
import { Platform } from 'react-native';

import { androidWidgets } from './androidWidgets';
import { APP_GROUP, TIMELINE_KEY, WIDGET_NAME } from '../lib/nativeIdentifiers';
import type { WidgetEntry } from '../lib/widgetTimeline';

export type Widgets = {
  /** Replaces the stored timeline and redraws. With an empty one, a widget shows its placeholder. */
  setTimeline: (timeline: WidgetEntry[]) => Promise<void>;
};

const iosWidgets: Widgets = {
  async setTimeline(timeline) {
    new ExtensionStorage(APP_GROUP).set(TIMELINE_KEY, JSON.stringify(timeline));
    ExtensionStorage.reloadWidget(WIDGET_NAME);
  },
};

export const nativeWidgets: Widgets = Platform.OS === 'ios' ? iosWidgets : androidWidgets;
