import { createAgendaStore, type AgendaSources, type AgendaStore } from './agendaStore';
import { startLiveActivitySync } from './liveActivitySync';
import { startNotificationSync } from './notificationSync';
import { createReminderStore, type ReminderStore } from './reminderStore';
import { startWidgetSync } from './widgetSync';
import type { AppEnvironment } from '../appEnvironment';

export type SystemSurfaces = { agendaStore: AgendaStore; reminderStore: ReminderStore };

/** Keeps the live activity, the widgets and the notifications current, and clears them at sign-out. */
export function startSystemSurfaces(
  sources: AgendaSources,
  environment: AppEnvironment,
): SystemSurfaces {
  const { session } = sources;
  const agendaStore = createAgendaStore(sources, environment);
  const reminderStore = createReminderStore(session, environment);
  startLiveActivitySync(session, agendaStore, environment);
  startWidgetSync(session, agendaStore, environment);
  startNotificationSync(session, agendaStore, reminderStore, environment);
  return { agendaStore, reminderStore };
}
