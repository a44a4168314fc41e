import { shallow } from 'zustand/shallow';

import type { Device } from '../../device/Device';
import type { LocalNotification } from '../../device/notifications';

// A notification that is due within this margin is neither scheduled nor cancelled. iOS rejects a
// time that passes during the call, and a cancellation would race with the delivery.
const DELIVERY_MARGIN_MS = 5000;

export type NotificationSchedule = {
  /** Makes the system's schedule equal to notifications. Calls must not overlap. */
  replaceNotifications: (notifications: LocalNotification[]) => Promise<void>;
  /** Also removes the delivered notifications, which show the account's titles. */
  clearNotifications: () => Promise<void>;
};

/** Tracks what is scheduled, so that an edit costs native calls only for what it changed. */
export function createNotificationSchedule(
  device: Pick<Device, 'notifications' | 'system'>,
): NotificationSchedule {
  const scheduledById = new Map<string, LocalNotification>();
  let isFirstCall = true;

  const isChangeable = ({ deliverAtMs }: LocalNotification) =>
    deliverAtMs > device.system.getTimeMs() + DELIVERY_MARGIN_MS;

  return {
    async replaceNotifications(notifications) {
      // scheduledById does not have the notifications of an earlier launch.
      if (isFirstCall) await device.notifications.cancelAllScheduled();
      isFirstCall = false;

      const expectedIds = new Set(notifications.map(({ id }) => id));
      for (const [id, notification] of scheduledById) {
        if (expectedIds.has(id)) continue;
        if (isChangeable(notification)) await device.notifications.cancelNotification(id);
        scheduledById.delete(id);
      }
      for (const notification of notifications.filter(isChangeable)) {
        if (shallow(notification, scheduledById.get(notification.id))) continue;
        await device.notifications.scheduleNotification(notification);
        scheduledById.set(notification.id, notification);
      }
    },
    async clearNotifications() {
      await device.notifications.cancelAllScheduled();
      scheduledById.clear();
      await device.notifications.dismissAllDelivered();
    },
  };
}
