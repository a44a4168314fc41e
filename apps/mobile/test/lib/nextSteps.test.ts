import { deriveTaskId, sortSteps } from '../../src/lib/nextSteps';
import { buildRecord } from '../support/records';

it('derives the same task id in every version of the app', () => {
  expect(deriveTaskId('0b0e7c1e-5d3a-4f6b-8c2d-1a2b3c4d5e6f')).toBe(
    '510d8ad0-58d3-5081-9055-eb390d7b027a',
  );
});

it('sorts spoken steps by time, before the manual ones', () => {
  const first = buildRecord('next_step', { startMs: 900 });
  const second = buildRecord('next_step', { startMs: 10_000 });
  const manual = buildRecord('next_step');

  expect(sortSteps([manual, second, first])).toEqual([first, second, manual]);
});
