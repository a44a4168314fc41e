import type { CalendarEvent } from './calendarEvents';
import { sortItems } from './collections';
import {
  addCalendarDays,
  combineDateAndTime,
  getTimeOfDay,
  type Clock,
  type Timestamp,
} from './dates';
import { selectUpcomingMeetings } from './meetings';
import { sortTasks } from './recordOrder';
import { isTaskDue } from './tasks';
import type { Activity, Meeting, Task } from '../api/types';

const MAX_PRIORITY_COUNT = 5;

export type NextMeeting = { meeting: Meeting } | { event: CalendarEvent };

export function getDayPeriod({ now, timeZone }: Clock): 'morning' | 'afternoon' | 'evening' {
  const time = getTimeOfDay(now, timeZone);
  if (time < '05:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

/**
 * Returns the running or next one of meetings and upcomingEvents, which must be earliest first.
 * A meeting in uploadingIds has been recorded, although its record does not show that yet.
 */
export function selectNextMeeting(
  meetings: readonly Meeting[],
  upcomingEvents: readonly CalendarEvent[],
  uploadingIds: ReadonlySet<string>,
  now: Timestamp,
): NextMeeting | undefined {
  const meeting = selectUpcomingMeetings(meetings, now).find(({ id }) => !uploadingIds.has(id));
  const [event] = upcomingEvents;
  if (event && (!meeting || event.startsAt < meeting.startsAt)) return { event };
  return meeting && { meeting };
}

/** Returns the first MAX_PRIORITY_COUNT open tasks with high priority, earliest due first. */
export function selectPriorityTasks(tasks: readonly Task[]): Task[] {
  const matches = tasks.filter((task) => task.priority === 'high' && task.status === 'open');
  return sortTasks(matches).slice(0, MAX_PRIORITY_COUNT);
}

/** Returns the open tasks that are due today or overdue, earliest due first. */
export function selectDueTasks(tasks: readonly Task[], clock: Clock): Task[] {
  return sortTasks(tasks.filter((task) => isTaskDue(task, clock)));
}

/** Returns each record's last activity since the start of yesterday, latest first. */
export function selectActivitiesSinceYesterday(
  activities: readonly Activity[],
  { today, timeZone }: Clock,
): Activity[] {
  const startOfYesterday = combineDateAndTime(addCalendarDays(today, -1), '00:00', timeZone);
  const matches = activities.filter((activity) => activity.at >= startOfYesterday);

  const lastActivities = new Map<string, Activity>();
  for (const activity of sortItems(matches, ({ version }) => version)) {
    // The entityId of an import is its first contact, whose later edits must not replace it.
    lastActivities.set(activity.recordCount > 1 ? activity.id : activity.entityId, activity);
  }
  return sortItems(lastActivities.values(), (activity) => activity.at, 'descending');
}
