import { shallow } from 'zustand/shallow';

import type { AgendaStore } from './agendaStore';
import { watchSignOut } from './watchers';
import type { LiveActivityContent } from '../../device/liveActivity';
import type { AgendaRecording } from '../../lib/agenda';
import { RECORDER_URL } from '../../lib/deepLinks';
import { createStoredValue } from '../../lib/storedValues';
import type { Session } from '../../sync/session';
import type { AppEnvironment } from '../appEnvironment';

/** Shows a live activity for as long as a recording is active. */
export function startLiveActivitySync(
  session: Session,
  agendaStore: AgendaStore,
  environment: AppEnvironment,
): void {
  const { device, i18n, storage } = environment;
  // An activity outlives a killed app, which needs its id to end it at the next launch.
  const storedId = createStoredValue<string>(storage, 'liveActivityId');
  let shownContent: LiveActivityContent | undefined;

  function showRecording({ state, ...fields }: AgendaRecording): void {
    const content = { ...fields, status: i18n.t(`recorder.state.${state}`) };
    const id = storedId.read();
    if (!id) {
      const newId = device.liveActivity.startActivity(content, RECORDER_URL);
      if (newId) storedId.write(newId);
    } else if (!shallow(content, shownContent)) {
      device.liveActivity.updateActivity(id, content);
    }
    shownContent = content;
  }

  function endActivity(): void {
    const id = storedId.read();
    if (!id) return;
    device.liveActivity.endActivity(id);
    storedId.remove();
  }

  endActivity();
  agendaStore.subscribe(({ recording }) => (recording ? showRecording(recording) : endActivity()));
  watchSignOut(session, environment, endActivity);
}
