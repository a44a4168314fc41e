import type { AppEnvironment } from './appEnvironment';
import { createAssistant, type Assistant } from './assistant/assistant';
import { createCalendarStore, type CalendarStore } from './calendarStore';
import { createMailboxStore, type MailboxStore } from './mailboxStore';
import { startProfileSync } from './profileSync';
import { createRecording, type Recording } from './recording/recording';
import { startSystemSurfaces, type SystemSurfaces } from './system/systemSurfaces';
import { startAutoSync } from '../sync/autoSync';
import type { Session } from '../sync/session';
import { startTranscriptCleanup } from '../sync/transcriptCache';

/** The state of the signed-in account. All of it stops when session.signal aborts. */
export type Account = SystemSurfaces & {
  session: Session;
  recording: Recording;
  calendarStore: CalendarStore;
  mailboxStore: MailboxStore;
  assistant: Assistant;
};

export function startAccount(session: Session, environment: AppEnvironment): Account {
  const { device, localeStore } = environment;
  startAutoSync(session, device);
  startTranscriptCleanup(session);
  startProfileSync(session, localeStore, device.system);
  const recording = createRecording(session, environment);
  const account = {
    session,
    recording,
    calendarStore: createCalendarStore(session, environment),
    mailboxStore: createMailboxStore(session),
    assistant: createAssistant(session, device, recording.store),
  };
  return { ...account, ...startSystemSurfaces(account, environment) };
}
