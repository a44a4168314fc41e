import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addMinutes } from '../../src/lib/dates';
import { buildCalendarEntry } from '../support/device/calendar';
import { renderSignedInApp, restartApp } from '../support/renderApp';
import { createServerRecord, registerAccount } from '../support/server';
import type { TestDevice } from '../support/testDevice';
import { pressButton, pressControl } from '../support/userActions';

const STARTS_AT = addMinutes(new Date().toISOString(), 180);

async function renderAppWithMeeting() {
  const account = await registerAccount();
  const fields = { title: 'Renewal review', startsAt: STARTS_AT, durationMin: 30 };
  const meeting = await createServerRecord(account, 'meeting', fields);
  return { ...(await renderSignedInApp({ account })), meeting };
}

describe('the widget', () => {
  const waitForEntry = (device: TestDevice, expectedFields: object) =>
    waitFor(() => expect(device.widgets.getTimeline()[0]).toMatchObject(expectedFields));

  it('shows the next meeting with its link', async () => {
    const { device, meeting } = await renderAppWithMeeting();

    await waitForEntry(device, { title: 'Renewal review', url: `minuta://meetings/${meeting.id}` });
  });

  it('counts a task that another device adds', async () => {
    const { account, device } = await renderSignedInApp();
    await waitForEntry(device, { tasksText: 'No tasks due' });

    await createServerRecord(account, 'task', { title: 'Call Rui', dueDate: '2026-01-01' });

    await waitForEntry(device, { tasksText: '1 task due' });
  });

  it('shows an earlier calendar event as the next meeting', async () => {
    const { device, services } = await renderAppWithMeeting();
    const { calendarStore } = services.authStore.getState().account!;
    device.calendar.entries = [buildCalendarEntry({ title: 'Dentist' })];

    await act(() => calendarStore.getState().setEnabled(true));

    await waitForEntry(device, { title: 'Dentist' });
  });

  it("follows the app's language", async () => {
    const { device, services } = await renderSignedInApp();
    await waitForEntry(device, { title: 'No meetings' });

    await act(async () => services.localeStore.getState().setLanguagePreference('es'));

    await waitForEntry(device, { title: 'Sin reuniones' });
  });

  it('has a preview in Settings', async () => {
    await renderAppWithMeeting();

    await pressButton('Settings');

    expect(await screen.findByLabelText(/Widget preview.*Renewal review/)).toBeOnTheScreen();
  });

  it('is cleared at sign-out', async () => {
    const { device, services } = await renderAppWithMeeting();
    await waitForEntry(device, { title: 'Renewal review' });

    await act(async () => services.authStore.getState().signOut());

    await waitFor(() => expect(device.widgets.getTimeline()).toEqual([]));
  });
});

describe('reminders', () => {
  async function switchReminders(isOn: boolean) {
    const control = await screen.findByLabelText('Remind me');
    await act(async () => fireEvent(control, 'valueChange', isOn));
  }

  /** expectedOffsetsMin are relative to STARTS_AT. */
  async function waitForReminders(device: TestDevice, expectedOffsetsMin: number[]) {
    const expectedReminders = expectedOffsetsMin.map((offsetMin) => ({
      deliverAtMs: Date.parse(addMinutes(STARTS_AT, offsetMin)),
    }));
    await waitFor(() =>
      expect(device.notifications.listScheduled()).toMatchObject(expectedReminders),
    );
  }

  async function renderAppWithReminder() {
    const app = await renderAppWithMeeting();
    await pressButton('Settings');
    await switchReminders(true);
    await waitForReminders(app.device, [-10]);
    return app;
  }

  async function renderAppWithDeniedReminders() {
    const app = await renderAppWithMeeting();
    app.device.notifications.permission = 'denied';
    await pressButton('Settings');
    await switchReminders(true);
    return app;
  }

  it('ask for no permission before they are switched on', async () => {
    const { device } = await renderAppWithMeeting();

    await pressButton('Settings');

    expect(device.notifications.permission).toBe('undetermined');
  });

  it('follow a moved meeting', async () => {
    const { device, meeting, session } = await renderAppWithReminder();
    const startsAt = addMinutes(STARTS_AT, 60);

    await act(async () => session.updateRecord('meeting', meeting.id, { startsAt }));

    await waitForReminders(device, [50]);
  });

  it('follow the chosen lead time', async () => {
    const { device } = await renderAppWithReminder();
    await pressButton(/Meeting reminder/);

    await pressControl('radio', '30 min before');

    await waitForReminders(device, [-30]);
  });

  it('stay on after a restart', async () => {
    const { device } = await renderAppWithReminder();
    await device.notifications.cancelAllScheduled();

    await restartApp(device);

    await waitForReminders(device, [-10]);
  });

  it('are cancelled when they are switched off', async () => {
    const { device } = await renderAppWithReminder();

    await switchReminders(false);

    await waitForReminders(device, []);
  });

  it('are cancelled at sign-out', async () => {
    const { device, services } = await renderAppWithReminder();

    await act(async () => services.authStore.getState().signOut());

    await waitForReminders(device, []);
  });

  it("offer the phone's settings when the permission is denied", async () => {
    await renderAppWithDeniedReminders();

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it("are scheduled once the permission is granted in the phone's settings", async () => {
    const { device } = await renderAppWithDeniedReminders();
    device.notifications.permission = 'granted';

    await act(async () => device.system.enterForeground());

    await waitForReminders(device, [-10]);
  });
});
