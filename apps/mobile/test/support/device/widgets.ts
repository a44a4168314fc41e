import type { Widgets } from '../../../src/device/widgets';
import type { WidgetEntry } from '../../../src/lib/widgetTimeline';

export type TestWidgets = Widgets & { getTimeline: () => WidgetEntry[] };

export function createTestWidgets(): TestWidgets {
  let storedTimeline: WidgetEntry[] = [];

  return {
    getTimeline: () => storedTimeline,
    async setTimeline(timeline) {
      storedTimeline = timeline;
    },
  };
}
