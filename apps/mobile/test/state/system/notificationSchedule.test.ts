import type { LocalNotification } from '../../../src/device/notifications';
import { createNotificationSchedule } from '../../../src/state/system/notificationSchedule';
import { createTestNotifications } from '../../support/device/notifications';
import { createTestSystem } from '../../support/device/system';

function buildNotification(id: string, delayMs = 60_000): LocalNotification {
  return { id, title: id, body: '', url: 'minuta://today', deliverAtMs: Date.now() + delayMs };
}

function createSchedule() {
  const device = { notifications: createTestNotifications(), system: createTestSystem() };
  return { ...device, schedule: createNotificationSchedule(device) };
}

it('removes the notifications of an earlier launch', async () => {
  const { notifications, schedule } = createSchedule();
  await notifications.scheduleNotification(buildNotification('earlier'));

  await schedule.replaceNotifications([]);

  expect(notifications.listScheduled()).toEqual([]);
});

it('does not schedule an unchanged notification again', async () => {
  const { notifications, schedule } = createSchedule();
  const notification = buildNotification('meeting');
  await schedule.replaceNotifications([notification]);
  const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');

  await schedule.replaceNotifications([{ ...notification }]);

  expect(scheduleNotification).not.toHaveBeenCalled();
});

it('does not schedule a notification whose time has passed', async () => {
  const { notifications, schedule } = createSchedule();

  await schedule.replaceNotifications([buildNotification('late', -1)]);

  expect(notifications.listScheduled()).toEqual([]);
});

it('does not cancel a notification that is about to be delivered', async () => {
  const { notifications, system, schedule } = createSchedule();
  const notification = buildNotification('meeting');
  await schedule.replaceNotifications([notification]);
  system.setTime(notification.deliverAtMs);

  await schedule.replaceNotifications([]);

  expect(notifications.listScheduled()).toEqual([notification]);
});
