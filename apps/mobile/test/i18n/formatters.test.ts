import { createI18n } from '../../src/i18n/createI18n';
import { createFormatters } from '../../src/i18n/formatters';
import { createClock } from '../../src/lib/dates';

const { t } = createI18n('en');
const clock = createClock(new Date('2027-01-11T10:00:00Z'), 'UTC');
const { formatDate } = createFormatters(t, { language: 'en', region: 'US', clock });

it.each([
  ['a near date with its weekday', '2027-01-15', 'Fri,\u00a0Jan\u00a015'],
  ['a distant date without its weekday', '2027-04-08', 'Apr\u00a08'],
  ['a date of another year with that year', '2026-12-30', 'Dec\u00a030,\u00a02026'],
])('formats %s', (_description, date, expectedText) => {
  expect(formatDate(date)).toBe(expectedText);
});
