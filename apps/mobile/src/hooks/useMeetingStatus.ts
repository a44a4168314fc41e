import { useShallow } from 'zustand/react/shallow';

import { useIsOnline } from './useAccount';
import { useRecordingState } from './useRecording';
import type { Meeting } from '../api/types';
import type { Upload } from '../sync/uploads';

export type UploadProgress = {
  state: 'waiting' | 'uploading' | Exclude<Upload['state'], 'queued'>;
  percent: number;
};

export type MeetingStatus = { status: Meeting['status']; upload: UploadProgress | null };

export function getUploadProgress({ state, percent }: Upload, isOnline: boolean): UploadProgress {
  if (state !== 'queued') return { state, percent };
  return { state: isOnline ? 'uploading' : 'waiting', percent };
}

/** Returns the status to show: processing from Stop on, even before the server has the audio. */
export function useMeetingStatus({ id, status }: Pick<Meeting, 'id' | 'status'>): MeetingStatus {
  const isOnline = useIsOnline();
  const isRecording = useRecordingState(({ active }) => active?.meetingId === id);
  const upload = useRecordingState(({ uploads }) =>
    uploads.find(({ meetingId }) => meetingId === id),
  );

  if (isRecording) return { status: 'recording', upload: null };
  if (upload) return { status: 'processing', upload: getUploadProgress(upload, isOnline) };
  return { status, upload: null };
}

/** Returns the ids of the meetings whose audio is only on this phone so far. */
export function useUploadingMeetingIds(): ReadonlySet<string> {
  return useRecordingState(
    useShallow(({ uploads }) => new Set(uploads.map((upload) => upload.meetingId))),
  );
}
