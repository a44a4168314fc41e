import { AppRegistry } from 'react-native';

import { androidWidgets, registerWidgetTask } from '../../src/device/androidWidgets';
import { createI18n } from '../../src/i18n/createI18n';
import { buildPlaceholderEntry } from '../../src/lib/widgetTimeline';

const mockFile = { text: '' };
const mockDrawWidget = jest.fn();

jest.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    textSync = () => mockFile.text;
    write = (text: string) => (mockFile.text = text);
  },
}));
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async () => [],
    drawWidgetById: (trees: object) => mockDrawWidget(trees),
  },
}));

/** Runs the task as Android does with the app closed, and returns the JSON of each theme's views. */
async function runHeadlessTask() {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTask();
  const [, getTask] = registerTask.mock.lastCall!;
  await getTask()({ widgetAction: 'WIDGET_UPDATE' });
  const [{ light, dark }] = mockDrawWidget.mock.lastCall;
  return { light: JSON.stringify(light), dark: JSON.stringify(dark) };
}

it.each(['light', 'dark'] as const)('draws the current entry in the %s theme', async (theme) => {
  const entry = buildPlaceholderEntry(createI18n('en').t);
  await androidWidgets.setTimeline([
    { ...entry, startsAtMs: 0, title: 'Earlier' },
    { ...entry, startsAtMs: Date.now(), title: 'Current' },
    { ...entry, startsAtMs: Date.now() + 60_000, title: 'Later' },
  ]);

  const views = await runHeadlessTask();

  expect(views[theme]).toContain('"text":"Current"');
});

it('draws the placeholder when the timeline is unreadable', async () => {
  mockFile.text = '[{"startsAt';

  const views = await runHeadlessTask();

  expect(views.light).toContain('Open Minuta to see your day');
});
