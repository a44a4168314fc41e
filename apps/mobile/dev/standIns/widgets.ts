import type { Widgets } from '../../src/device/widgets';

export const browserWidgets: Widgets = { setTimeline: async () => {} };
