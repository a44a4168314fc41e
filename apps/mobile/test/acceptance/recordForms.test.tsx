import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '../../src/api/types';
import { waitForEmptyQueue } from '../support/renderApp';
import { createServerRecord, listServerRecords, registerAccount } from '../support/server';
import { createTestDevice } from '../support/testDevice';
import { enterText, pickDate, pressButton, pressControl, setOnline } from '../support/userActions';
import { renderWork } from '../support/work';

async function saveForm(): Promise<void> {
  await pressButton('Save');
  await waitForEmptyQueue();
}

describe('a new task', () => {
  async function openFilledForm() {
    const app = await renderWork('Tasks');
    await pressButton('New task');
    await enterText('Title', 'Call Rui');
    return app;
  }

  it('requires a title that is not blank', async () => {
    await openFilledForm();
    await enterText('Title', '  ');

    await pressButton('Save');

    expect(await screen.findByRole('alert', { name: 'This is required.' })).toBeOnTheScreen();
  });

  it('is created once after a double tap on Save', async () => {
    const { account } = await openFilledForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await waitForEmptyQueue();

    expect(await listServerRecords(account, 'task')).toHaveLength(1);
  });

  it('keeps the input when the user declines to discard it', async () => {
    const { device } = await openFilledForm();
    device.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Close');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call Rui');
  });

  it('is not created when the user discards the input', async () => {
    await openFilledForm();

    await pressButton('Close');

    expect(await screen.findByText('No tasks yet')).toBeOnTheScreen();
  });

  it('takes its due date from the date picker', async () => {
    const { account } = await openFilledForm();
    await pressButton('Due date: Choose');
    await pickDate('2027-03-15T12:00:00Z');

    await saveForm();

    expect(await listServerRecords(account, 'task')).toMatchObject([{ dueDate: '2027-03-15' }]);
  });

  it('refers to a project that was created in the picker sheet', async () => {
    const { account } = await openFilledForm();
    await pressButton('Project: Choose');
    await enterText('Search, or type a new name', 'Rollout');
    await pressButton('Create “Rollout”');

    await saveForm();

    const [task] = await listServerRecords(account, 'task');
    expect(await listServerRecords(account, 'project')).toMatchObject([
      { id: task?.projectId, name: 'Rollout' },
    ]);
  });
});

describe('editing a task', () => {
  async function openForm(fields: Partial<Schemas['TaskCreate']>) {
    const account = await registerAccount();
    await createServerRecord(account, 'task', { title: 'Call Rui', ...fields });
    const app = await renderWork('Tasks', { account });
    await pressButton('Call Rui');
    await pressButton('Edit');
    return app;
  }

  it('queues only the changed fields', async () => {
    const { device, session } = await openForm({ dueDate: '2027-03-15', notes: 'About volumes' });
    await setOnline(device, false);
    await pressControl('tab', 'High');

    await pressButton('Save');

    expect(session.store.getState().mutations.map(({ fields }) => fields)).toEqual([
      { priority: 'high' },
    ]);
  });

  it('adds a time to its due date', async () => {
    const { account } = await openForm({ dueDate: '2027-03-15' });
    await pressButton('Time: Choose');
    await pickDate('2027-03-15T14:30:00Z');

    await saveForm();

    expect(await listServerRecords(account, 'task')).toMatchObject([
      { dueDate: null, dueAt: '2027-03-15T14:30:00.000Z' },
    ]);
  });

  it('clears its due date', async () => {
    const { account } = await openForm({ dueDate: '2027-03-15' });
    await pressButton('Clear Due date');

    await saveForm();

    expect(await listServerRecords(account, 'task')).toMatchObject([
      { dueDate: null, dueAt: null },
    ]);
  });
});

describe('a new contact in Brazil', () => {
  async function openFilledForm() {
    const device = createTestDevice();
    device.system.setRegionalSettings({ region: 'BR' });
    const app = await renderWork('Contacts', { device });
    await pressButton('New contact');
    await enterText('Full name', 'João Muñoz');
    return app;
  }

  it('stores a local phone number as E.164', async () => {
    const { account } = await openFilledForm();
    await enterText('Phone', '(11) 91234-5678');

    await saveForm();

    expect(await listServerRecords(account, 'contact')).toMatchObject([
      { phone: '+5511912345678' },
    ]);
  });

  it.each([
    ['E-mail', 'joao@', 'Enter an e-mail like name@company.com.'],
    ['Phone', '1234', 'Enter the full number, with its area or country code.'],
  ])('shows an error for the field %s with %s', async (label, text, expectedMessage) => {
    await openFilledForm();
    await enterText(label, text);

    await pressButton('Save');

    expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });
});

describe('a new deal', () => {
  async function openFormWithValue(value: string) {
    const app = await renderWork('Deals');
    await pressButton('New deal');
    await enterText('Name', 'Renewal');
    await enterText('Value', value);
    return app;
  }

  it.each(['1.234,56', '1,234.56'])('accepts the value %s', async (value) => {
    const { account } = await openFormWithValue(value);

    await saveForm();

    expect(await listServerRecords(account, 'deal')).toMatchObject([{ value: '1234.56' }]);
  });

  it('refuses a negative value', async () => {
    await openFormWithValue('-5');

    await pressButton('Save');

    expect(
      await screen.findByRole('alert', { name: "The value can't be negative." }),
    ).toBeOnTheScreen();
  });
});

it("stores the domain of a URL that is pasted as a company's website", async () => {
  const { account } = await renderWork('Companies');
  await pressButton('New company');
  await enterText('Name', 'Alder Foods');
  await enterText('Website', ' https://www.Alder.example/about?lang=en ');

  await saveForm();

  expect(await listServerRecords(account, 'company')).toMatchObject([{ domain: 'alder.example' }]);
});
