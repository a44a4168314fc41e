import { act, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { CreateFieldsByType } from '../../src/api/types';
import { buildCalendarEntry } from '../support/device/calendar';
import { createMeeting } from '../support/meetings';
import { renderSignedInApp } from '../support/renderApp';
import { createServerRecord, registerAccount } from '../support/server';
import { createTestDevice } from '../support/testDevice';
import { enterText, pressButton, setOnline } from '../support/userActions';

const MONDAY_MORNING = '2027-01-11T09:35:00Z';
const CALL_URL = 'https://meet.google.com/abc-defg-hij';

type SectionKey = 'priorities' | 'due' | 'since-yesterday';

function createDeviceAt(time: string, timeZone = 'UTC') {
  const device = createTestDevice();
  device.system.setTime(time);
  device.system.setRegionalSettings({ timeZone });
  return device;
}

async function renderWithTask(
  fields: CreateFieldsByType['task'],
  device = createDeviceAt(MONDAY_MORNING),
) {
  const account = await registerAccount();
  const task = await createServerRecord(account, 'task', fields);
  return { task, ...(await renderSignedInApp({ account, device })) };
}

async function renderWithMeeting(fields: Partial<CreateFieldsByType['meeting']>) {
  const account = await registerAccount();
  await createMeeting(account, fields);
  return renderSignedInApp({ account, device: createDeviceAt(MONDAY_MORNING) });
}

/** Waits until the section has exactly one row, with expectedText. */
async function expectOnlyRow(sectionKey: SectionKey, expectedText: RegExp) {
  await waitFor(() => expect(screen.getByTestId(sectionKey)).toHaveTextContent(expectedText));
}

it('shows empty states and "Add task" for a new account (acceptance check 1)', async () => {
  await renderSignedInApp();

  expect(await screen.findByText('No meetings')).toBeOnTheScreen();
  await expectOnlyRow('priorities', /No priorities/);
  await expectOnlyRow('due', /Nothing due/);
  await expectOnlyRow('since-yesterday', /No changes/);
  expect(screen.getAllByText('Add task')).toHaveLength(2);
});

it('lists a high-priority task due today in Priorities and Due (acceptance check 2)', async () => {
  await renderWithTask({ title: 'Send the proposal', priority: 'high', dueDate: '2027-01-11' });

  await expectOnlyRow('priorities', /Send the proposal/);
  await expectOnlyRow('due', /Send the proposal/);
});

it('adds a task while offline', async () => {
  const { device } = await renderSignedInApp();
  await setOnline(device, false);

  await pressButton('Add task: Due');
  await enterText('Title', 'Call Rui');
  await pressButton('Save');

  await expectOnlyRow('due', /Call Rui/);
});

it('rolls over at local midnight while it stays open', async () => {
  const device = createDeviceAt('2027-01-11T22:30:00-03:00', 'America/Sao_Paulo');
  await renderWithTask({ title: 'Book the venue', dueDate: '2027-01-12' }, device);
  await expectOnlyRow('due', /Nothing due/);

  device.system.setTime('2027-01-11T23:59:59.500-03:00');
  act(device.system.enterForeground);

  expect(await screen.findByText('Tuesday, January 12')).toBeOnTheScreen();
  await expectOnlyRow('due', /Book the venue/);
});

it('shows repeated edits from another device as one line', async () => {
  const { account, task } = await renderWithTask({ title: 'Draft' }, createTestDevice());

  for (const title of ['Second draft', 'Final draft']) {
    await account.api.PATCH('/tasks/{id}', { params: { path: { id: task.id } }, body: { title } });
  }

  await expectOnlyRow('since-yesterday', /Final draft.*Task updated/);
});

it('reads the change feed on pull to refresh', async () => {
  const { device } = await renderSignedInApp();
  const refreshControl = screen.UNSAFE_getByType(RefreshControl);
  device.network.requestLog.length = 0;

  await act(() => refreshControl.props.onRefresh());

  expect(device.network.requestLog).toContain('GET /sync');
});

describe('the next meeting', () => {
  const findCard = async () => within(await screen.findByTestId('next-meeting'));

  it('has its countdown, time and platform', async () => {
    await renderWithMeeting({
      startsAt: '2027-01-11T10:00:00Z',
      durationMin: 45,
      callUrl: CALL_URL,
    });

    const card = await findCard();
    expect(card.getByText(/^in 2\d min$/)).toBeOnTheScreen();
    expect(card.getByText('10:00 AM–10:45 AM · Google Meet')).toBeOnTheScreen();
  });

  it('can be joined while it is running', async () => {
    const { device } = await renderWithMeeting({
      startsAt: '2027-01-11T09:30:00Z',
      callUrl: CALL_URL,
    });
    await screen.findByText('Current meeting');

    await pressButton('Join');

    expect(device.system.openedUrls).toEqual([CALL_URL]);
  });

  it('is an earlier calendar event, with its location', async () => {
    const { device, services } = await renderWithMeeting({ startsAt: '2027-01-11T15:00:00Z' });
    const startsAt = '2027-01-11T11:00:00.000Z';
    device.calendar.entries = [
      buildCalendarEntry({ title: 'Site visit', startsAt, location: 'Depot 2' }),
    ];

    await act(() =>
      services.authStore.getState().account!.calendarStore.getState().setEnabled(true),
    );

    const card = await findCard();
    expect(await card.findByText('Site visit')).toBeOnTheScreen();
    expect(card.getByText(/Depot 2/)).toBeOnTheScreen();
  });
});
