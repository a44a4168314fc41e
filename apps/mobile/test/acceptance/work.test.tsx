import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { readResponse, serializeFormData } from '../../src/api/client';
import { renderSignedInApp, waitForEmptyQueue } from '../support/renderApp';
import {
  createServerRecord,
  listServerRecords,
  registerAccount,
  type TestAccount,
} from '../support/server';
import { enterText, openTab, pressButton, pressControl, setOnline } from '../support/userActions';
import { renderWork } from '../support/work';

let account: TestAccount;

beforeEach(async () => {
  account = await registerAccount();
});

describe('tasks', () => {
  beforeEach(async () => {
    await createServerRecord(account, 'task', { title: 'Call Rui', dueDate: '2999-01-01' });
    await createServerRecord(account, 'task', { title: 'Book the venue', status: 'done' });
  });

  it('opens on the open tasks, grouped by due date', async () => {
    await renderSignedInApp({ account });

    await openTab('Work');

    expect(await screen.findByTestId('tasks-later')).toHaveTextContent(/Call Rui/);
    expect(screen.queryByText('Book the venue')).not.toBeOnTheScreen();
  });

  it('completes a task with a swipe', async () => {
    await renderWork('Tasks', { account });

    fireEvent(await screen.findByText('Call Rui'), 'swipeableOpen');
    await waitForEmptyQueue();

    expect(await listServerRecords(account, 'task')).toMatchObject([
      { status: 'done' },
      { status: 'done' },
    ]);
  });

  it('reopens a completed task with Undo', async () => {
    await renderWork('Tasks', { account });
    await pressControl('checkbox', 'Call Rui');

    await pressButton('Undo');

    expect(await screen.findByRole('checkbox', { name: 'Call Rui' })).not.toBeChecked();
  });

  it('filters by status, and shows the value on the chip', async () => {
    await renderWork('Tasks', { account });
    await pressButton('Status: Open');

    await pressControl('radio', 'Done');

    expect(await screen.findByRole('checkbox')).toHaveAccessibleName('Book the venue');
    expect(screen.getByRole('button', { name: 'Status: Done' })).toBeSelected();
  });

  it('clears the filters from an empty result', async () => {
    await createServerRecord(account, 'contact', { fullName: 'Ana Lima' });
    await renderWork('Tasks', { account });
    await pressButton('Owner');
    await pressControl('radio', 'Ana Lima');

    await pressButton('Clear filters');

    expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
  });
});

describe('deals', () => {
  beforeEach(async () => {
    await createServerRecord(account, 'deal', {
      name: 'Renewal',
      value: '1000.10',
      currency: 'EUR',
    });
    await createServerRecord(account, 'deal', {
      name: 'Support',
      value: '200.20',
      currency: 'EUR',
    });
    await createServerRecord(account, 'deal', { name: 'Pilot', value: '500.00', currency: 'USD' });
    await renderWork('Deals', { account });
  });

  it('shows the count and the total of each currency for a stage', async () => {
    const column = within(await screen.findByTestId('stage-lead'));

    expect(column.getByText('3 deals · €1,200.30 · $500')).toBeOnTheScreen();
  });

  it('has no column for a stage without deals', async () => {
    expect(await screen.findAllByTestId(/^stage-/)).toHaveLength(1);
  });

  it('moves a deal to another stage', async () => {
    await pressButton('Stage of Pilot: Lead');

    await pressControl('radio', 'Won');

    expect(await within(screen.getByTestId('stage-won')).findByText('Pilot')).toBeOnTheScreen();
  });

  it('switches from the board to a list', async () => {
    await pressButton('Show as list');

    expect(await screen.findAllByTestId('records')).toHaveLength(3);
  });
});

it('offers the import in the empty list of contacts', async () => {
  await renderWork('Contacts', { account });

  await screen.findByText('No contacts yet');

  expect(screen.getAllByRole('button', { name: 'Import contacts' })).toHaveLength(2);
});

it('opens on the contacts from the activity of an import', async () => {
  const file = new File(['Name\nAna Lima\nRui Costa\n'], 'contacts.csv');
  await readResponse(
    account.api.POST('/contacts/import', {
      body: { file: '', dryRun: false },
      bodySerializer: (body) => serializeFormData({ ...body, file }),
    }),
  );
  await renderSignedInApp({ account });

  await pressButton('2 contacts imported');

  expect(await screen.findByRole('tab', { name: 'Contacts' })).toBeSelected();
});

