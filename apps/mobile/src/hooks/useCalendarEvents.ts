import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount } from './useAccount';
import { useClock } from './useLocale';
import { useRecords } from './useRecords';
import { selectUnconvertedEvents, type CalendarEvent } from '../lib/calendarEvents';
import type { CalendarState } from '../state/calendarStore';

export function useCalendar(): CalendarState {
  return useStore(useAccount().calendarStore);
}

/** Returns the running and future events that are not meetings yet, earliest first. */
export function useCalendarEvents(): CalendarEvent[] {
  const { events } = useCalendar();
  const meetings = useRecords('meeting');
  const { now } = useClock();
  return useMemo(() => selectUnconvertedEvents(events, meetings, now), [events, meetings, now]);
}
