import type { AgendaStore } from './agendaStore';
import { createNotificationSchedule } from './notificationSchedule';
import type { ReminderStore } from './reminderStore';
import { watchSignOut } from './watchers';
import type { LocalNotification } from '../../device/notifications';
import { buildRecordingWarning, buildReminders } from '../../lib/reminders';
import { createRetryingRunner } from '../../lib/retry';
import type { Session } from '../../sync/session';
import type { AppEnvironment } from '../appEnvironment';

/** Keeps the reminders and the recording's limit warning scheduled with the system. */
export function startNotificationSync(
  session: Session,
  agendaStore: AgendaStore,
  reminderStore: ReminderStore,
  environment: AppEnvironment,
): void {
  const { device, i18n, localeStore } = environment;
  const schedule = createNotificationSchedule(device);

  function listNotifications(): LocalNotification[] {
    const { isPermitted, isEnabled, leadTimeMin } = reminderStore.getState();
    if (!isPermitted) return [];
    const agenda = agendaStore.getState();
    const warning = agenda.recording && buildRecordingWarning(agenda.recording, i18n.t);
    const reminders = isEnabled
      ? buildReminders(agenda, leadTimeMin, i18n.t, localeStore.getState())
      : [];
    return warning ? [warning, ...reminders] : reminders;
  }

  // Runs never overlap, so the run at sign-out also removes what an unfinished one schedules.
  const syncNotifications = createRetryingRunner(async () => {
    if (session.signal.aborted) return schedule.clearNotifications();
    await device.notifications.configurePresentation(i18n.t('reminders.title'));
    // Until the first agenda is computed, the reminders of the previous launch stay scheduled.
    if (agendaStore.getState() === agendaStore.getInitialState()) return;
    await schedule.replaceNotifications(listNotifications());
  }, environment.signal);

  agendaStore.subscribe(({ recording }, previousAgenda) => {
    // The warning needs the permission also when reminders are off.
    if (recording && !previousAgenda.recording) void reminderStore.getState().requestPermission();
    void syncNotifications();
  });
  reminderStore.subscribe(syncNotifications);
  watchSignOut(session, environment, syncNotifications);
}
