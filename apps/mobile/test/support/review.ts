import { createReadyMeeting } from './meetings';
import { renderSignedInApp } from './renderApp';
import { registerAccount, type TestAccount } from './server';
import { openTab, pressButton } from './userActions';
import type { CreateFieldsByType } from '../../src/api/types';

export async function navigateToReview(): Promise<void> {
  await openTab('Meetings');
  await pressButton(/Pricing call/);
}

/** Launches the app and opens the meeting that createReadyMeeting made for account. */
export async function openReview(account: TestAccount) {
  const app = await renderSignedInApp({ account });
  await navigateToReview();
  return app;
}

export async function openNewReview(fields?: Partial<CreateFieldsByType['meeting']>) {
  const account = await registerAccount();
  const meeting = await createReadyMeeting(account, fields);
  return { ...(await openReview(account)), meeting };
}
