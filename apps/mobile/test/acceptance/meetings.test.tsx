import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { CreateFieldsByType, Meeting } from '../../src/api/types';
import { addMinutes } from '../../src/lib/dates';
import type { Session } from '../../src/sync/session';
import { buildPickedFile } from '../support/device/files';
import {
  createFailedMeeting,
  createMeeting,
  createReadyMeeting,
  getServerMeeting,
} from '../support/meetings';
import { renderSignedInApp, waitForEmptyQueue } from '../support/renderApp';
import { createServerRecord, registerAccount, type TestAccount } from '../support/server';
import { enterText, openTab, pressButton, setOnline } from '../support/userActions';

const CALL_URL = 'https://call-room.localhost/guest';

const getTimeInHours = (hourCount: number) => addMinutes(new Date().toISOString(), hourCount * 60);

async function openMeetings(account: TestAccount) {
  const app = await renderSignedInApp({ account });
  await openTab('Meetings');
  return app;
}

async function openNewMeeting(fields: Partial<CreateFieldsByType['meeting']> = {}) {
  const account = await registerAccount();
  const meeting = await createMeeting(account, { callUrl: CALL_URL, ...fields });
  const app = await openMeetings(account);
  await pressButton(/Pricing call/);
  return { ...app, meeting };
}

/** The test server runs no bot worker, so this delivers the record that one would save. */
async function receiveBotUpdate(session: Session, meeting: Meeting): Promise<void> {
  await act(async () =>
    session.saveServerRecord('meeting', { ...meeting, version: Number.MAX_SAFE_INTEGER }),
  );
}

describe('the list', () => {
  it('separates upcoming and past meetings, each with its status', async () => {
    const account = await registerAccount();
    await createMeeting(account, { title: 'Site visit', startsAt: getTimeInHours(24) });
    await createReadyMeeting(account);

    await openMeetings(account);

    expect(await screen.findByTestId('upcoming')).toHaveTextContent(/Site visit.*Scheduled/);
    expect(screen.getByTestId('past')).toHaveTextContent(/Pricing call.*3 next steps/);
  });

  it('retries a failed meeting from its row', async () => {
    const account = await registerAccount();
    const meeting = await createFailedMeeting(account);
    await openMeetings(account);
    await within(await screen.findByTestId('past')).findByText('Failed · your audio is safe');

    await pressButton('Retry');

    await waitFor(async () => {
      expect((await getServerMeeting(account, meeting.id)).version).toBeGreaterThan(
        meeting.version,
      );
    });
  });
});

describe('the bot', () => {
  it('is refused for a non-https link (acceptance check 12)', async () => {
    const { device, meeting } = await openNewMeeting({
      callUrl: 'http://call-room.localhost/guest',
    });

    await pressButton('Send bot');

    expect(await screen.findByText('The call link must start with https://')).toBeOnTheScreen();
    expect(device.network.requestLog).not.toContain(`POST /meetings/${meeting.id}/bot`);
  });

  it('needs a connection', async () => {
    const { device } = await openNewMeeting();
    await setOnline(device, false);

    await pressButton('Send bot');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  it('is sent once for two taps', async () => {
    const { device } = await openNewMeeting();
    const button = await screen.findByRole('button', { name: 'Send bot' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('Bot sent');
    expect(device.network.requestLog.filter((entry) => entry.endsWith('/bot'))).toHaveLength(1);
  });

  it('can be cancelled before the call', async () => {
    const { account, meeting } = await openNewMeeting({ startsAt: getTimeInHours(1) });
    await pressButton('Send bot');

    await pressButton('Cancel bot');

    await screen.findByText('Send bot');
    expect(await getServerMeeting(account, meeting.id)).toMatchObject({ status: 'scheduled' });
  });

  it('shows its wait in the lobby', async () => {
    const { session, meeting } = await openNewMeeting();

    await receiveBotUpdate(session, { ...meeting, status: 'bot_requested', isBotInLobby: true });

    expect(await screen.findByText(/The bot is in the lobby/)).toBeOnTheScreen();
  });

  it('shows that it is leaving after its removal', async () => {
    const { session, meeting } = await openNewMeeting();
    await receiveBotUpdate(session, { ...meeting, status: 'bot_joined' });

    await pressButton('Remove bot');

    expect(await screen.findByText('Leaving…')).toBeOnTheScreen();
  });

  it('explains a failure and offers both ways to continue', async () => {
    const { session, meeting } = await openNewMeeting();

    await receiveBotUpdate(session, {
      ...meeting,
      status: 'failed',
      failureReason: 'bot_never_admitted',
    });

    expect(await screen.findByText('Nobody admitted the bot from the lobby.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Record now' })).toBeEnabled();
  });
});

describe('a meeting without audio', () => {
  it('shows the last summary and the open tasks of its project offline', async () => {
    const account = await registerAccount();
    const { id: projectId } = await createServerRecord(account, 'project', { name: 'Depots' });
    await createServerRecord(account, 'task', { title: 'Book the venue', projectId });
    await createReadyMeeting(account, { projectId });
    await createMeeting(account, { title: 'Site visit', startsAt: getTimeInHours(24), projectId });
    const { device } = await openMeetings(account);
    await setOnline(device, false);

    await pressButton(/Site visit/);

    expect(await screen.findByText(/keep the annual price/)).toBeOnTheScreen();
    expect(screen.getByText('Book the venue')).toBeOnTheScreen();
  });

  it('takes a file offline, and is listed as waiting to upload', async () => {
    const { device } = await openNewMeeting();
    await setOnline(device, false);
    device.files.pickFile.mockResolvedValue(buildPickedFile('call.aac', 'audio'));

    await pressButton('Import audio or video');
    await pressButton('Back');

    expect(await screen.findByTestId('past')).toHaveTextContent(/Waiting to upload/);
  });

  it('saves notes', async () => {
    const { account, meeting } = await openNewMeeting();
    await pressButton('Add notes');
    await enterText('Notes', 'Ask about volumes');

    await pressButton('Save');

    await waitForEmptyQueue();
    expect(await getServerMeeting(account, meeting.id)).toMatchObject({
      notes: 'Ask about volumes',
    });
  });

  it('can be reset when another device left it recording', async () => {
    const { account, meeting } = await openNewMeeting({ status: 'recording' });

    await pressButton('Mark as not recording');

    await waitForEmptyQueue();
    expect(await getServerMeeting(account, meeting.id)).toMatchObject({ status: 'scheduled' });
  });
});
