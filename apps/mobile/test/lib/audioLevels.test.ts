import { normalizeLevel } from '../../src/lib/audioLevels';

it.each([
  [-Infinity, 0],
  [-160, 0],
  [-27.5, 0.5],
  [3, 1],
])('maps %d dBFS to the level %d', (decibels, expectedLevel) => {
  expect(normalizeLevel(decibels)).toBe(expectedLevel);
});
