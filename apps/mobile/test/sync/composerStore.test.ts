import { createI18n } from '../../src/i18n/createI18n';
import { ACTION_TYPES } from '../../src/lib/drafts';
import { createComposerStore } from '../../src/state/assistant/composerStore';
import { requestDrafts } from '../../src/sync/draftRequests';
import {
  createServerRecord,
  listServerRecords,
  registerAccount,
  type TestAccount,
} from '../support/server';
import { openSyncClient } from '../support/syncClient';

const TASK_REQUEST = 'create a task to call Rui';

describe('the unsent message', () => {
  async function openComposer() {
    const account = await registerAccount();
    const session = openSyncClient(account);
    const store = createComposerStore(session, session.system.generateId);
    store.getState().setText(TASK_REQUEST);
    return { account, session, store };
  }

  it('gives one draft when it is sent again after a lost reply and a restart', async () => {
    const { account, session, store } = await openComposer();
    session.network.dropReplyOnce('POST /assistant/drafts');
    await expect(store.getState().sendText()).rejects.toThrow();

    await createComposerStore(session, session.system.generateId).getState().sendText();

    expect(await listServerRecords(account, 'assistant_draft')).toHaveLength(1);
  });

  it('gives a second draft when the same text is typed again', async () => {
    const { account, store } = await openComposer();
    await store.getState().sendText();
    store.getState().setText(TASK_REQUEST);

    await store.getState().sendText();

    expect(await listServerRecords(account, 'assistant_draft')).toHaveLength(2);
  });

  it('keeps what is added while the request is in flight', async () => {
    const { store } = await openComposer();
    const request = store.getState().sendText();

    store.getState().appendText('and Ana');

    await request;
    expect(store.getState().text).toBe(`${TASK_REQUEST} and Ana`);
  });
});

describe.each(['en', 'pt', 'es'] as const)('the suggested texts in %s', (language) => {
  const { t } = createI18n(language);
  const names = { contact: 'Ana Lima', deal: 'Alder renewal' };
  let account: TestAccount;

  beforeAll(async () => {
    account = await registerAccount({ locale: language });
    await createServerRecord(account, 'contact', {
      fullName: names.contact,
      email: 'ana@alder.example',
    });
    await createServerRecord(account, 'deal', { name: names.deal, currency: 'EUR' });
  });

  it.each(ACTION_TYPES)('give a valid draft for the example of %s', async (actionType) => {
    const drafts = await requestDrafts(openSyncClient(account), {
      text: t(`assistant.examples.${actionType}`, names),
    });

    expect(drafts.map((draft) => [draft.actionType, draft.fieldErrors])).toEqual([
      [actionType, {}],
    ]);
  });

  it.each(ACTION_TYPES)('give the action %s for its chip', async (actionType) => {
    const drafts = await requestDrafts(openSyncClient(account), {
      text: t(`assistant.prefixes.${actionType}`),
    });

    expect(drafts).toMatchObject([{ actionType }]);
  });
});
