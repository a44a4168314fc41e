import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readResponse } from '../../src/api/client';
import type { Segment } from '../../src/lib/transcripts';
import { getTranscriptCache } from '../../src/sync/transcriptCache';
import { createReadyMeeting, getServerMeeting } from '../support/meetings';
import { renderSignedInApp, restartApp, waitForEmptyQueue } from '../support/renderApp';
import { navigateToReview, openNewReview } from '../support/review';
import { registerAccount, type TestAccount } from '../support/server';
import { enterText, pressButton, pressControl, setOnline } from '../support/userActions';

const FIRST_LINE = /The pilot went well/;

async function openTranscript() {
  const app = await openNewReview();
  await pressControl('tab', 'Transcript');
  await screen.findByText(FIRST_LINE);
  return app;
}

async function listServerSegments({ api }: TestAccount, id: string): Promise<Segment[]> {
  const review = await readResponse(api.GET('/meetings/{id}/review', { params: { path: { id } } }));
  return review.transcript!.segments;
}

async function pressFirstControl(label: string | RegExp): Promise<void> {
  const [control] = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.press(control!));
}

async function correctFirstLine(text: string): Promise<void> {
  await pressFirstControl(/Correct the line/);
  await enterText('What was said', text);
  await pressButton('Save');
}

async function processInSpanish(): Promise<void> {
  await pressButton('More actions');
  await pressButton('Process in another language');
  await pressControl('radio', 'Español');
}

describe('playback', () => {
  it.each([
    ['Next steps', /I will call the supplier/],
    ['Summary', /keep the annual price/],
    ['Transcript', /I will update the project budget/],
  ])('starts at the moment that is tapped in %s', async (tab, text) => {
    const { account, device, meeting } = await openNewReview();
    const segments = await listServerSegments(account, meeting.id);
    const positionMs = segments.find((segment) => text.test(segment.text))?.startMs;
    await pressControl('tab', tab);

    await pressButton(text);

    await waitFor(() =>
      expect(device.player.streams).toMatchObject([{ isPlaying: true, positionMs }]),
    );
  });

  it('is refused during a recording', async () => {
    const { device, services } = await openNewReview();
    const { recording } = services.authStore.getState().account!;
    await act(() => recording.startRecording());

    await pressButton('Play');

    expect(await screen.findByText('Stop the recording to play audio.')).toBeOnTheScreen();
    expect(device.player.streams).toEqual([]);
  });
});

describe('the cached transcript', () => {
  it('is readable offline after a restart', async () => {
    const { device } = await openTranscript();
    await setOnline(device, false);
    await restartApp(device);
    await navigateToReview();

    await pressControl('tab', 'Transcript');

    expect(await screen.findByText(FIRST_LINE)).toBeOnTheScreen();
  });

  it('loads when the connection returns', async () => {
    const account = await registerAccount();
    await createReadyMeeting(account);
    const { device } = await renderSignedInApp({ account });
    await setOnline(device, false);
    await navigateToReview();
    await pressControl('tab', 'Transcript');
    await screen.findByText('Needs connection');

    await setOnline(device, true);

    expect(await screen.findByText(FIRST_LINE)).toBeOnTheScreen();
  });

  it("follows another device's correction", async () => {
    const { account, meeting } = await openTranscript();

    await account.api.PATCH('/meetings/{id}/segments/{index}', {
      params: { path: { id: meeting.id, index: 0 } },
      body: { text: 'The trial went well.' },
    });

    expect(await screen.findByText(/The trial went well/)).toBeOnTheScreen();
  });

  it('is deleted with its meeting', async () => {
    const { session, meeting } = await openTranscript();
    await pressButton('More actions');

    await pressButton('Delete');

    await screen.findByText('No meetings yet');
    expect(getTranscriptCache(session).read(meeting.id)).toBeUndefined();
  });
});

describe('a correction made offline', () => {
  it('shows at once and reaches the server later', async () => {
    const { account, device, meeting } = await openTranscript();
    await setOnline(device, false);
    await correctFirstLine('The trial went well.');
    await screen.findByText(/The trial went well/);

    await setOnline(device, true);

    await waitForEmptyQueue();
    const [segment] = await listServerSegments(account, meeting.id);
    expect(segment?.text).toBe('The trial went well.');
  });

  it('names a speaker as a new contact', async () => {
    const { device } = await openTranscript();
    await setOnline(device, false);
    await pressFirstControl('Edit speaker: Speaker 2');
    await pressButton('Choose a contact');
    await enterText('Search, or type a new name', 'Rui Costa');

    await pressButton('Create “Rui Costa”');

    expect(await screen.findAllByLabelText('Edit speaker: Rui Costa')).toHaveLength(2);
  });

  it('merges two speakers under the name that one of them has', async () => {
    const { device } = await openTranscript();
    await setOnline(device, false);
    await pressFirstControl('Edit speaker: Speaker 1');
    await pressButton('This is me');
    await pressFirstControl('Edit speaker: Me');

    await pressButton('Same person as Speaker 2');

    await waitFor(() => expect(screen.getAllByLabelText('Edit speaker: Me')).toHaveLength(5));
  });
});

describe('processing in another language', () => {
  it('replaces a corrected transcript after confirmation', async () => {
    const { device } = await openTranscript();
    await correctFirstLine('The trial went well.');

    await processInSpanish();

    expect(await screen.findByText(/Yo voy a llamar al proveedor/)).toBeOnTheScreen();
    expect(device.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  });

  it('does not start when the user keeps the corrections', async () => {
    const { account, device, meeting } = await openTranscript();
    device.dialogs.requestConfirmation.mockResolvedValue(false);
    await correctFirstLine('The trial went well.');

    await processInSpanish();

    await waitFor(() => expect(device.dialogs.requestConfirmation).toHaveBeenCalled());
    expect(await getServerMeeting(account, meeting.id)).toMatchObject({
      status: 'ready',
      language: meeting.language,
    });
  });
});
