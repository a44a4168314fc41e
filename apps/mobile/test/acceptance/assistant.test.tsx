import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readResponse } from '../../src/api/client';
import type { Language } from '../../src/api/types';
import { MS_PER_DAY } from '../../src/lib/dates';
import { renderSignedInApp, restartApp } from '../support/renderApp';
import {
  createServerRecord,
  listServerRecords,
  registerAccount,
  type TestAccount,
} from '../support/server';
import { createTestDevice, type TestDevice } from '../support/testDevice';
import { enterText, openTab, pressButton, pressControl, setOnline } from '../support/userActions';

const TASK_REQUEST = 'create a task to review the contract tomorrow';
const DRAFT_REQUEST_PREFIX = 'POST /assistant/drafts';

let account: TestAccount;
let device: TestDevice;

beforeEach(async () => {
  account = await registerAccount();
  device = createTestDevice();
});

async function openAssistant(language: Language = 'en') {
  device.system.setRegionalSettings({ languageCodes: [language] });
  await renderSignedInApp({ account, device });
  await openTab(/^As+ist/);
}

async function sendMessage(text: string) {
  await enterText('Your request', text);
  await pressButton('Send');
}

async function requestDraft(text: string) {
  await openAssistant();
  await sendMessage(text);
  await screen.findAllByText('Draft');
}

function runBeforeNextDraftRequest(action: () => Promise<unknown>): void {
  device.network.interceptOnce(DRAFT_REQUEST_PREFIX, async (_request, sendRequest) => {
    await action();
    return sendRequest();
  });
}

function getTomorrow(): string {
  return new Date(Date.now() + MS_PER_DAY).toISOString().slice(0, 10);
}

describe.each([
  {
    language: 'en',
    request: TASK_REQUEST,
    title: 'Review the contract',
    labels: {
      input: 'Your request',
      send: 'Send',
      tomorrow: /^Tomorrow, /,
      confirm: 'Confirm',
      created: 'Created',
      discard: 'Discard',
      discarded: 'Discarded',
    },
  },
  {
    language: 'pt',
    request: 'crie uma tarefa para revisar o contrato amanhã',
    title: 'Revisar o contrato',
    labels: {
      input: 'Seu pedido',
      send: 'Enviar',
      tomorrow: /^Amanhã, /,
      confirm: 'Confirmar',
      created: 'Criada',
      discard: 'Descartar',
      discarded: 'Descartado',
    },
  },
  {
    language: 'es',
    request: 'crea una tarea para revisar el contrato mañana',
    title: 'Revisar el contrato',
    labels: {
      input: 'Tu petición',
      send: 'Enviar',
      tomorrow: /^Mañana, /,
      confirm: 'Confirmar',
      created: 'Creada',
      discard: 'Descartar',
      discarded: 'Descartado',
    },
  },
] as const)('a task request in $language', ({ language, request, title, labels }) => {
  beforeEach(async () => {
    await openAssistant(language);
    await enterText(labels.input, request);
    await pressButton(labels.send);
  });

  it("shows a card with tomorrow's date and creates no task (acceptance check 6)", async () => {
    expect(await screen.findByText(labels.tomorrow)).toBeOnTheScreen();
    expect(await listServerRecords(account, 'task')).toEqual([]);
  });

  it('creates one task on Confirm (acceptance check 6)', async () => {
    await pressButton(labels.confirm);

    await screen.findByText(labels.created);
    expect(await listServerRecords(account, 'task')).toMatchObject([
      { title, dueDate: getTomorrow() },
    ]);
  });

  it('creates nothing on Discard (acceptance check 7)', async () => {
    await pressButton(labels.discard);

    await screen.findByText(labels.discarded);
    expect(await listServerRecords(account, 'assistant_draft')).toMatchObject([
      { state: 'discarded' },
    ]);
    expect(await listServerRecords(account, 'task')).toEqual([]);
  });
});

