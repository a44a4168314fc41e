import { describeCountdown } from '../../src/i18n/countdown';
import { createI18n } from '../../src/i18n/createI18n';
import { createFormatters } from '../../src/i18n/formatters';
import { createClock } from '../../src/lib/dates';

const { t } = createI18n('en');
const clock = createClock(new Date('2027-01-11T23:00:20Z'), 'UTC');
const formatters = createFormatters(t, { language: 'en', region: 'US', clock });

it.each([
  ['2027-01-11T23:00:00.000Z', 'Now'],
  ['2027-01-11T23:01:00.000Z', 'in 1\u00a0min'],
  ['2027-01-12T00:30:00.000Z', 'in 1\u00a0h 30\u00a0min'],
  ['2027-01-12T15:00:00.000Z', 'in 1 day'],
  ['2027-01-13T08:00:00.000Z', 'in 2 days'],
])('describes a start at %s as %j', (startsAt, expectedText) => {
  expect(describeCountdown(t, formatters, startsAt, clock)).toBe(expectedText);
});
