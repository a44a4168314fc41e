import { createStore, type StoreApi } from 'zustand/vanilla';

import { watchStore } from './watchers';
import { selectAgendaMeetings, type Agenda, type AgendaRecording } from '../../lib/agenda';
import { getNextHalfHour } from '../../lib/dates';
import type { Session } from '../../sync/session';
import type { AppEnvironment } from '../appEnvironment';
import type { CalendarStore } from '../calendarStore';
import type { Recording } from '../recording/recording';

// Long enough for an edit to render first. Short, because Android suspends JavaScript timers as
// soon as the app is in the background.
const REFRESH_DELAY_MS = 200;

export type AgendaSources = {
  session: Session;
  recording: Recording;
  calendarStore: CalendarStore;
};

/** Its state is replaced after each change of a source or of the locale, and every half hour. */
export type AgendaStore = StoreApi<Agenda>;

export function createAgendaStore(
  { session, recording, calendarStore }: AgendaSources,
  { i18n, localeStore }: AppEnvironment,
): AgendaStore {
  const { signal } = session;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  function readRecording(): AgendaRecording | null {
    const { active } = recording.store.getState();
    if (!active) return null;
    const { meetingId, state, elapsedMs, measuredAtMs } = active;
    const meeting = session.store.getState().records.meeting.get(meetingId);
    return {
      title: meeting?.title ?? i18n.t('recorder.title'),
      state,
      elapsedMs,
      timerStartMs: state === 'running' ? measuredAtMs - elapsedMs : null,
    };
  }

  function readAgenda(): Agenda {
    const { records, isCacheComplete } = session.store.getState();
    const { active, uploads } = recording.store.getState();
    const recordedIds = new Set(uploads.map((upload) => upload.meetingId));
    if (active) recordedIds.add(active.meetingId);
    return {
      meetings: selectAgendaMeetings(
        Array.from(records.meeting.values()),
        calendarStore.getState().events,
        recordedIds,
        localeStore.getState().clock.now,
      ),
      openTasks: Array.from(records.task.values()).filter((task) => task.status === 'open'),
      recording: readRecording(),
      isComplete: isCacheComplete,
    };
  }

  function refreshAgenda(): void {
    clearTimeout(refreshTimer);
    refreshTimer = undefined;
    store.setState(readAgenda());
  }

  function scheduleRefresh(): void {
    refreshTimer ??= setTimeout(refreshAgenda, REFRESH_DELAY_MS);
  }

  // The first agenda is computed after the launch has rendered, like each later one.
  const store = createStore<Agenda>(() => ({
    meetings: [],
    openTasks: [],
    recording: null,
    isComplete: false,
  }));
  scheduleRefresh();

  watchStore(
    session.store,
    ({ records, isCacheComplete }) => [records.meeting, records.task, isCacheComplete],
    scheduleRefresh,
    signal,
  );
  watchStore(calendarStore, ({ events }) => [events], scheduleRefresh, signal);
  watchStore(
    localeStore,
    ({ language, region, clock }) => [language, region, clock.timeZone, getNextHalfHour(clock.now)],
    scheduleRefresh,
    signal,
  );
  // A recording can end on a locked phone, where the timer would not fire.
  watchStore(
    recording.store,
    ({ active, uploads }) => [active, uploads.length],
    refreshAgenda,
    signal,
  );
  signal.addEventListener('abort', () => clearTimeout(refreshTimer));
  return store;
}