describe('the composer', () => {
  it('keeps a text that gives no draft, and shows examples', async () => {
    await openAssistant();

    await sendMessage('what is the weather like');

    await screen.findByText(/I couldn't turn that into an action/);
    expect(screen.getByText('Move the Acme deal to proposal')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('what is the weather like')).toBeOnTheScreen();
  });

  it('says "Needs connection" and disables Send offline', async () => {
    await openAssistant();
    await enterText('Your request', TASK_REQUEST);

    await setOnline(device, false);

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('restores the conversation and the typed text after an offline restart', async () => {
    await requestDraft(TASK_REQUEST);
    await setOnline(device, false);
    await enterText('Your request', 'remind me to call');

    await restartApp(device);

    await openTab('Assistant');
    expect(await screen.findByText('Review the contract')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('remind me to call')).toBeOnTheScreen();
  });

  it("only prefills a deep link's text", async () => {
    await renderSignedInApp({ account, device });

    await act(async () =>
      device.links.openUrl(`minuta://assistant?text=${encodeURIComponent(TASK_REQUEST)}`),
    );

    expect(await screen.findByDisplayValue(TASK_REQUEST)).toBeOnTheScreen();
    expect(device.network.requestLog).not.toContain(DRAFT_REQUEST_PREFIX);
  });

  it.each([
    ['a held button', 'pressIn', 'pressOut'],
    ['VoiceOver', 'accessibilityTap', 'accessibilityTap'],
    ['TalkBack', 'accessibilityAction', 'accessibilityAction'],
  ])('puts speech into the input with %s', async (_method, startEvent, stopEvent) => {
    await openAssistant();
    fireEvent(await screen.findByLabelText('Hold to talk'), startEvent);
    await screen.findByText(/^Listening/);
    device.microphone.status.elapsedMs = 3000;

    fireEvent(screen.getByLabelText('Stop listening'), stopEvent);

    expect(await screen.findByDisplayValue(TASK_REQUEST)).toBeOnTheScreen();
  });
});

describe('a card', () => {
  it('shows a message with two requests once, with a card for each', async () => {
    const text = 'create a task to call Rui tomorrow and schedule a meeting on Friday at 10am';

    await requestDraft(text);

    expect(await screen.findByText('New meeting')).toBeOnTheScreen();
    expect(screen.getByText('New task')).toBeOnTheScreen();
    await waitFor(() => expect(screen.getAllByText(text)).toHaveLength(1));
  });

  it('says that a repeating request happens once', async () => {
    await requestDraft('remind me to send the report every Monday');

    expect(screen.getByText("This happens once. It won't repeat.")).toBeOnTheScreen();
  });

  it('marks a missing field and disables Confirm', async () => {
    await requestDraft('schedule a meeting about the budget tomorrow');

    expect(screen.getByText('Tap to choose the time.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it('gives a meeting without a time the start that its form shows', async () => {
    await requestDraft('schedule a meeting about the budget tomorrow');
    await pressButton('Edit');
    await pressButton('Save');

    await pressButton('Confirm');

    await screen.findByText('Open meeting');
    expect(await listServerRecords(account, 'meeting')).toMatchObject([
      { startsAt: `${getTomorrow()}T09:00:00.000Z` },
    ]);
  });

  it('links a meeting to the participant who replaced another in its form', async () => {
    await createServerRecord(account, 'contact', { fullName: 'Rui Costa' });
    const newContact = await createServerRecord(account, 'contact', { fullName: 'Ana Lima' });
    await requestDraft('schedule a meeting with Rui Costa tomorrow at 3pm');
    await pressButton('Edit');
    await pressButton('Remove Rui Costa');
    await pressButton('Add contact');
    await pressControl('radio', 'Ana Lima');
    await pressButton('Save');

    await pressButton('Confirm');

    await screen.findByText('Open meeting');
    expect(await listServerRecords(account, 'link')).toMatchObject([{ toId: newContact.id }]);
  });

  it("removes a meeting's only participant", async () => {
    await createServerRecord(account, 'contact', { fullName: 'Rui Costa' });
    await requestDraft('schedule a meeting with Rui Costa tomorrow at 3pm');
    await pressButton('Edit');
    await pressButton('Remove Rui Costa');
    await pressButton('Save');

    await pressButton('Confirm');

    await screen.findByText('Open meeting');
    expect(await listServerRecords(account, 'link')).toEqual([]);
  });

  it('confirms an edited task and leads to it', async () => {
    await requestDraft(TASK_REQUEST);
    await pressButton('Edit');
    await enterText('Title', 'Sign the contract');
    await pressButton('Save');
    await pressButton('Confirm');

    await pressButton('Open task');

    expect(await screen.findByRole('heading', { name: 'Sign the contract' })).toBeOnTheScreen();
  });

  it('asks again when another device edited the draft before Confirm arrived', async () => {
    await requestDraft(TASK_REQUEST);
    const [draft] = await listServerRecords(account, 'assistant_draft');
    const options = {
      params: { path: { id: draft!.id } },
      body: { payload: { title: 'Other title' } },
    };
    runBeforeNextDraftRequest(() =>
      readResponse(account.api.PATCH('/assistant/drafts/{id}', options)),
    );

    await pressButton('Confirm');

    expect(await screen.findByText(/This draft has changed/)).toBeOnTheScreen();
    expect(await listServerRecords(account, 'task')).toEqual([]);
  });

  it.each([
    ['/assistant/drafts/{id}/discard', 'Confirm', 'This draft was already discarded.'],
    ['/assistant/drafts/{id}/confirm', 'Discard', 'This draft was already confirmed.'],
  ] as const)(
    'reports that another device called %s before %s arrived',
    async (path, buttonName, expectedMessage) => {
      await requestDraft(TASK_REQUEST);
      const [draft] = await listServerRecords(account, 'assistant_draft');
      runBeforeNextDraftRequest(() =>
        readResponse(account.api.POST(path, { params: { path: { id: draft!.id } }, body: {} })),
      );

      await pressButton(buttonName);

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('expires after 24 hours', async () => {
    await requestDraft(TASK_REQUEST);
    device.system.setTime(Date.now() + 1.1 * MS_PER_DAY);

    await act(async () => device.system.enterForeground());

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
    expect(screen.queryByText('Confirm')).toBeNull();
  });
});

describe('a deal card', () => {
  const createDeal = (name: string, value = '48000') =>
    createServerRecord(account, 'deal', { name, value, currency: 'USD' });

  it('shows each change as old → new', async () => {
    await createDeal('Alder renewal');

    await requestDraft('move the Alder deal to proposal, value 50k');

    expect(screen.getByText('Lead → Proposal')).toBeOnTheScreen();
    expect(screen.getByText('$48,000 → $50,000')).toBeOnTheScreen();
  });

  it('updates the candidate that the user chose for an ambiguous name', async () => {
    await createDeal('Alder renewal');
    await createDeal('Alder support');
    await requestDraft('move the Alder deal to proposal');
    await pressButton(/Alder support/);

    await pressButton('Confirm');

    await screen.findByText('Updated');
    expect(await listServerRecords(account, 'deal')).toMatchObject([
      { name: 'Alder renewal', stage: 'lead' },
      { name: 'Alder support', stage: 'proposal' },
    ]);
  });

  it('keeps the value of a deal that is chosen in the form', async () => {
    await createDeal('Alder renewal');
    await createDeal('Fleet pilot', '26000');
    await requestDraft('move the Alder deal to proposal');
    await pressButton('Edit');
    await pressButton('Deal: Alder renewal');
    await pressControl('radio', 'Fleet pilot');
    await pressButton('Save');

    await pressButton('Confirm');

    await screen.findByText('Updated');
    expect(await listServerRecords(account, 'deal')).toMatchObject([
      { name: 'Alder renewal', stage: 'lead' },
      { name: 'Fleet pilot', stage: 'proposal', value: '26000.00' },
    ]);
  });

  it('disables Confirm when its deal is deleted', async () => {
    const { id } = await createDeal('Alder renewal');
    await requestDraft('move the Alder deal to proposal');

    await readResponse(account.api.DELETE('/deals/{id}', { params: { path: { id } } }));

    await screen.findByText('This no longer exists. Choose another.');
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });
});
