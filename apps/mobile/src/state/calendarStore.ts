import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppEnvironment } from './appEnvironment';
import { buildCalendarEvents } from '../lib/calendarEntries';
import {
  CALENDAR_FUTURE_DAY_COUNT,
  CALENDAR_PAST_DAY_COUNT,
  selectRescheduledEvents,
  type CalendarEvent,
} from '../lib/calendarEvents';
import { MS_PER_DAY } from '../lib/dates';
import { createRetryingRunner } from '../lib/retry';
import { createStoredValue } from '../lib/storedValues';
import type { Session } from '../sync/session';

type CalendarContent = {
  /** "denied" and "failed" are switched on, but without permission or with a read error. */
  status: 'off' | 'on' | 'denied' | 'failed';
  /** Earliest first, including the past days and the events that are meetings already. */
  events: readonly CalendarEvent[];
};

export type CalendarState = CalendarContent & {
  /** Switching on is the only call that asks for the permission. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
  /** Resolves to whether it succeeded, and retries with backoff when it did not. */
  refreshEvents: () => Promise<boolean>;
};

export type CalendarStore = StoreApi<CalendarState>;

/** Follows the phone's calendars. Their events are neither stored nor sent to the server. */
export function createCalendarStore(session: Session, environment: AppEnvironment): CalendarStore {
  const { device, i18n, localeStore } = environment;
  const storedIsEnabled = createStoredValue<boolean>(session.storage, 'isCalendarEnabled');

  async function readContent(): Promise<CalendarContent> {
    if (!storedIsEnabled.read()) return { status: 'off', events: [] };
    if (!(await device.calendar.hasPermission())) return { status: 'denied', events: [] };
    const nowMs = device.system.getTimeMs();
    const entries = await device.calendar.listEntries(
      new Date(nowMs - CALENDAR_PAST_DAY_COUNT * MS_PER_DAY).toISOString(),
      new Date(nowMs + CALENDAR_FUTURE_DAY_COUNT * MS_PER_DAY).toISOString(),
    );
    return { status: 'on', events: buildCalendarEvents(entries, i18n.t('calendar.untitled')) };
  }

  /** A meeting hides its event, so the user would miss it if it stayed at the former time. */
  function rescheduleMeetings(): void {
    const rescheduledEvents = selectRescheduledEvents(
      store.getState().events,
      session.store.getState().records.meeting.values(),
      new Date(device.system.getTimeMs()).toISOString(),
    );
    for (const { meeting, event } of rescheduledEvents) {
      const { id: calendarEventKey, startsAt, durationMin } = event;
      session.updateRecord('meeting', meeting.id, { calendarEventKey, startsAt, durationMin });
    }
  }

  const refreshEvents = createRetryingRunner(async () => {
    try {
      store.setState(await readContent());
    } catch (error) {
      store.setState({ status: 'failed' });
      throw error;
    }
    if (!session.signal.aborted) rescheduleMeetings();
  }, session.signal);

  const store: CalendarStore = createStore<CalendarState>((set) => ({
    status: storedIsEnabled.read() ? 'on' : 'off',
    events: [],
    refreshEvents,
    async setEnabled(isEnabled) {
      if (isEnabled) await device.calendar.requestPermission();
      storedIsEnabled.write(isEnabled);
      set({ status: isEnabled ? 'on' : 'off' });
      await refreshEvents();
    },
  }));

  const unsubscribe = localeStore.subscribe((state, previousState) => {
    const isNewDay = state.clock.today !== previousState.clock.today;
    if (isNewDay || state.language !== previousState.language) void refreshEvents();
  });
  session.signal.addEventListener('abort', unsubscribe);
  device.system.watchForeground(refreshEvents, session.signal);
  void refreshEvents();
  return store;
}