describe("a company's Hub", () => {
  async function openHub() {
    const { id: companyId } = await createServerRecord(account, 'company', { name: 'Alder Foods' });
    const dealFields = { companyId, value: '1000.00', currency: 'EUR' };
    await createServerRecord(account, 'deal', { ...dealFields, name: 'Renewal' });
    await createServerRecord(account, 'deal', { ...dealFields, name: 'Support', stage: 'won' });
    await createServerRecord(account, 'contact', { fullName: 'Rui Costa', companyId });
    const app = await renderWork('Companies', { account });
    await pressButton('Alder Foods');
    return app;
  }

  it('lists its 2 deals and 1 contact (acceptance check 8)', async () => {
    await openHub();

    const [firstDealRow, secondDealRow] = await screen.findAllByTestId('related-deal');
    expect(firstDealRow).toHaveTextContent(/Renewal/);
    expect(secondDealRow).toHaveTextContent(/Support/);
    expect(screen.getByTestId('related-contact')).toHaveTextContent(/Rui Costa/);
  });

  it("does not repeat the company's name in its rows", async () => {
    await openHub();

    expect(await screen.findByTestId('related-contact')).not.toHaveTextContent(/Alder Foods/);
  });

  it('totals only the open deals', async () => {
    await openHub();

    expect(await screen.findByLabelText('Open deals: €1,000')).toBeOnTheScreen();
  });

  it('shows the activity of its own records only', async () => {
    await createServerRecord(account, 'task', { title: 'Unrelated task' });

    await openHub();

    const activitySection = await screen.findByTestId('recent-activity');
    expect(activitySection).toHaveTextContent(/Contact created/);
    expect(activitySection).not.toHaveTextContent(/Unrelated task/);
  });

  it('adds a task that is already linked, while offline', async () => {
    const { device } = await openHub();
    await setOnline(device, false);
    await pressButton('Add task');
    await enterText('Title', 'Send the proposal');

    await pressButton('Save');

    expect(await screen.findByRole('checkbox', { name: 'Send the proposal' })).toBeOnTheScreen();
  });
});

describe("a project's Hub", () => {
  async function openHub() {
    const project = await createServerRecord(account, 'project', { name: 'Rollout' });
    await renderWork('Projects', { account });
    await pressButton('Rollout');
    return project;
  }

  it('adds a meeting with the project as its foreign key', async () => {
    const project = await openHub();
    await pressButton('Add meeting');
    await enterText('Title', 'Kickoff');

    await pressButton('Save');
    await waitForEmptyQueue();

    expect(await listServerRecords(account, 'meeting')).toMatchObject([{ projectId: project.id }]);
  });

  it('expands a long section', async () => {
    const { id: projectId } = await openHub();
    for (let index = 0; index < 6; index++) {
      await createServerRecord(account, 'task', { title: `Task ${index}`, projectId });
    }

    await pressButton('See all (6)');

    expect(await screen.findAllByRole('checkbox')).toHaveLength(6);
  });

  it("sets the project's company", async () => {
    const company = await createServerRecord(account, 'company', { name: 'Alder Foods' });
    await openHub();
    await pressButton('Add company');

    await pressControl('radio', 'Alder Foods');
    await waitForEmptyQueue();

    expect(await listServerRecords(account, 'project')).toMatchObject([{ companyId: company.id }]);
  });
});

it('returns to Today on Retry after a screen fails to render', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { device, session } = await renderWork('Deals', { account });
  await setOnline(device, false);
  // Intl throws for a malformed currency code.
  await act(async () => session.createRecord('deal', { name: 'Renewal', currency: '?' }));

  await pressButton('Retry');

  expect(await screen.findByText('No priorities')).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('hides an open sheet when a deep link opens another screen', async () => {
  const { device } = await renderWork('Tasks', { account });
  await pressButton('Owner');

  await act(async () => device.links.openUrl('minuta://search'));

  await screen.findByText('Find anything');
  expect(screen.queryByTestId('sheet', { includeHiddenElements: true })).not.toBeOnTheScreen();
});
