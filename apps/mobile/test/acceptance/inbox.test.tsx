import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { InboxItem } from '../../src/api/types';
import {
  connectDemoMailbox,
  connectEmptyMailbox,
  createInboxItem,
  listSentMessages,
} from '../support/mailbox';
import { renderSignedInApp, waitForEmptyQueue } from '../support/renderApp';
import {
  createServerRecord,
  listServerRecords,
  registerAccount,
  type TestAccount,
} from '../support/server';
import { createTestDevice, type TestDevice } from '../support/testDevice';
import { enterText, openTab, pressButton, pressControl, setOnline } from '../support/userActions';

let account: TestAccount;
let device: TestDevice;

beforeEach(async () => {
  account = await registerAccount();
  device = createTestDevice();
});

async function openInbox() {
  const { session } = await renderSignedInApp({ account, device });
  await openTab('Inbox');
  return session;
}

async function readSyncedItems(): Promise<InboxItem[]> {
  await waitForEmptyQueue();
  return listServerRecords(account, 'inbox_item');
}

async function createLinkedItem() {
  const deal = await createServerRecord(account, 'deal', { name: 'Alder deal', currency: 'EUR' });
  return createInboxItem(account, { linkedType: 'deal', linkedId: deal.id, linkConfidence: 0.8 });
}

describe('the list', () => {
  it('counts only unread items that are not archived in the tab badge', async () => {
    for (const fields of [{}, {}, { read: true }, { archived: true }])
      await createInboxItem(account, fields);

    await renderSignedInApp({ account, device });

    expect(await screen.findByLabelText('Inbox, 2 unread')).toHaveTextContent(/2/);
  });

  it('removes an item from Unread when it is marked as read', async () => {
    await createInboxItem(account);
    await openInbox();
    await pressControl('tab', 'Unread');
    await pressButton('Actions for Renewal terms');

    await pressButton('Mark as read');

    expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
  });

  it('archives with a swipe offline, and syncs that after reconnecting', async () => {
    await createInboxItem(account);
    await openInbox();
    await setOnline(device, false);
    fireEvent(await screen.findByText('Renewal terms'), 'swipeableOpen');

    await setOnline(device, true);

    expect(await readSyncedItems()).toMatchObject([{ archived: true }]);
  });

  it('restores an archived item on Undo', async () => {
    await createInboxItem(account);
    await openInbox();
    await pressButton('Renewal terms');
    await pressButton('Archive');

    await pressButton('Undo');

    expect(await readSyncedItems()).toMatchObject([{ archived: false }]);
  });

  it('requests a mailbox sync on pull to refresh', async () => {
    await connectEmptyMailbox(account);
    await openInbox();
    const { refreshControl } = (await screen.findByTestId('inbox-list')).props;

    await act(() => refreshControl.props.onRefresh());

    expect(device.network.requestLog).toContain('POST /mailbox/sync');
  });
});

describe('links', () => {
  it('accepts a suggested link', async () => {
    const { linkedId } = await createLinkedItem();
    await openInbox();

    await pressButton('Accept link to Alder deal');

    expect(await readSyncedItems()).toMatchObject([{ linkedId, isLinkConfirmed: true }]);
  });

  it('removes a link', async () => {
    await createLinkedItem();
    await openInbox();
    await pressButton('Linked to Alder deal. Change link');

    await pressButton('No link');

    expect(await readSyncedItems()).toMatchObject([{ linkedId: null, isLinkConfirmed: true }]);
  });

  it('suggests two equally likely deals, and links the chosen one', async () => {
    const { id: companyId } = await createServerRecord(account, 'company', {
      name: 'Logística',
      domain: 'pradologistica.example',
    });
    for (const name of ['North route', 'South route'])
      await createServerRecord(account, 'deal', { name, companyId, currency: 'EUR' });
    await connectDemoMailbox(account);
    await openInbox();
    await pressButton('Question about delivery');
    await pressButton('Choose link');
    const suggestions = within(await screen.findByTestId('link-suggestions'));

    fireEvent.press(suggestions.getByText('South route'));

    expect(await screen.findByLabelText('Linked to South route. Change link')).toBeOnTheScreen();
  });

  it('says why an item was linked', async () => {
    await createServerRecord(account, 'project', { name: 'Fleet tracking pilot' });
    await connectDemoMailbox(account);
    await openInbox();

    await pressButton('Invitation: Fleet tracking pilot kickoff');

    expect(await screen.findByText('Linked because the subject names it.')).toBeOnTheScreen();
  });
});

