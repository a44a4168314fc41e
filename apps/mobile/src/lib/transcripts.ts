import { requiredTextSchema } from './fieldSchemas';
import type { Schemas, Speaker } from '../api/types';

export type Transcript = Schemas['Transcript'];
export type Segment = Schemas['TranscriptSegment'];

const MAX_SEGMENT_LENGTH = 2000;

export const segmentTextSchema = requiredTextSchema.max(MAX_SEGMENT_LENGTH, 'too_long');

/** Returns the index of the last segment that starts at or before positionMs, or else 0. */
export function findSegmentIndex(segments: Pick<Segment, 'startMs'>[], positionMs: number): number {
  const nextIndex = segments.findIndex((segment) => segment.startMs > positionMs);
  return Math.max((nextIndex === -1 ? segments.length : nextIndex) - 1, 0);
}

/** Returns the id at the end of the merges that start at speakerId. */
export function resolveSpeakerId(
  speakers: ReadonlyMap<string, Pick<Speaker, 'mergedIntoId'>>,
  speakerId: string,
): string {
  // A queued merge and its opposite from another device form a cycle until the queue is sent.
  const visitedIds = new Set<string>();
  let id = speakerId;
  while (!visitedIds.has(id)) {
    visitedIds.add(id);
    id = speakers.get(id)?.mergedIntoId ?? id;
  }
  return id;
}

export function isSpeakerNamed({ isOwner, contactId }: Speaker): boolean {
  return isOwner || contactId !== null;
}
