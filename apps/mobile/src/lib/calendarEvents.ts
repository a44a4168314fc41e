import { MS_PER_DAY, type Timestamp } from './dates';
import { getMeetingEnd } from './meetings';
import type { Meeting } from '../api/types';

/** Past events are read too: an event that is absent from that period was moved or deleted. */
export const CALENDAR_PAST_DAY_COUNT = 7;
export const CALENDAR_FUTURE_DAY_COUNT = 30;

const SAME_DAY_SHIFT_MS = MS_PER_DAY / 2;

/** An event of the phone's calendars, or one occurrence of a series. */
export type CalendarEvent = {
  /** A formatted EventKey, which the event's meeting stores as calendarEventKey. */
  id: string;
  title: string;
  startsAt: Timestamp;
  durationMin: number;
  callUrl: string | null;
  location: string | null;
  originalStartsAt?: Timestamp;
  isRecurring?: boolean;
};

type EventKey = { startsAt: Timestamp; sourceId: string; title: string };

type ChangedEvent = { event: CalendarEvent; meeting: Meeting; isMoved: boolean };

export function formatEventKey({ startsAt, sourceId, title }: EventKey): string {
  return [startsAt, sourceId, title].join('|');
}

function parseEventKey(text: string): EventKey {
  const [startsAt = '', sourceId = '', ...titleParts] = text.split('|');
  return { startsAt, sourceId, title: titleParts.join('|') };
}

/** Returns the running and future events that are not meetings yet, in the order of events. */
export function selectUnconvertedEvents(
  events: readonly CalendarEvent[],
  meetings: Iterable<Meeting>,
  now: Timestamp,
): CalendarEvent[] {
  if (events.length === 0) return [];
  const allMeetings = Array.from(meetings);
  const convertedIds = new Set([
    ...allMeetings.map((meeting) => meeting.calendarEventKey),
    ...findChangedEvents(events, allMeetings, now).map(({ event }) => event.id),
  ]);
  // A meeting that was typed, or made from an e-mail invitation, has no calendarEventKey.
  const timesAndTitles = new Set(allMeetings.map((meeting) => meeting.startsAt + meeting.title));
  return events.filter(
    (event) =>
      getMeetingEnd(event) > now &&
      !convertedIds.has(event.id) &&
      !timesAndTitles.has(event.startsAt + event.title),
  );
}

/** Returns the events that were moved while their meeting was still waiting to be held. */
export function selectRescheduledEvents(
  events: readonly CalendarEvent[],
  meetings: Iterable<Meeting>,
  now: Timestamp,
): ChangedEvent[] {
  return findChangedEvents(events, Array.from(meetings), now).filter(
    ({ meeting, isMoved }) => isMoved && isMeetingPlanned(meeting),
  );
}

/** Pairs each meeting whose calendarEventKey is no longer in events with its event's new form. */
function findChangedEvents(
  events: readonly CalendarEvent[],
  meetings: Meeting[],
  now: Timestamp,
): ChangedEvent[] {
  const eventIds = new Set(events.map((event) => event.id));
  const storedKeys = new Set(meetings.map((meeting) => meeting.calendarEventKey));
  const unmatchedEvents = events.filter((event) => !storedKeys.has(event.id));
  const periodStartMs = Date.parse(now) - CALENDAR_PAST_DAY_COUNT * MS_PER_DAY;

  return meetings.flatMap((meeting) => {
    if (!meeting.calendarEventKey || eventIds.has(meeting.calendarEventKey)) return [];
    const key = parseEventKey(meeting.calendarEventKey);
    const isInPeriod = Date.parse(key.startsAt) >= periodStartMs;
    const event = isInPeriod && unmatchedEvents.find((other) => isSameEvent(other, key, meeting));
    return event ? [{ event, meeting, isMoved: event.startsAt !== key.startsAt }] : [];
  });
}

/**
 * No part of a key is stable: ids differ between phones, and iOS can give a moved occurrence a
 * new one. So event is the one of key when two of the three parts agree.
 */
function isSameEvent(event: CalendarEvent, key: EventKey, meeting: Meeting): boolean {
  const { sourceId, title } = parseEventKey(event.id);
  if (key.startsAt === event.startsAt || key.startsAt === event.originalStartsAt) {
    return sourceId === key.sourceId || title === key.title;
  }
  if (sourceId !== key.sourceId || title !== key.title) return false;

  // On another day it can also be the next occurrence, or a follow-up to a recorded meeting.
  const shiftMs = Math.abs(Date.parse(event.startsAt) - Date.parse(key.startsAt));
  return shiftMs < SAME_DAY_SHIFT_MS || (!event.isRecurring && isMeetingPlanned(meeting));
}

function isMeetingPlanned({ status }: Meeting): boolean {
  return status === 'scheduled' || status === 'bot_requested';
}