describe('an open item', () => {
  it('becomes read', async () => {
    await createInboxItem(account);
    await openInbox();

    await pressButton('Renewal terms');

    expect(await readSyncedItems()).toMatchObject([{ read: true }]);
  });

  it('shows a body that was opened before without a connection', async () => {
    await createInboxItem(account);
    await openInbox();
    await pressButton('Renewal terms');
    await screen.findByText(/payment terms/);
    await pressButton('Back');
    await setOnline(device, false);

    await pressButton('Renewal terms');

    expect(await screen.findByText(/payment terms/)).toBeOnTheScreen();
  });

  it('shows the snippet of any other item without a connection', async () => {
    await createInboxItem(account);
    await openInbox();
    await setOnline(device, false);

    await pressButton('Renewal terms');

    expect(await screen.findByText(/The full message needs a connection/)).toBeOnTheScreen();
    expect(screen.getByText('The volumes look right.')).toBeOnTheScreen();
  });

  it('creates no task while the form of "Create task" is unsaved', async () => {
    await createInboxItem(account);
    const session = await openInbox();
    await pressButton('Renewal terms');

    await pressButton('Create task');

    await screen.findByDisplayValue('Renewal terms');
    expect(session.store.getState().records.task.size).toBe(0);
  });

  it("gives a task the item's subject and link", async () => {
    const { linkedId } = await createLinkedItem();
    await openInbox();
    await pressButton('Renewal terms');
    await pressButton('Create task');

    await pressButton('Save');

    await waitForEmptyQueue();
    expect(await listServerRecords(account, 'task')).toMatchObject([
      { title: 'Renewal terms', dealId: linkedId },
    ]);
  });

  it("gives a meeting the invitation's time and call link", async () => {
    await connectDemoMailbox(account);
    await openInbox();
    await pressButton('Invitation: Fleet tracking pilot kickoff');
    await pressButton('Add meeting');

    await pressButton('Save');

    const [invitation] = (await readSyncedItems()).flatMap((item) => item.invitation ?? []);
    expect(await listServerRecords(account, 'meeting')).toMatchObject([
      {
        startsAt: invitation?.startsAt,
        durationMin: 45,
        callUrl: 'https://call.riocargo.example/kickoff',
      },
    ]);
    expect(await screen.findByText('Open meeting')).toBeOnTheScreen();
  });

  it('sends a confirmed reply in its thread', async () => {
    await connectDemoMailbox(account);
    await openInbox();
    await pressButton('Re: Renewal terms');
    await pressButton('Reply');
    await pressButton(/Missing. Tap to add/);
    await enterText('Message', 'Net 30 days.');
    await pressButton('Save');

    await pressButton('Confirm');

    await screen.findByText('Sent');
    expect(listSentMessages(account)).toEqual([
      expect.stringContaining('In-Reply-To: <terms@alder.example>'),
    ]);
  });
});

describe('an alert', () => {
  /** The API has no route that raises an alert, so this puts one into the cache. */
  async function showAlert(fields: Partial<InboxItem>) {
    const item = await createInboxItem(account, {
      kind: 'alert',
      subject: 'Alert subject',
      read: true,
    });
    const session = await openInbox();
    await act(async () =>
      session.saveServerRecord('inbox_item', { ...item, ...fields, version: item.version + 1 }),
    );
  }

  it('leads to its meeting', async () => {
    const meeting = await createServerRecord(account, 'meeting', {
      title: 'Pricing call',
      startsAt: '2027-01-04T10:00:00Z',
    });
    await showAlert({ alertType: 'notes_ready', meetingId: meeting.id });

    await pressButton('Alert subject');

    expect(await screen.findAllByRole('heading', { name: 'Pricing call' })).not.toHaveLength(0);
  });

  it('leads to its deal', async () => {
    const deal = await createServerRecord(account, 'deal', { name: 'Alder deal', currency: 'EUR' });
    await showAlert({ alertType: 'deal_overdue', linkedType: 'deal', linkedId: deal.id });

    await pressButton('Alert subject');

    expect(await screen.findByRole('heading', { name: 'Alder deal' })).toBeOnTheScreen();
  });

  it('leads to the mailbox', async () => {
    await connectEmptyMailbox(account);
    await showAlert({ alertType: 'mailbox_attention' });

    await pressButton('Alert subject');

    expect(await screen.findByText('Change password or settings')).toBeOnTheScreen();
  });
});
