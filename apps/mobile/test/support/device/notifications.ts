import type { LocalNotification, Notifications } from '../../../src/device/notifications';

export type TestNotifications = Notifications & {
  /** The user grants an undetermined permission when asked. */
  permission: 'undetermined' | 'granted' | 'denied';
  listScheduled: () => LocalNotification[];
};

export function createTestNotifications(): TestNotifications {
  const scheduledById = new Map<string, LocalNotification>();
  const notifications: TestNotifications = {
    permission: 'undetermined',
    listScheduled: () => Array.from(scheduledById.values()),
    configurePresentation: async () => {},
    hasPermission: async () => notifications.permission === 'granted',
    async requestPermission() {
      if (notifications.permission === 'undetermined') notifications.permission = 'granted';
      return notifications.hasPermission();
    },
    async scheduleNotification(notification) {
      scheduledById.set(notification.id, notification);
    },
    cancelNotification: async (id) => void scheduledById.delete(id),
    cancelAllScheduled: async () => scheduledById.clear(),
    dismissAllDelivered: async () => {},
  };
  return notifications;
}
