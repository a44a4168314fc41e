import { EmptyFileError, sendUpload, type UploadContext } from './sendUpload';
import { findNextUpload, type Upload, type UploadSource } from './uploads';
import { readResponse } from '../api/client';
import { ApiError, isPermanentError, NetworkError } from '../api/errors';
import { sortItems } from '../lib/collections';
import { createRetryingRunner } from '../lib/retry';
import { createStoredCollection, ignoreStorageError } from '../lib/storedValues';

type Options = UploadContext & {
  /** Returns the title for a meeting whose own creation never reached the server. */
  getFallbackTitle: () => string;
  /** Called with the stored uploads at once, and then after every change. */
  onChange: (uploads: readonly Upload[]) => void;
};

export type UploadQueue = {
  /** Stores source without listing it, so that the launch after a crash finds it as recovered. */
  registerUpload: (source: UploadSource) => void;
  enqueueUpload: (source: UploadSource) => void;
  /** Also deletes the file. */
  removeUpload: (source: UploadSource) => Promise<void>;
};

/** Sends the account's audio, one file at a time, until session.signal aborts. */
export function startUploadQueue(options: Options): UploadQueue {
  const { session, device, getFallbackTitle, onChange } = options;
  const storedUploads = createStoredCollection<Upload>(session.storage, 'uploads');
  const uploadsById = new Map(storedUploads.readAll().map((upload) => [upload.id, upload]));

  const listUploads = () =>
    sortItems(uploadsById.values(), (upload) => Date.parse(upload.recordedAt));
  const getNextUpload = () => findNextUpload(listUploads(), session.store.getState().mutations);

  function saveUpload(upload: Upload): void {
    // With full storage the upload must still run, because it frees the file's space.
    ignoreStorageError(() => storedUploads.write(upload.id, upload));
    uploadsById.set(upload.id, upload);
    onChange(listUploads());
  }

  function updateUpload(id: string, changes: Partial<Upload>): void {
    const upload = uploadsById.get(id);
    if (upload) saveUpload({ ...upload, ...changes });
  }

  async function removeUpload({ id, path }: UploadSource): Promise<void> {
    storedUploads.remove(id);
    uploadsById.delete(id);
    onChange(listUploads());
    await device.audioFiles.deleteFile(path);
  }

  async function deliverUpload(upload: Upload): Promise<void> {
    const sendFile = () =>
      sendUpload(options, upload, (progress) => updateUpload(upload.id, progress));
    try {
      await sendFile();
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 404)) throw error;
      // The meeting's creation was rejected or discarded. The server handles a deleted one itself.
      const body = { id: upload.meetingId, title: getFallbackTitle(), startsAt: upload.recordedAt };
      await readResponse(session.api.POST('/meetings', { body }));
      await sendFile();
    }
    updateUpload(upload.id, { percent: 100 });
    // Until the pull, only the upload keeps the cached meeting from showing as recording.
    if (!(await session.pullChanges())) throw new NetworkError('pullChanges failed after upload');
  }

  const requestRun = createRetryingRunner(async () => {
    for (let upload = getNextUpload(); upload; upload = getNextUpload()) {
      try {
        await deliverUpload(upload);
        await removeUpload(upload);
      } catch (error) {
        if (error instanceof EmptyFileError) updateUpload(upload.id, { state: 'empty' });
        else if (isRefusal(error)) updateUpload(upload.id, { state: 'refused' });
        else throw error;
      }
    }
  }, session.signal);

  session.store.subscribe((state, previousState) => {
    if (state.mutations !== previousState.mutations) void requestRun();
  });
  device.network.watchConnection(requestRun, session.signal);
  device.system.watchForeground(requestRun, session.signal);
  onChange(listUploads());
  void requestRun();

  return {
    registerUpload: (source) => storedUploads.write(source.id, buildUpload(source, 'recovered')),
    enqueueUpload(source) {
      saveUpload(buildUpload(source, 'queued'));
      void requestRun();
    },
    removeUpload,
  };
}

function buildUpload(source: UploadSource, state: Upload['state']): Upload {
  return { ...source, state, receivedBytes: 0, percent: 0 };
}

/** A chunk that was corrupted in transit gets a 422 too, but sending it again can succeed. */
function isRefusal(error: unknown): boolean {
  return isPermanentError(error) && !error.fieldErrors.chunkSha256?.includes('checksum_mismatch');
}
