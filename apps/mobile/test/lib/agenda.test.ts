import { selectAgendaMeetings } from '../../src/lib/agenda';
import { addMinutes } from '../../src/lib/dates';
import { NOW } from '../support/agenda';
import { buildRecord } from '../support/records';

const meeting = buildRecord('meeting', {
  title: 'Review',
  startsAt: addMinutes(NOW, 60),
  durationMin: 30,
});

it('orders meetings and calendar events by start time', () => {
  const event = {
    id: 'event',
    title: 'Dentist',
    startsAt: NOW,
    durationMin: 30,
    callUrl: null,
    location: null,
  };

  const items = selectAgendaMeetings([meeting], [event], new Set(), NOW);

  expect(items.map((item) => item.title)).toEqual(['Dentist', 'Review']);
});

it('omits a meeting whose audio waits on the phone', () => {
  expect(selectAgendaMeetings([meeting], [], new Set([meeting.id]), NOW)).toEqual([]);
});

it('marks a meeting with a requested bot', () => {
  const [item] = selectAgendaMeetings(
    [{ ...meeting, status: 'bot_requested' }],
    [],
    new Set(),
    NOW,
  );

  expect(item?.isBotRequested).toBe(true);
});
