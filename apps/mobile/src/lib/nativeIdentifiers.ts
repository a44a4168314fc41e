// The Swift and Java sources repeat these values. `npm run test:native` compares them.
export const APPLICATION_ID = 'app.minuta';
export const APP_GROUP = `group.${APPLICATION_ID}`;
export const WIDGET_NAME = 'TodayWidget';
/** The key in the app group's UserDefaults on iOS, and the file name on Android. */
export const TIMELINE_KEY = 'widgetTimeline';
