import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeSharing } from '../../src/device/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = new Uint8Array([80, 75, 5, 6]);

async function shareArchive(): Promise<File> {
  await nativeSharing.shareFile({ name: 'minuta.zip', mimeType: 'application/zip', bytes: BYTES });
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

it('opens the share sheet with a file that holds the bytes', async () => {
  const file = await shareArchive();

  expect(await file.bytes()).toEqual(BYTES);
});

it('deletes the files that it has shared', async () => {
  const file = await shareArchive();

  nativeSharing.deleteSharedFiles();

  expect(file.exists).toBe(false);
});
