import { createHash } from 'node:crypto';

import { createAudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';

import { nativeAudioFiles } from '../../src/device/audioFiles';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm: string, bytes: Uint8Array) =>
    jest.requireActual('node:crypto').subtle.digest(algorithm, bytes),
}));

const PATH = 'recording.aac';

beforeEach(() => new File(Paths.document, PATH).write('0123456789'));

it('reads a range as a form part', async () => {
  const { formPart } = await nativeAudioFiles.readChunk(PATH, 2, 3);

  expect(Buffer.from(await formPart.bytes()).toString()).toBe('234');
});

it('gives the checksum of the range', async () => {
  const { sha256 } = await nativeAudioFiles.readChunk(PATH, 2, 3);

  expect(sha256).toBe(createHash('sha256').update('234').digest('hex'));
});

it('gives a deleted file the size 0', async () => {
  await nativeAudioFiles.deleteFile(PATH);

  expect(await nativeAudioFiles.getSize(PATH)).toBe(0);
});

it('copies an imported file into the document directory', async () => {
  const pickedFile = new File(Paths.cache, 'call.mp4');
  pickedFile.write('video');

  await nativeAudioFiles.importFile(pickedFile.uri, 'import-1');

  expect(await new File(Paths.document, 'import-1').text()).toBe('video');
});

it('measures a duration once the player has loaded the file', async () => {
  const addListener = jest.fn().mockReturnValue({ remove: jest.fn() });
  (createAudioPlayer as jest.Mock).mockReturnValue({
    addListener,
    remove: jest.fn(),
    release: jest.fn(),
  });
  const measurement = nativeAudioFiles.measureDurationMs('file:///call.mp4');
  const [, onStatus] = addListener.mock.lastCall;

  onStatus({ isLoaded: true, duration: 90 });

  expect(await measurement).toBe(90_000);
});
