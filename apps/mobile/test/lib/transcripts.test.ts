import { findSegmentIndex, resolveSpeakerId } from '../../src/lib/transcripts';

function buildSpeakers(mergedIntoIds: Record<string, string | null>) {
  return new Map(Object.entries(mergedIntoIds).map(([id, mergedIntoId]) => [id, { mergedIntoId }]));
}

it.each([
  [0, 0],
  [1999, 0],
  [2000, 1],
  [60_000, 2],
])('finds the segment at %d ms at index %d', (positionMs, expectedIndex) => {
  const segments = [{ startMs: 500 }, { startMs: 2000 }, { startMs: 4000 }];

  expect(findSegmentIndex(segments, positionMs)).toBe(expectedIndex);
});

it('follows a chain of merged speakers', () => {
  expect(resolveSpeakerId(buildSpeakers({ a: 'b', b: 'c', c: null }), 'a')).toBe('c');
});

it('terminates on a cycle of merged speakers', () => {
  expect(resolveSpeakerId(buildSpeakers({ a: 'b', b: 'a' }), 'a')).toBe('a');
});
