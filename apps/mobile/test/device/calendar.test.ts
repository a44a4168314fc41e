import { buildNativeEvent, calendarModule, loadNativeCalendar } from '../support/calendarModule';

const STARTS_AT = '2027-01-11T10:00:00.000Z';
const ORIGINAL_STARTS_AT = '2027-01-11T09:00:00.000Z';
const recurrenceRule = { frequency: 'weekly' };

const calendar = loadNativeCalendar();

it.each([
  ['a cancelled event', { status: 'canceled' }, { isCancelled: true }],
  ['an all-day event', { allDay: true }, { isAllDay: true }],
  ['an occurrence of a series', { recurrenceRule }, { sourceId: '7', isRecurring: true }],
  [
    'a moved occurrence on Android',
    { id: '8', originalId: '7' },
    { sourceId: '7', isRecurring: false },
  ],
  [
    'a moved occurrence on iOS',
    { recurrenceRule, isDetached: true, originalStartDate: ORIGINAL_STARTS_AT },
    { originalStartsAt: ORIGINAL_STARTS_AT, isRecurring: false },
  ],
  [
    'a URL that iOS has decoded',
    { url: 'https://teams.microsoft.com/meet/1?context={"Tid":1}' },
    { url: 'https://teams.microsoft.com/meet/1?context=%7B%22Tid%22:1%7D' },
  ],
])('reads %s', async (_name, nativeFields, expectedFields) => {
  calendarModule.listEvents.mockResolvedValue([buildNativeEvent(STARTS_AT, nativeFields)]);

  expect(await calendar.listEntries(STARTS_AT, STARTS_AT)).toMatchObject([expectedFields]);
});
