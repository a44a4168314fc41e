import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createReadyMeeting } from '../support/meetings';
import { waitForEmptyQueue } from '../support/renderApp';
import { openNewReview, openReview } from '../support/review';
import {
  createServerRecord,
  listServerRecords,
  registerAccount,
  type TestAccount,
} from '../support/server';
import { enterText, pickDate, pressButton, pressControl, setOnline } from '../support/userActions';

const PROPOSAL_STEP = 'Send the revised proposal';
const SUPPLIER_STEP = 'Call the supplier';
const BUDGET_STEP = 'Update the project budget';

async function getStepStates(account: TestAccount): Promise<Record<string, string>> {
  await waitForEmptyQueue();
  const steps = await listServerRecords(account, 'next_step');
  return Object.fromEntries(steps.map((step) => [step.title, step.state]));
}

describe('Create tasks', () => {
  it('converts the checked steps and leaves the third pending (acceptance check 5)', async () => {
    const { account } = await openNewReview();
    await pressControl('checkbox', PROPOSAL_STEP);
    await pressControl('checkbox', SUPPLIER_STEP);

    await pressButton('Create tasks (2)');

    await waitForEmptyQueue();
    const tasks = await listServerRecords(account, 'task');
    const steps = await listServerRecords(account, 'next_step');
    const convertedIds = steps.filter((step) => step.state === 'converted').map((step) => step.id);
    expect(tasks).toMatchObject([{ title: PROPOSAL_STEP }, { title: SUPPLIER_STEP }]);
    expect(tasks.map((task) => task.sourceStepId)).toEqual(convertedIds);
    expect(screen.getAllByText('Task created')).toHaveLength(2);
    expect(screen.getByRole('checkbox')).toHaveAccessibleName(BUDGET_STEP);
  });

  it('gives the task its project, date and assignee while offline', async () => {
    const account = await registerAccount();
    const project = await createServerRecord(account, 'project', { name: 'Depots' });
    const contact = await createServerRecord(account, 'contact', { fullName: 'Rui Costa' });
    await createReadyMeeting(account, { projectId: project.id });
    const { device, session } = await openReview(account);
    await setOnline(device, false);
    await pressButton('Due date: Add date');
    await pickDate('2030-01-15T12:00:00Z');
    await act(async () => fireEvent.press(screen.getAllByLabelText('Owner: Me').at(-1)!));
    await pressControl('radio', 'Rui Costa');
    await pressControl('checkbox', BUDGET_STEP);

    await pressButton('Create tasks (1)');

    expect(Array.from(session.store.getState().records.task.values())).toMatchObject([
      { projectId: project.id, dueDate: '2030-01-15', assigneeContactId: contact.id },
    ]);
  });

  it('queues one task for two taps', async () => {
    const { device, session } = await openNewReview();
    await setOnline(device, false);
    await pressControl('checkbox', PROPOSAL_STEP);
    const button = await screen.findByText('Create tasks (1)');

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(session.store.getState().mutations).toHaveLength(1);
  });

  it('uses a title that is still being edited', async () => {
    const { account } = await openNewReview();
    await pressControl('checkbox', SUPPLIER_STEP);
    await pressButton(`Edit title: ${SUPPLIER_STEP}`);
    await enterText('Step title', 'Call Alder');

    await pressButton('Create tasks (1)');

    await waitForEmptyQueue();
    expect(await listServerRecords(account, 'task')).toMatchObject([{ title: 'Call Alder' }]);
  });

  it('leads to the task, whose quote opens the transcript at its line', async () => {
    await openNewReview();
    await pressControl('checkbox', SUPPLIER_STEP);
    await pressButton('Create tasks (1)');
    await pressButton(/Task created/);

    await pressButton(/I will call the supplier/);

    expect(await screen.findByRole('button', { selected: true })).toHaveTextContent(
      /I will call the supplier/,
    );
  });
});

describe('a step', () => {
  it('keeps a title that is being edited when the screen closes', async () => {
    const { account } = await openNewReview();
    await pressButton(`Edit title: ${SUPPLIER_STEP}`);
    await enterText('Step title', 'Call Alder');

    await pressButton('Back');

    expect(await getStepStates(account)).toMatchObject({ 'Call Alder': 'pending' });
  });

  it.each(['Undo', `Restore: ${BUDGET_STEP}`])(
    'returns from dismissed with "%s"',
    async (label) => {
      const { account } = await openNewReview();
      await pressButton(`Dismiss: ${SUPPLIER_STEP}`);
      await pressButton(`Dismiss: ${BUDGET_STEP}`);

      await pressButton(label);

      expect(await getStepStates(account)).toMatchObject({
        [SUPPLIER_STEP]: 'dismissed',
        [BUDGET_STEP]: 'pending',
      });
    },
  );

  it('can be added by hand', async () => {
    const { account } = await openNewReview();
    await pressButton('Add step');
    await enterText('Title', 'Book the venue');

    await pressButton('Save');

    expect(await getStepStates(account)).toMatchObject({ 'Book the venue': 'pending' });
  });
});

describe('the notes', () => {
  it('are shared without dismissed steps or private notes', async () => {
    const { device } = await openNewReview({ notes: 'Our lowest price' });
    await pressButton(`Dismiss: ${BUDGET_STEP}`);

    await pressButton('Share');

    const text = device.sharing.sharedTexts[0]?.text;
    expect(text).toContain(`• ${PROPOSAL_STEP}`);
    expect(text).not.toContain(BUDGET_STEP);
    expect(text).not.toContain('Our lowest price');
  });

  it("become an e-mail draft to the linked contacts, in the meeting's language", async () => {
    const account = await registerAccount();
    const meeting = await createReadyMeeting(account, { language: 'pt' });
    const contact = await createServerRecord(account, 'contact', {
      fullName: 'Rui Costa',
      email: 'rui@alder.example',
    });
    await createServerRecord(account, 'link', {
      fromType: 'meeting',
      fromId: meeting.id,
      toType: 'contact',
      toId: contact.id,
    });
    await openReview(account);
    await pressControl('tab', 'Summary');

    await pressButton('Draft follow-up e-mail');

    const payload = {
      to: ['rui@alder.example'],
      body: expect.stringContaining('Próximos passos\n• Enviar a proposta'),
    };
    await waitFor(async () => {
      expect(await listServerRecords(account, 'assistant_draft')).toMatchObject([
        { state: 'draft', payload },
      ]);
    });
  });
});
