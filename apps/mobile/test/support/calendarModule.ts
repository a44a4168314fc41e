import type { Calendar } from '../../src/device/calendar';
import { addMinutes } from '../../src/lib/dates';

/** Replaces expo-calendar's native module, below the library's JavaScript. */
export const calendarModule = {
  ExpoCalendar: class {},
  ExpoCalendarEvent: class {},
  ExpoCalendarAttendee: class {},
  ExpoCalendarReminder: class {},
  getCalendarPermissions: jest.fn(),
  requestCalendarPermissions: jest.fn(),
  getCalendars: async () => [{ id: '1' }],
  listEvents: jest.fn(),
};

/** Builds an event with the properties that the iOS and Android modules both report. */
export function buildNativeEvent(startDate: string, fields: object = {}) {
  return {
    id: '7',
    title: 'Weekly sync',
    startDate,
    endDate: addMinutes(startDate, 45),
    allDay: false,
    status: 'confirmed',
    recurrenceRule: null,
    location: null,
    notes: null,
    ...fields,
  };
}

/** expo-calendar looks its native module up on import, so the adapter is loaded afterwards. */
export function loadNativeCalendar(): Calendar {
  // jest-expo presents itself as Expo Go, where expo-calendar ignores its native module.
  jest.doMock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
  globalThis.expo.modules.CalendarNext = calendarModule;
  return jest.requireActual('../../src/device/calendar').nativeCalendar;
}
