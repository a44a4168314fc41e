import { shallow } from 'zustand/shallow';
import type { StoreApi } from 'zustand/vanilla';

import type { Session } from '../../sync/session';
import type { AppEnvironment } from '../appEnvironment';

/** Calls onChange whenever one of the values that selectValues returns changes, until signal aborts. */
export function watchStore<State>(
  store: StoreApi<State>,
  selectValues: (state: State) => unknown[],
  onChange: () => void,
  signal: AbortSignal,
): void {
  const unsubscribe = store.subscribe((state, previousState) => {
    // An earlier abort listener can change the store before unsubscribe runs.
    if (!signal.aborted && !shallow(selectValues(state), selectValues(previousState))) onChange();
  });
  signal.addEventListener('abort', unsubscribe);
}

/** Calls onSignOut when the login ends, and not when the session closes because the app stops. */
export function watchSignOut(
  session: Session,
  environment: AppEnvironment,
  onSignOut: () => void,
): void {
  session.signal.addEventListener('abort', () => {
    if (!environment.signal.aborted) onSignOut();
  });
}
