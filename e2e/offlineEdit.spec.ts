import { expect, test } from '@playwright/test';

import { enterText, pressButton, signIn, signUp } from './support/app';

test('an offline edit shows in a second client (acceptance check 9)', async ({
  page,
  context,
  browser,
}) => {
  const login = await signUp(page);
  await pressButton(page, 'Add task: Priorities');
  await enterText(page, 'Title', 'Review the contract');
  await pressButton(page, 'Save');

  // This page has its own context, and so its own storage and connection.
  const secondPage = await browser.newPage();
  await signIn(secondPage, login);
  const secondPriorities = secondPage.getByTestId('priorities');
  await expect(secondPriorities).toContainText('Review the contract');

  await context.setOffline(true);
  await page.getByTestId('priorities').getByText('Review the contract').click();
  await pressButton(page, 'Edit');
  await enterText(page, 'Title', 'Sign the contract');
  await pressButton(page, 'Save');
  await expect(page.getByRole('status')).toContainText('Offline · 1 change will sync later');
  await context.setOffline(false);

  await expect(secondPriorities).toContainText('Sign the contract');
  await secondPage.close();
});
