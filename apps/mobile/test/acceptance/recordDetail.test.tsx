import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Contact, Deal, Schemas } from '../../src/api/types';
import { buildLinkFields } from '../../src/lib/links';
import { createReadyMeeting } from '../support/meetings';
import { waitForEmptyQueue } from '../support/renderApp';
import {
  createServerRecord,
  listServerRecords,
  registerAccount,
  type TestAccount,
} from '../support/server';
import { pressButton, pressControl } from '../support/userActions';
import { renderWork } from '../support/work';

let account: TestAccount;

beforeEach(async () => {
  account = await registerAccount();
});

describe('a task', () => {
  async function openTask(fields: Partial<Schemas['TaskCreate']> = {}) {
    const task = await createServerRecord(account, 'task', {
      title: 'Send the proposal',
      ...fields,
    });
    await renderWork('Tasks', { account });
    await pressButton('Send the proposal');
    return task;
  }

  it('opens the record that a field refers to', async () => {
    const deal = await createServerRecord(account, 'deal', { name: 'Renewal', currency: 'EUR' });
    await openTask({ dealId: deal.id });

    await pressButton('Deal: Renewal');

    expect(await screen.findByRole('heading', { name: 'Renewal' })).toBeOnTheScreen();
  });

  it('is completed with its button', async () => {
    await openTask();

    await pressButton('Mark as done');

    expect(await screen.findByLabelText(/^Status: Done/)).toBeOnTheScreen();
  });

  it('leads from the quote of its next step to the meeting', async () => {
    await createReadyMeeting(account);
    const [step] = await listServerRecords(account, 'next_step');
    await openTask({ sourceStepId: step?.id });

    await pressButton(/“.+”/);

    expect(await screen.findByRole('heading', { name: 'Pricing call' })).toBeOnTheScreen();
  });

  it('reports that another device deleted it', async () => {
    const { id } = await openTask();

    await account.api.DELETE('/tasks/{id}', { params: { path: { id } } });

    expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  });
});

describe('a contact', () => {
  let contact: Contact;
  let deal: Deal;

  beforeEach(async () => {
    contact = await createServerRecord(account, 'contact', {
      fullName: 'Rui Costa',
      email: 'rui@alder.example',
      phone: '+351912345678',
    });
    deal = await createServerRecord(account, 'deal', { name: 'Renewal', currency: 'EUR' });
  });

  async function openContact() {
    const app = await renderWork('Contacts', { account });
    await pressButton('Rui Costa');
    return app;
  }

  it.each([
    ['Call', 'tel:+351912345678'],
    ['E-mail', 'mailto:rui@alder.example'],
  ])('opens another app for %s', async (buttonName, expectedUrl) => {
    const { device } = await openContact();

    await pressButton(buttonName);

    expect(device.system.openedUrls).toEqual([expectedUrl]);
  });

  it('lists the tasks that refer to it', async () => {
    await createServerRecord(account, 'task', {
      title: 'Confirm volumes',
      assigneeContactId: contact.id,
    });

    await openContact();

    expect(await screen.findByTestId('related-task')).toHaveTextContent(/Confirm volumes/);
  });

  it('is linked to a record of another type', async () => {
    await openContact();
    await pressButton('Link a record');
    await pressControl('tab', 'Deals');

    await pressControl('radio', 'Renewal');
    await waitForEmptyQueue();

    expect(within(screen.getByTestId('links')).getByText('Renewal')).toBeOnTheScreen();
  });

  it('is unlinked from a record that was linked to it', async () => {
    const linkFields = buildLinkFields(
      { type: 'deal', id: deal.id },
      { type: 'contact', id: contact.id },
    );
    await createServerRecord(account, 'link', linkFields);
    await openContact();

    await pressButton('Unlink Renewal');
    await waitForEmptyQueue();

    expect(await listServerRecords(account, 'link')).toEqual([]);
  });
});

it("opens a company's website", async () => {
  await createServerRecord(account, 'company', { name: 'Alder Foods', domain: 'alder.example' });
  const { device } = await renderWork('Companies', { account });
  await pressButton('Alder Foods');
  await pressButton('More actions');
  await pressButton('Details');

  await pressButton('Open website');

  expect(device.system.openedUrls).toEqual(['https://alder.example']);
});

describe('deleting a project', () => {
  async function openProjectDetail() {
    const project = await createServerRecord(account, 'project', { name: 'Rollout' });
    await createServerRecord(account, 'task', { title: 'Book the venue', projectId: project.id });
    const app = await renderWork('Projects', { account });
    // The row opens the Hub, whose heading opens the Record Detail.
    await pressButton('Rollout');
    fireEvent.press(await screen.findByHintText('Details'));
    return app;
  }

  it('keeps its tasks, without the project', async () => {
    await openProjectDetail();

    await pressButton('Delete');
    await waitForEmptyQueue();

    expect(await listServerRecords(account, 'task')).toMatchObject([
      { title: 'Book the venue', projectId: null },
    ]);
  });

  it('closes both its Record Detail and its Hub', async () => {
    await openProjectDetail();

    await pressButton('Delete');

    expect(await screen.findByRole('heading', { name: 'No projects yet' })).toBeOnTheScreen();
  });

  it('says what stays in the confirmation', async () => {
    const { device } = await openProjectDetail();

    await pressButton('Delete');

    expect(device.dialogs.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringContaining('Its tasks and meetings stay') }),
    );
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    const { device } = await openProjectDetail();
    device.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Delete');
    await waitForEmptyQueue();

    expect(await listServerRecords(account, 'project')).toHaveLength(1);
  });
});
