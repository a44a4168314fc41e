import { formatRecordedAt, getMeetingDurationMin } from '../../src/lib/recordingTimes';

it.each([
  ['America/Sao_Paulo', '2027-01-08T22:30:00-03:00'],
  ['Asia/Kolkata', '2027-01-09T07:00:00+05:30'],
])('formats recordedAt with the offset of %s', (timeZone, expectedText) => {
  expect(formatRecordedAt('2027-01-09T01:30:00.000Z', timeZone)).toBe(expectedText);
});

it.each([
  [0, 5],
  [41.4, 41],
  [600, 480],
])('gives a recording of %d min the meeting duration %d', (minuteCount, expectedDurationMin) => {
  expect(getMeetingDurationMin(minuteCount * 60_000)).toBe(expectedDurationMin);
});
