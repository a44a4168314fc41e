import { useSession } from './useAccount';
import type { UpdateFieldsByType } from '../api/types';
import type { CalendarEvent } from '../lib/calendarEvents';

type ConvertEvent = (event: CalendarEvent, fields?: UpdateFieldsByType['meeting']) => string;

/** Returns a function that saves event as a meeting, at most once, and returns the meeting's id. */
export function useConvertEvent(): ConvertEvent {
  const session = useSession();

  return ({ id: calendarEventKey, title, startsAt, durationMin, callUrl, location }, fields) => {
    const meetings = Array.from(session.store.getState().records.meeting.values());
    const meeting = meetings.find((other) => other.calendarEventKey === calendarEventKey);
    if (meeting) {
      session.updateRecord('meeting', meeting.id, { ...fields });
      return meeting.id;
    }
    const eventFields = { calendarEventKey, title, startsAt, durationMin, callUrl, location };
    return session.createRecord('meeting', { ...eventFields, ...fields });
  };
}
