import { addCalendarDays, createClock } from '../../src/lib/dates';

it.each([
  ['2027-03-28', 'Europe/Lisbon', 23],
  ['2027-10-31', 'Europe/Madrid', 25],
  ['2027-09-05', 'America/Santiago', 23],
])('gives %s in %s a length of %d hours', (date, timeZone, expectedHours) => {
  const clock = createClock(new Date(`${date}T12:00:00Z`), timeZone);

  expect((Date.parse(clock.startOfTomorrow) - Date.parse(clock.startOfToday)) / 3_600_000).toBe(
    expectedHours,
  );
});

it('uses the local date when UTC is already on the next day', () => {
  expect(createClock(new Date('2027-01-11T22:30:00-03:00'), 'America/Sao_Paulo').today).toBe(
    '2027-01-11',
  );
});

it('adds days across the end of a year', () => {
  expect(addCalendarDays('2026-12-31', 2)).toBe('2027-01-02');
});
