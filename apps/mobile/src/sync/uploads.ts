import { dependsOnRecord, findNextMutation, isPending, type Mutation } from './mutations';

/** An audio file on the phone, and the meeting that it belongs to. */
export type UploadSource = {
  id: string;
  meetingId: string;
  /** Identifies the file to AudioFiles. */
  path: string;
  /** ISO 8601 with the local offset, against which the server resolves spoken dates. */
  recordedAt: string;
};

/** Audio that the server has not acknowledged yet. This is also its stored format. */
export type Upload = UploadSource & {
  /** Only a queued upload is sent. The others wait for the user's decision. */
  state: 'queued' | 'recovered' | 'refused' | 'empty';
  receivedBytes: number;
  percent: number;
};

export function needsUserAction(
  upload: Upload,
): upload is Upload & { state: Exclude<Upload['state'], 'queued'> } {
  return upload.state !== 'queued';
}

/** Returns the oldest queued upload whose meeting has no mutation that can still be sent. */
export function findNextUpload(
  uploads: readonly Upload[],
  mutations: readonly Mutation[],
): Upload | undefined {
  // Mutations behind a rejected creation stay pending, and must not hold audio back forever.
  const awaitedMutations = findNextMutation(mutations) ? mutations.filter(isPending) : [];
  return uploads.find(
    ({ state, meetingId }) =>
      state === 'queued' &&
      !awaitedMutations.some((mutation) => dependsOnRecord(mutation, meetingId)),
  );
}
