import { createI18n } from '../../src/i18n/createI18n';
import { APP_GROUP, TIMELINE_KEY, WIDGET_NAME } from '../../src/lib/nativeIdentifiers';
import { buildPlaceholderEntry } from '../../src/lib/widgetTimeline';

const timeline = [buildPlaceholderEntry(createI18n('en').t)];

/** Loads the iOS adapter over a mock of the native module, which the library reads at import. */
function loadWidgets() {
  const nativeModule = { setString: jest.fn(), reloadWidget: jest.fn() };
  jest.resetModules();
  globalThis.expo.modules.ExtensionStorage = nativeModule;
  const { nativeWidgets: widgets } = jest.requireActual<typeof import('../../src/device/widgets')>(
    '../../src/device/widgets',
  );
  return { widgets, nativeModule };
}

it("stores the timeline as a JSON string in the app group's UserDefaults", async () => {
  const { widgets, nativeModule } = loadWidgets();

  await widgets.setTimeline(timeline);

  expect(nativeModule.setString).toHaveBeenCalledWith(
    TIMELINE_KEY,
    JSON.stringify(timeline),
    APP_GROUP,
  );
});

it('reloads the widget', async () => {
  const { widgets, nativeModule } = loadWidgets();

  await widgets.setTimeline(timeline);

  expect(nativeModule.reloadWidget).toHaveBeenCalledWith(WIDGET_NAME);
});
