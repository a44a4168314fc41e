import type { AgendaStore } from './agendaStore';
import { watchSignOut } from './watchers';
import { createRetryingRunner } from '../../lib/retry';
import { buildWidgetTimeline } from '../../lib/widgetTimeline';
import type { Session } from '../../sync/session';
import type { AppEnvironment } from '../appEnvironment';

/** Writes the widgets' timeline for each new agenda, and an empty one at sign-out. */
export function startWidgetSync(
  session: Session,
  agendaStore: AgendaStore,
  environment: AppEnvironment,
): void {
  const { device, i18n, localeStore } = environment;
  const writeTimeline = createRetryingRunner(async () => {
    const timeline = session.signal.aborted
      ? []
      : buildWidgetTimeline(agendaStore.getState(), i18n.t, localeStore.getState());
    await device.widgets.setTimeline(timeline);
  }, environment.signal);

  agendaStore.subscribe(writeTimeline);
  watchSignOut(session, environment, writeTimeline);
}
