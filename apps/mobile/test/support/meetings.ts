import { createHash, randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { SPEECH_BYTES } from './device/audioFiles';
import { createServerRecord, type TestAccount } from './server';
import { readResponse, serializeFormData } from '../../src/api/client';
import type { CreateFieldsByType, Meeting } from '../../src/api/types';

type MeetingFields = Partial<CreateFieldsByType['meeting']>;

/** Creates "Pricing call", which starts now. */
export function createMeeting(account: TestAccount, fields: MeetingFields = {}): Promise<Meeting> {
  const startsAt = new Date().toISOString();
  return createServerRecord(account, 'meeting', { title: 'Pricing call', startsAt, ...fields });
}

export function getServerMeeting({ api }: TestAccount, id: string): Promise<Meeting> {
  return readResponse(api.GET('/meetings/{id}', { params: { path: { id } } }));
}

/**
 * Creates a meeting with the test server's fixed transcript: two speakers, and the steps "Send the
 * revised proposal", "Call the supplier" and "Update the project budget".
 */
export async function createReadyMeeting(
  account: TestAccount,
  fields?: MeetingFields,
): Promise<Meeting> {
  const { id } = await createMeeting(account, fields);
  await uploadAudio(account, id, SPEECH_BYTES);
  return waitForStatus(account, id, 'ready');
}

/** Creates a meeting whose audio cannot be decoded. */
export async function createFailedMeeting(account: TestAccount): Promise<Meeting> {
  const { id } = await createMeeting(account);
  await uploadAudio(account, id, Buffer.from('not audio'));
  return waitForStatus(account, id, 'failed');
}

async function uploadAudio({ api }: TestAccount, id: string, audio: Buffer): Promise<void> {
  const chunk = new Blob([new Uint8Array(audio)]);
  await readResponse(
    api.POST('/meetings/{id}/audio', {
      params: { path: { id } },
      body: {
        uploadId: randomUUID(),
        offset: 0,
        totalBytes: audio.length,
        chunkSha256: createHash('sha256').update(audio).digest('hex'),
        chunk: '',
      },
      bodySerializer: (body) => serializeFormData({ ...body, chunk }),
    }),
  );
}

async function waitForStatus(
  account: TestAccount,
  id: string,
  status: Meeting['status'],
): Promise<Meeting> {
  await waitFor(async () => expect(await getServerMeeting(account, id)).toMatchObject({ status }));
  return getServerMeeting(account, id);
}
