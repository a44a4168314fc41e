import { expect, test } from '@playwright/test';

import { getButton, openTab, pressButton, signUp } from './support/app';

const PROCESSING_TIMEOUT_MS = 180_000;

test('a spoken commitment becomes a task due that Friday', async ({ page }) => {
  // A Monday. The server resolves "Friday" against the phone's time of recording.
  await page.clock.setSystemTime('2026-03-02T10:00:00Z');
  await signUp(page);

  await openTab(page, 'Meetings');
  await pressButton(page, 'Record now');
  await expect(page.getByRole('timer')).toHaveText(/00:(0[4-9]|[1-5]\d)/);
  await pressButton(page, 'Stop');

  await page.getByRole('tab', { name: 'Next steps' }).click({ timeout: PROCESSING_TIMEOUT_MS });
  await page.getByRole('checkbox', { name: 'Send the revised proposal' }).check();
  await pressButton(page, 'Create tasks (1)');

  await pressButton(page, 'Back');
  await openTab(page, 'Work');
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await expect(getButton(page, /^Send the revised proposal/)).toContainText('Fri, Mar 6');
});
