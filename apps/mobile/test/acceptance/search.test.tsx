import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MeetingScreen } from '../../src/screens/MeetingScreen';
import { createReadyMeeting } from '../support/meetings';
import { renderSignedInApp, restartApp } from '../support/renderApp';
import {
  createServerRecord,
  getTestServer,
  registerAccount,
  type TestAccount,
} from '../support/server';
import { enterText, pressButton, setOnline } from '../support/userActions';

const SEARCH_BOX = 'Search everything';
// This word of the fixed transcript is not in its summary.
const TRANSCRIPT_WORD = 'supplier';

let account: TestAccount;

beforeAll(async () => {
  account = await registerAccount();
  await createReadyMeeting(account);
  await createServerRecord(account, 'contact', { fullName: 'João Muñoz' });
  await createServerRecord(account, 'task', { title: 'Book a room', notes: 'Ask JOÃO first' });
});

async function openSearch() {
  const app = await renderSignedInApp({ account });
  await pressButton('Search');
  return app;
}

/** Searches for TRANSCRIPT_WORD, and then reopens Search after an offline restart. */
async function searchAndRestartOffline() {
  const { device } = await openSearch();
  await enterText(SEARCH_BOX, TRANSCRIPT_WORD);
  fireEvent(screen.getByLabelText(SEARCH_BOX), 'blur');
  await screen.findByTestId('results-meeting');
  await setOnline(device, false);
  const services = await restartApp(device);
  await pressButton('Search');
  return services.authStore.getState().account!.session;
}

it('finds a meeting by a word that is only in its transcript (acceptance check 11)', async () => {
  await openSearch();

  await enterText(SEARCH_BOX, TRANSCRIPT_WORD);

  expect(await screen.findByTestId('results-meeting')).toHaveTextContent(
    /Pricing call.*Transcript at/,
  );
});

it('opens a transcript hit at its line', async () => {
  const { data } = await account.api.GET('/search', { params: { query: { q: TRANSCRIPT_WORD } } });
  const { id, startMs } = data!.groups[0]!.items[0]!;
  await openSearch();
  await enterText(SEARCH_BOX, TRANSCRIPT_WORD);

  await pressButton(/Pricing call/);

  expect(screen.UNSAFE_getByType(MeetingScreen).props.route.params).toEqual({ id, startMs });
});

it('finds an e-mail by quoted text, which its cached snippet omits', async () => {
  const mailAccount = await registerAccount();
  await mailAccount.api.PUT('/mailbox', { body: getTestServer().mailboxSettings });
  const { session } = await renderSignedInApp({ account: mailAccount });
  await waitFor(() => expect(session.store.getState().records.inbox_item.size).toBeGreaterThan(0));
  await pressButton('Search');

  await enterText(SEARCH_BOX, 'here price');

  expect(await screen.findByTestId('results-inbox_item')).toHaveTextContent(/Here is the price/);
});

it('groups the hits by type and highlights matches across accents', async () => {
  await openSearch();

  await enterText(SEARCH_BOX, 'joao');

  expect(await screen.findByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Contacts' })).toBeOnTheScreen();
  expect(screen.getAllByTestId('match').map((match) => match.props.children)).toEqual([
    'JOÃO',
    'João',
  ]);
});

it('ignores the late reply to an earlier query', async () => {
  const { device } = await openSearch();
  const delayedRequest = new Promise<() => void>((resolveRequest) => {
    device.network.interceptOnce(
      'GET /search',
      async () =>
        new Promise((resolveReply) =>
          resolveRequest(() => resolveReply(Response.json({ groups: [] }))),
        ),
    );
  });
  await enterText(SEARCH_BOX, 'zebra');
  const sendLateReply = await delayedRequest;
  await enterText(SEARCH_BOX, TRANSCRIPT_WORD);
  await screen.findByTestId('results-meeting');

  await act(async () => sendLateReply());

  expect(screen.getByTestId('results-meeting')).toBeOnTheScreen();
});

it('retries a search that failed on the server', async () => {
  const { device } = await openSearch();
  device.network.interceptOnce('GET /search', async () => new Response(null, { status: 500 }));
  await enterText(SEARCH_BOX, TRANSCRIPT_WORD);

  await pressButton('Retry');

  expect(await screen.findByTestId('results-meeting')).toBeOnTheScreen();
});

describe('offline', () => {
  it('searches the cache and says that transcripts need a connection', async () => {
    const { device } = await openSearch();
    await setOnline(device, false);

    await enterText(SEARCH_BOX, 'munoz');

    expect(await screen.findByTestId('results-contact')).toHaveTextContent(/João Muñoz/);
    expect(await screen.findByText(/^Needs connection/)).toBeOnTheScreen();
  });

  it('shows the stored transcript hit of a recent search', async () => {
    await searchAndRestartOffline();

    await pressButton(TRANSCRIPT_WORD);

    expect(await screen.findByTestId('results-meeting')).toHaveTextContent(/Transcript at/);
  });

  it('omits a deleted meeting from the results of a recent search', async () => {
    const session = await searchAndRestartOffline();
    const [meetingId] = session.store.getState().records.meeting.keys();
    act(() => session.deleteRecord('meeting', meetingId!));

    await pressButton(TRANSCRIPT_WORD);

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });
});
