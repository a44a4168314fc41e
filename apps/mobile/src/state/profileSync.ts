import { shallow } from 'zustand/shallow';

import type { LocaleState, LocaleStore } from './localeStore';
import { readResponse } from '../api/client';
import { isPermanentError } from '../api/errors';
import type { Schemas } from '../api/types';
import type { System } from '../device/system';
import { createRetryingRunner } from '../lib/retry';
import type { Session } from '../sync/session';

export async function updateProfile(
  session: Session,
  body: Schemas['ProfileUpdate'],
): Promise<void> {
  const user = await readResponse(session.api.PATCH('/account', { body }));
  session.store.setState({ user });
}

/** Keeps the account's language, time zone and region equal to those of the phone in use. */
export function startProfileSync(session: Session, localeStore: LocaleStore, system: System): void {
  const sendProfile = createRetryingRunner(async () => {
    try {
      await updateProfile(session, getProfileFields(localeStore.getState()));
    } catch (error) {
      if (!isPermanentError(error)) throw error;
    }
  }, session.signal);

  const unsubscribe = localeStore.subscribe((state, previousState) => {
    if (!shallow(getProfileFields(state), getProfileFields(previousState))) void sendProfile();
  });
  session.signal.addEventListener('abort', unsubscribe);
  system.watchForeground(sendProfile, session.signal);
  void sendProfile();
}

export function getProfileFields({
  language,
  clock,
  region,
}: LocaleState): Pick<Schemas['Registration'], 'locale' | 'timeZone' | 'region'> {
  return { locale: language, timeZone: clock.timeZone, region: region ?? undefined };
}
