import { act, screen } from '@testing-library/react-native';

import type { UpdateFieldsByType } from '../../src/api/types';
import { renderSignedInApp, waitForEmptyQueue } from '../support/renderApp';
import { createServerRecord, listServerRecords, registerAccount } from '../support/server';
import { enterText, openTab, pressButton, pressControl, setOnline } from '../support/userActions';

/** Launches the app with one task, and goes offline. */
async function renderOffline() {
  const account = await registerAccount();
  const { id } = await createServerRecord(account, 'task', { title: 'Review the contract' });
  const { device, session } = await renderSignedInApp({ account });
  await setOnline(device, false);
  return {
    account,
    device,
    params: { path: { id } },
    editTask: (fields: UpdateFieldsByType['task']) =>
      act(() => session.updateRecord('task', id, fields)),
    async openRejectedEdits() {
      await setOnline(device, true);
      await pressButton("1 change couldn't be saved");
    },
  };
}

it('sends an offline edit after reconnecting (acceptance check 9)', async () => {
  const { account, device } = await renderOffline();
  await pressButton(/^Review the contract/);
  await pressButton('Edit');
  await enterText('Title', 'Sign the contract');
  await pressButton('Save');

  await setOnline(device, true);
  await waitForEmptyQueue();

  expect(await listServerRecords(account, 'task')).toMatchObject([{ title: 'Sign the contract' }]);
});

it('counts the pending edits in the offline banner', async () => {
  const { editTask } = await renderOffline();

  editTask({ priority: 'high' });
  editTask({ notes: 'Clause 4' });

  expect(await screen.findByText('Offline · 2 changes will sync later')).toBeOnTheScreen();
});

it('shows the pending count while a reachable server does not answer an edit', async () => {
  const { device, editTask } = await renderOffline();
  device.network.interceptOnce('PATCH /tasks', () => new Promise(() => {}));
  editTask({ priority: 'high' });

  await setOnline(device, true);

  expect(await screen.findByText('Syncing 1 change…')).toBeOnTheScreen();
});

describe('an edit that fails validation', () => {
  const LONG_TITLE = 'a'.repeat(201);

  async function openInvalidEdit() {
    const app = await renderOffline();
    app.editTask({ title: LONG_TITLE });
    await app.openRejectedEdits();
    return app;
  }

  it('shows the typed text and its error', async () => {
    await openInvalidEdit();

    expect(await screen.findByText('This is too long.')).toBeOnTheScreen();
    expect(screen.getAllByText(LONG_TITLE).at(-1)).toHaveProp('selectable', true);
  });

  it('reaches the server once corrected', async () => {
    const { account } = await openInvalidEdit();

    await pressButton('Correct');
    await enterText('Title', 'Short title');
    await pressButton('Save');
    await waitForEmptyQueue();

    expect(await listServerRecords(account, 'task')).toMatchObject([{ title: 'Short title' }]);
  });

  it('is removed when discarding is confirmed', async () => {
    await openInvalidEdit();

    await pressButton('Discard');

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });

  it('stays when discarding is cancelled', async () => {
    const { device } = await openInvalidEdit();
    device.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Discard');

    expect(screen.getByText('This is too long.')).toBeOnTheScreen();
  });
});

it('saves both texts when notes that lost to a later edit are corrected', async () => {
  const { account, params, editTask, openRejectedEdits } = await renderOffline();
  editTask({ notes: 'From the phone' });
  await account.api.PATCH('/tasks/{id}', { params, body: { notes: 'From the desktop' } });
  await openRejectedEdits();

  await pressButton('Correct');
  await pressButton('Save');
  await waitForEmptyQueue();

  const expectedNotes = 'From the desktop\n\nFrom the phone';
  expect(await listServerRecords(account, 'task')).toMatchObject([{ notes: expectedNotes }]);
});

it('keeps the notes of a task that was deleted elsewhere as a new task', async () => {
  const { account, params, editTask, openRejectedEdits } = await renderOffline();
  editTask({ notes: 'Clause 4' });
  await account.api.DELETE('/tasks/{id}', { params });
  await openRejectedEdits();
  await screen.findByText('This was deleted on another device.');

  await pressButton('Keep as new task');
  await waitForEmptyQueue();

  expect(await listServerRecords(account, 'task')).toMatchObject([
    { title: 'Review the contract', notes: 'Clause 4' },
  ]);
});

describe('with full storage', () => {
  const ERROR_TEXT = /Free up space on your phone/;

  async function renderWithFullStorage() {
    const account = await registerAccount();
    await createServerRecord(account, 'task', { title: 'Call Rui', priority: 'high' });
    await createServerRecord(account, 'meeting', {
      title: 'Kickoff',
      startsAt: '2999-01-01T10:00:00.000Z',
    });
    const { session } = await renderSignedInApp({ account });
    jest.spyOn(session.storage, 'set').mockImplementation(() => {
      throw new Error('ENOSPC');
    });
  }

  it('shows an error for a tap whose edit cannot be stored', async () => {
    await renderWithFullStorage();

    await pressControl('checkbox', 'Call Rui');

    expect(await screen.findByText(ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Call Rui' })).not.toBeChecked();
  });

  it('keeps the text in a sheet that cannot be saved', async () => {
    await renderWithFullStorage();
    await openTab('Meetings');
    await pressButton(/^Kickoff/);
    await pressButton('Add notes');
    await enterText('Notes', 'Ask about the SLA');

    await pressButton('Save');

    expect(await screen.findByText(ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Ask about the SLA')).toBeOnTheScreen();
  });
});
