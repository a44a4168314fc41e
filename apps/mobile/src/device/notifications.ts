import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
  deliverAtMs: number;
};

export type Notifications = {
  /** Sets how notifications are presented. Android's settings list them under channelName. */
  configurePresentation: (channelName: string) => Promise<void>;
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt, unless the user has already answered it. */
  requestPermission: () => Promise<boolean>;
  /** Replaces a scheduled notification with the same id. iOS rejects a past deliverAtMs. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  cancelAllScheduled: () => Promise<void>;
  dismissAllDelivered: () => Promise<void>;
};

const CHANNEL_ID = 'reminders';

export const nativeNotifications: Notifications = {
  async configurePresentation(channelName) {
    // Without a handler, a notification that is due while the app is open is dropped.
    ExpoNotifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS === 'android') {
      await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: ExpoNotifications.AndroidImportance.HIGH,
      });
    }
  },
  hasPermission: async () => (await ExpoNotifications.getPermissionsAsync()).granted,
  async requestPermission() {
    // On Android, a request can pause the app even when the permission is granted.
    if (await nativeNotifications.hasPermission()) return true;
    const ios = { allowAlert: true, allowSound: true };
    return (await ExpoNotifications.requestPermissionsAsync({ ios })).granted;
  },
  async scheduleNotification({ id, title, body, url, deliverAtMs }) {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { url }, sound: true },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: deliverAtMs,
        channelId: CHANNEL_ID,
      },
    });
  },
  cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,
  cancelAllScheduled: ExpoNotifications.cancelAllScheduledNotificationsAsync,
  dismissAllDelivered: ExpoNotifications.dismissAllNotificationsAsync,
};
