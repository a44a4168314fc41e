import type { RecordingContext } from './recordingContext';
import { MS_PER_MINUTE } from '../../lib/dates';
import { MAX_RECORDING_BYTES, MAX_RECORDING_MS } from '../../lib/recordingLimits';
import { formatRecordedAt } from '../../lib/recordingTimes';

// A recording that stops at the limit is slightly longer. The server has the same tolerance.
const DURATION_TOLERANCE_MS = MS_PER_MINUTE;

export type ImportedFile = { uri: string; size: number };
export type ImportRefusal = 'empty' | 'too_large' | 'too_long';

/** Queues a copy of file as the audio of meetingId, or returns why it is refused. */
export async function importAudio(
  { session, environment: { device, localeStore }, uploadQueue }: RecordingContext,
  meetingId: string,
  file: ImportedFile,
): Promise<ImportRefusal | null> {
  if (file.size === 0) return 'empty';
  if (file.size > MAX_RECORDING_BYTES) return 'too_large';
  const durationMs = await device.audioFiles.measureDurationMs(file.uri);
  if (durationMs && durationMs > MAX_RECORDING_MS + DURATION_TOLERANCE_MS) return 'too_long';

  // "Tomorrow" in the audio of a past meeting means the day after that meeting.
  const { now, timeZone } = localeStore.getState().clock;
  const startsAt = session.store.getState().records.meeting.get(meetingId)?.startsAt ?? now;
  const recordedAt = formatRecordedAt(startsAt < now ? startsAt : now, timeZone);
  const id = device.system.generateId();
  const path = `import-${id}`;
  try {
    await device.audioFiles.importFile(file.uri, path);
  } catch (error) {
    await device.audioFiles.deleteFile(path);
    throw error;
  }
  uploadQueue.enqueueUpload({ id, meetingId, path, recordedAt });
  return null;
}
