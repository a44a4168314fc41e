import type { AppEnvironment } from './appEnvironment';
import { startProfileSync } from './profileSync';
import { startAutoSync } from '../sync/autoSync';
import type { Session } from '../sync/session';

/** The state of the signed-in account. All of it stops when session.signal aborts. */
export type Account = {
  session: Session;
};

export function startAccount(session: Session, environment: AppEnvironment): Account {
  const { device, localeStore } = environment;
  startAutoSync(session, device);
  startProfileSync(session, localeStore, device.system);
  return { session };
}
