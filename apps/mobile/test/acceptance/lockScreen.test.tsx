import { act, screen, waitFor } from '@testing-library/react-native';
import nativeModule from 'expo-live-activity/build/ExpoLiveActivityModule';

import { nativeLiveActivity } from '../../src/device/liveActivity';
import { MS_PER_MINUTE } from '../../src/lib/dates';
import { renderSignedInApp, restartApp } from '../support/renderApp';
import { listServerRecords } from '../support/server';
import type { TestDevice } from '../support/testDevice';
import { pressButton } from '../support/userActions';

jest.mock('expo-live-activity/build/ExpoLiveActivityModule', () => ({
  startActivity: jest.fn(() => 'activity-1'),
  updateActivity: jest.fn(),
  stopActivity: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

async function startRecording() {
  const app = await renderSignedInApp({ adapters: { liveActivity: nativeLiveActivity } });
  await act(async () => app.device.links.openUrl('minuta://recorder'));
  await pressButton('Start recording');
  await screen.findByRole('button', { name: 'Pause' });
  return app;
}

async function pauseRecording(device: TestDevice, elapsedMin: number) {
  device.microphone.status.elapsedMs = elapsedMin * MS_PER_MINUTE;
  await pressButton('Pause');
}

const getMinutesFromNow = (timeMs: number) => (timeMs - Date.now()) / MS_PER_MINUTE;

describe('the live activity', () => {
  it('shows the title and counts the elapsed time (acceptance check 4)', async () => {
    await startRecording();

    const [{ title, progressBar }] = nativeModule.startActivity.mock.lastCall;
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(getMinutesFromNow(progressBar.elapsedTimer.startDate)).toBeCloseTo(0, 0);
  });

  it('ends on Stop, which leads to processing (acceptance check 4)', async () => {
    const { account } = await startRecording();

    await pressButton('Stop');

    await waitFor(async () => {
      const [meeting] = await listServerRecords(account, 'meeting');
      // The worker can finish before the first poll.
      expect(meeting?.status).toMatch(/processing|ready/);
    });
    expect(nativeModule.stopActivity).toHaveBeenCalledWith('activity-1', expect.anything());
  });

  it('shows a fixed time during a pause', async () => {
    const { device } = await startRecording();

    await pauseRecording(device, 20);

    const [, { subtitle, progressBar }] = nativeModule.updateActivity.mock.lastCall;
    expect([subtitle, progressBar]).toEqual(['Paused', { currentStep: 1200 }]);
  });

  it('counts on from the recorded time after a pause', async () => {
    const { device } = await startRecording();
    await pauseRecording(device, 20);

    await pressButton('Resume');

    const [, { progressBar }] = nativeModule.updateActivity.mock.lastCall;
    expect(getMinutesFromNow(progressBar.elapsedTimer.startDate)).toBeCloseTo(-20, 0);
  });

  it('opens the Recorder on a tap', async () => {
    const { device } = await startRecording();
    await act(async () => device.links.openUrl('minuta://today'));
    const [, { deepLinkUrl }] = nativeModule.startActivity.mock.lastCall;

    await act(async () => device.links.openUrl(deepLinkUrl));

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('ends at the launch after a crash', async () => {
    const { device } = await startRecording();
    device.microphone.simulateCrash();

    await restartApp({ ...device, liveActivity: nativeLiveActivity });

    expect(nativeModule.stopActivity).toHaveBeenCalledWith('activity-1', expect.anything());
  });

  it('ends at sign-out', async () => {
    const { services } = await startRecording();

    await act(async () => services.authStore.getState().signOut());

    expect(nativeModule.stopActivity).toHaveBeenCalledTimes(1);
  });

  it('is not required for recording', async () => {
    nativeModule.startActivity.mockImplementationOnce(() => {
      throw new Error('Live activities are disabled');
    });

    const { device } = await startRecording();

    expect(device.microphone.status.isRecording).toBe(true);
  });
});

describe('the limit warning', () => {
  const listDelaysMin = ({ notifications }: TestDevice) =>
    notifications
      .listScheduled()
      .map(({ deliverAtMs }) => Math.round(getMinutesFromNow(deliverAtMs)));

  it('is scheduled for 3 h 50 min while reminders are off', async () => {
    const { device } = await startRecording();

    await waitFor(() => expect(listDelaysMin(device)).toEqual([230]));
  });

  it('is cancelled during a pause', async () => {
    const { device } = await startRecording();

    await pauseRecording(device, 20);

    await waitFor(() => expect(listDelaysMin(device)).toEqual([]));
  });

  it('counts only the recorded time after a pause', async () => {
    const { device } = await startRecording();
    await pauseRecording(device, 20);

    await pressButton('Resume');

    await waitFor(() => expect(listDelaysMin(device)).toEqual([210]));
  });
});
