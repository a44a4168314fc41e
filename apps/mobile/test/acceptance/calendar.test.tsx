import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { addMinutes, createClock, MS_PER_DAY } from '../../src/lib/dates';
import { buildNativeEvent, calendarModule, loadNativeCalendar } from '../support/calendarModule';
import { renderSignedInApp, waitForEmptyQueue } from '../support/renderApp';
import { listServerRecords } from '../support/server';
import { enterText, openTab, pressButton } from '../support/userActions';

const CALL_URL = 'https://meet.google.com/abc-defg-hij';
const STARTS_AT = addMinutes(new Date().toISOString(), 20);
const NEXT_WEEK = addMinutes(STARTS_AT, 7 * 24 * 60);

const calendar = loadNativeCalendar();

beforeEach(() => {
  jest.clearAllMocks();
  calendarModule.getCalendarPermissions.mockResolvedValue({ granted: true });
  calendarModule.listEvents.mockResolvedValue([
    buildNativeEvent(STARTS_AT, { notes: `<a href="${CALL_URL}">Join</a>` }),
  ]);
});

/** Leaves the app on Meetings. */
async function renderConnectedApp() {
  const app = await renderSignedInApp({ adapters: { calendar } });
  await openTab('Meetings');
  await pressButton('Show my calendar');
  return app;
}

async function linkFirstEvent(): Promise<void> {
  const [row] = await screen.findAllByRole('button', { name: 'Weekly sync' });
  await act(async () => fireEvent.press(row!));
  await pressButton('Link to a project or deal');
  await enterText('Search, or type a new name', 'Alder renewal');
  await pressButton('Create “Alder renewal”');
  await waitForEmptyQueue();
}

it('records a calendar event from Today', async () => {
  const { account } = await renderConnectedApp();
  await openTab('Today');
  await screen.findByText('Weekly sync');

  await pressButton('Record');

  await screen.findByRole('button', { name: 'Stop' });
  await waitForEmptyQueue();
  expect(await listServerRecords(account, 'meeting')).toMatchObject([
    { title: 'Weekly sync', durationMin: 45, callUrl: CALL_URL, status: 'recording' },
  ]);
});

it('creates no meeting for an event that is only shown', async () => {
  const { session } = await renderConnectedApp();

  await screen.findByText('Weekly sync');

  expect(session.store.getState().records.meeting.size).toBe(0);
});

it('shows a linked occurrence once, beside the rest of its series', async () => {
  const recurrenceRule = { frequency: 'weekly' };
  calendarModule.listEvents.mockResolvedValue(
    [STARTS_AT, NEXT_WEEK].map((startDate) => buildNativeEvent(startDate, { recurrenceRule })),
  );
  await renderConnectedApp();

  await linkFirstEvent();

  const rows = screen.getAllByTestId('upcoming');
  expect(rows.map((row) => within(row).queryByText('Calendar') !== null)).toEqual([false, true]);
});

it('moves a scheduled meeting with its event', async () => {
  const { account, device } = await renderConnectedApp();
  await linkFirstEvent();
  calendarModule.listEvents.mockResolvedValue([buildNativeEvent(NEXT_WEEK)]);

  await act(async () => device.system.enterForeground());

  await waitFor(async () =>
    expect(await listServerRecords(account, 'meeting')).toMatchObject([{ startsAt: NEXT_WEEK }]),
  );
  expect(screen.getAllByText('Weekly sync')).toHaveLength(1);
});

it('reads the calendars again on a new day', async () => {
  const { device, services } = await renderConnectedApp();
  await screen.findByText('Weekly sync');
  calendarModule.listEvents.mockResolvedValue([buildNativeEvent(NEXT_WEEK, { title: 'Audit' })]);
  const tomorrow = new Date(Date.now() + MS_PER_DAY);
  device.system.setTime(tomorrow.getTime());

  await act(async () => services.localeStore.setState({ clock: createClock(tomorrow, 'UTC') }));

  expect(await screen.findByText('Audit')).toBeOnTheScreen();
});

it('asks for the permission only when Settings switches the calendars on', async () => {
  await renderSignedInApp({ adapters: { calendar } });
  await pressButton('Settings');
  const calendarSwitch = await screen.findByRole('switch', { name: 'Show calendar events' });
  expect(calendarModule.requestCalendarPermissions).not.toHaveBeenCalled();

  await act(async () => fireEvent(calendarSwitch, 'valueChange', true));

  expect(calendarModule.requestCalendarPermissions).toHaveBeenCalledTimes(1);
});

it("shows the events once a denied permission is granted in the phone's settings", async () => {
  calendarModule.getCalendarPermissions.mockResolvedValue({ granted: false });
  const { device } = await renderConnectedApp();
  await pressButton('Open settings');
  calendarModule.getCalendarPermissions.mockResolvedValue({ granted: true });

  await act(async () => device.system.enterForeground());

  expect(await screen.findByText('Weekly sync')).toBeOnTheScreen();
});
