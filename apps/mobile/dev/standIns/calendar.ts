import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';

import type { Calendar, CalendarEntry } from '../../src/device/calendar';
import { addMinutes } from '../../src/lib/dates';

const SAMPLE_EVENTS = [
  { title: 'Team check-in', dayOffset: 0, hour: 17, location: 'https://meet.example.com/team' },
  { title: 'Lunch with Inês', dayOffset: 1, hour: 13, location: 'Mercado da Ribeira' },
  { title: 'Quarterly forecast', dayOffset: 3, hour: 10, location: 'Room 2' },
];

/** A browser has no calendar, so this one holds a few sample events. */
export const browserCalendar: Calendar = {
  hasPermission: async () => true,
  requestPermission: async () => {},
  listEntries: async () =>
    SAMPLE_EVENTS.map(({ title, dayOffset, hour, location }, index): CalendarEntry => {
      const startsAt = setHours(addDays(startOfToday(), dayOffset), hour).toISOString();
      return {
        sourceId: String(index),
        title,
        startsAt,
        endsAt: addMinutes(startsAt, 45),
        isRecurring: false,
        isAllDay: false,
        isCancelled: false,
        url: null,
        location,
        notes: null,
      };
    }),
};
