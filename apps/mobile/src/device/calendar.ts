import {
  EntityTypes,
  EventStatus,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
  type ExpoCalendarEvent,
} from 'expo-calendar';

import type { Timestamp } from '../lib/dates';

/** An event, or one occurrence of a series, as the phone stores it. */
export type CalendarEntry = {
  /** The phone's id of the event. All occurrences of a series share it. */
  sourceId: string;
  title: string | null;
  startsAt: Timestamp;
  endsAt: Timestamp;
  /** The start that a moved occurrence had in its series. Only iOS reports it. */
  originalStartsAt?: Timestamp;
  /** False for an occurrence that was edited apart from its series. */
  isRecurring: boolean;
  isAllDay: boolean;
  isCancelled: boolean;
  url: string | null;
  location: string | null;
  notes: string | null;
};

export type Calendar = {
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt, unless the user has already answered it. */
  requestPermission: () => Promise<void>;
  /** Lists the entries of all calendars that overlap the period. */
  listEntries: (startsAt: Timestamp, endsAt: Timestamp) => Promise<CalendarEntry[]>;
};

const formatTimestamp = (date: string | Date) => new Date(date).toISOString();

function readEntry(event: ExpoCalendarEvent): CalendarEntry {
  const { isDetached, originalStartDate, url } = event;
  return {
    // Android stores an edited occurrence as a new event, whose originalId is its series.
    sourceId: event.originalId ?? event.id,
    title: event.title,
    startsAt: formatTimestamp(event.startDate),
    endsAt: formatTimestamp(event.endDate),
    originalStartsAt:
      isDetached && originalStartDate ? formatTimestamp(originalStartDate) : undefined,
    isRecurring: Boolean(event.recurrenceRule) && !isDetached,
    isAllDay: event.allDay,
    isCancelled: event.status === EventStatus.CANCELED,
    // The iOS module removes the percent-encoding, which a Teams link needs.
    url: url ? encodeURI(url) : null,
    location: event.location,
    notes: event.notes,
  };
}

export const nativeCalendar: Calendar = {
  hasPermission: async () => (await getCalendarPermissions()).granted,
  async requestPermission() {
    await requestCalendarPermissions();
  },
  async listEntries(startsAt, endsAt) {
    // Without the entity type, iOS would also require the permission for reminders.
    const calendars = await getCalendars(EntityTypes.EVENT);
    const events = await listEvents(calendars, new Date(startsAt), new Date(endsAt));
    return events.map(readEntry);
  },
};
