import { act, screen, waitFor } from '@testing-library/react-native';

import { MAX_RECORDING_BYTES, RECORDING_WARNING_MS } from '../../src/lib/recordingLimits';
import { buildPickedFile } from '../support/device/files';
import { listMeetingsWithAudio } from '../support/recordingClient';
import { renderSignedInApp, restartApp, waitForEmptyQueue } from '../support/renderApp';
import {
  createServerRecord,
  listServerRecords,
  registerAccount,
  type TestAccount,
} from '../support/server';
import { createTestDevice } from '../support/testDevice';
import { enterText, openTab, pressButton, pressControl, setOnline } from '../support/userActions';

async function recordNow(device = createTestDevice()) {
  const app = await renderSignedInApp({ device });
  await openTab('Meetings');
  await pressButton('Record now');
  return app;
}

async function findSyncedMeeting(account: TestAccount) {
  await waitForEmptyQueue();
  const [meeting] = await listServerRecords(account, 'meeting');
  return meeting;
}

async function waitForServerAudio(account: TestAccount): Promise<void> {
  await waitFor(async () => expect(await listMeetingsWithAudio(account)).toHaveLength(1));
}

describe('when the microphone is denied (acceptance check 3)', () => {
  function recordWithoutPermission() {
    const device = createTestDevice();
    device.microphone.requestPermission.mockResolvedValue(false);
    return recordNow(device);
  }

  it('explains why and opens the settings', async () => {
    const { device } = await recordWithoutPermission();
    await screen.findByText('Minuta needs the microphone');

    await pressButton('Open settings');

    expect(device.system.openSettings).toHaveBeenCalled();
  });

  it('starts no recording and creates no meeting', async () => {
    const { account, device } = await recordWithoutPermission();

    expect(device.microphone.prepareRecorder).not.toHaveBeenCalled();
    expect(await findSyncedMeeting(account)).toBeUndefined();
  });
});

it('leads from Stop to processing (acceptance check 4)', async () => {
  const { account } = await recordNow();

  await pressButton('Stop');

  // The worker can finish before the first poll.
  await waitFor(async () =>
    expect((await findSyncedMeeting(account))?.status).toMatch(/processing|ready/),
  );
});

it('records offline and shows the meeting waiting to upload', async () => {
  const device = createTestDevice();
  await renderSignedInApp({ device });
  await setOnline(device, false);
  await openTab('Meetings');
  await pressButton('Record now');

  await pressButton('Stop');

  expect(await screen.findByText(/uploads when you're back online/)).toBeOnTheScreen();
});

it("uploads after the Stop of Android's notification", async () => {
  const { account, device } = await recordNow();

  await act(async () => device.microphone.finishRecording());

  await waitForServerAudio(account);
});

it('reminds the user to tell the others only once', async () => {
  const { device } = await recordNow();
  await screen.findByText(/Tell the others/);
  await restartApp(device);

  await openTab('Meetings');
  await pressButton('Record now');

  await screen.findByRole('button', { name: 'Stop' });
  expect(screen.queryByText(/Tell the others/)).toBeNull();
});

it('keeps recording on other screens and leads back', async () => {
  await recordNow();
  await pressButton('Close');
  await openTab('Work');

  await pressButton(/Back to the recording/);

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

it('pauses the microphone', async () => {
  const { device } = await recordNow();

  await pressButton('Pause');

  expect(device.microphone.status.isRecording).toBe(false);
});

it('shows a phone call as a pause and continues the same recording', async () => {
  const { status } = (await recordNow()).device.microphone;
  Object.assign(status, { isRecording: false, elapsedMs: 20_000 });
  await screen.findByText(/A call or another app paused/);

  await pressButton('Resume');
  status.elapsedMs += 10_000;
  await pressButton('Pause');

  expect(screen.getByRole('timer')).toHaveTextContent('00:30');
});

it('warns at 3 h 50 min, also outside the Recorder', async () => {
  const { device } = await recordNow();
  await pressButton('Close');

  device.microphone.status.elapsedMs = RECORDING_WARNING_MS;

  expect(await screen.findByText(/Recording stops at 4 hours/)).toBeOnTheScreen();
});

describe('while recording', () => {
  it('saves notes', async () => {
    const { account } = await recordNow();

    await enterText('Notes', 'Budget is 40k');
    await pressButton('Stop');

    expect(await findSyncedMeeting(account)).toMatchObject({ notes: 'Budget is 40k' });
  });

  it('saves the spoken language', async () => {
    const { account } = await recordNow();

    await pressButton(/Spoken language/);
    await pressControl('radio', 'Português');

    expect(await findSyncedMeeting(account)).toMatchObject({ language: 'pt' });
  });

  it('links a new project', async () => {
    const { account } = await recordNow();

    await pressButton('Project or deal');
    await enterText('Search, or type a new name', 'Alder renewal');
    await pressButton('Create “Alder renewal”');

    expect(await findSyncedMeeting(account)).toMatchObject({ projectId: expect.any(String) });
  });

  it('renames the meeting', async () => {
    await recordNow();
    await pressButton('More actions');
    await pressButton('Rename');

    await enterText('Title', 'Pricing call');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Pricing call' })).toBeOnTheScreen();
  });

  it.each([
    [true, 0],
    [false, 1],
  ])('with a discard confirmation of %s, keeps %d files', async (isConfirmed, expectedCount) => {
    const { device } = await recordNow();
    device.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);
    await pressButton('More actions');

    await pressButton('Discard recording');

    await waitFor(() => expect(device.dialogs.requestConfirmation).toHaveBeenCalled());
    await waitFor(() => expect(device.audioFiles.contentsByPath.size).toBe(expectedCount));
  });
});

it('offers to upload the audio at the launch after a crash', async () => {
  const { account, device } = await recordNow();
  device.microphone.simulateCrash();
  await restartApp(device);

  await pressButton(/^Recording recovered/);
  await pressButton('Upload');

  await waitForServerAudio(account);
});

it('offers Retry for a refused upload', async () => {
  const { account, device } = await recordNow();
  const error = { code: 'payload_too_large', message: 'chunk exceeds the limit' };
  device.network.interceptOnce('POST /meetings/', async () =>
    Response.json({ error }, { status: 413 }),
  );
  await pressButton('Stop');
  await screen.findByText('Your audio is still safe on this phone.');

  await pressButton('Retry');

  await waitForServerAudio(account);
});

it('names the limit when a picked file is too large', async () => {
  const account = await registerAccount();
  await createServerRecord(account, 'meeting', {
    title: 'Pricing call',
    startsAt: '2026-03-02T10:00:00Z',
  });
  const { device } = await renderSignedInApp({ account });
  device.files.pickFile.mockResolvedValue({
    ...buildPickedFile('call.mp4', ''),
    size: MAX_RECORDING_BYTES + 1,
  });
  await openTab('Meetings');
  await pressButton(/Pricing call/);

  await pressButton(/audio or video/);

  expect(await screen.findByText('This file is over the 1 GB limit.')).toBeOnTheScreen();
});
