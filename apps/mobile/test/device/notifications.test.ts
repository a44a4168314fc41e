import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotifications, type LocalNotification } from '../../src/device/notifications';

// Under jest-expo the library would detect Expo Go and print a warning.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
// The library's JavaScript runs, so the tests assert the arguments that its native modules receive.
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  // Jest resolves the iOS variant of this function, which does nothing.
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const scheduler = jest.requireMock('expo-notifications/build/NotificationScheduler');
const permissions = jest.requireMock('expo-notifications/build/NotificationPermissionsModule');
const expoNotifications = jest.requireMock('expo-notifications');

const reminder: LocalNotification = {
  id: 'meeting-1',
  title: 'Kickoff',
  body: 'Starts in 10 min',
  url: 'minuta://meetings/1',
  deliverAtMs: Date.parse('2027-01-15T12:50:00Z'),
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it('schedules a notification under its id, with its link and a date trigger', async () => {
  await nativeNotifications.scheduleNotification(reminder);

  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    reminder.id,
    { title: reminder.title, body: reminder.body, data: { url: reminder.url }, sound: true },
    { type: 'date', timestamp: reminder.deliverAtMs, channelId: 'reminders' },
  );
});

it('cancels a notification by its id', async () => {
  await nativeNotifications.cancelNotification(reminder.id);

  expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith(reminder.id);
});

it('requests alerts and sounds but no badge on iOS', async () => {
  await nativeNotifications.requestPermission();

  expect(permissions.requestPermissionsAsync).toHaveBeenCalledWith({
    allowAlert: true,
    allowSound: true,
  });
});

it('does not request a permission that is granted', async () => {
  permissions.getPermissionsAsync.mockResolvedValueOnce({ granted: true });

  expect(await nativeNotifications.requestPermission()).toBe(true);
  expect(permissions.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a denied permission', async () => {
  expect(await nativeNotifications.requestPermission()).toBe(false);
});

it('creates a channel of high importance on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await nativeNotifications.configurePresentation('Lembretes');

  expect(expoNotifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
    name: 'Lembretes',
    importance: AndroidImportance.HIGH,
  });
});

it('shows a notification that is due while the app is in the foreground', async () => {
  await nativeNotifications.configurePresentation('Reminders');

  const [{ handleNotification }] = expoNotifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});
