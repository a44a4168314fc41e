import type { Notifications } from '../../src/device/notifications';

/** Grants the permission and delivers nothing. */
export const browserNotifications: Notifications = {
  configurePresentation: async () => {},
  hasPermission: async () => true,
  requestPermission: async () => true,
  scheduleNotification: async () => {},
  cancelNotification: async () => {},
  cancelAllScheduled: async () => {},
  dismissAllDelivered: async () => {},
};
