import { expect, test, type Page } from '@playwright/test';

import { enterText, pressButton, signIn, signUp, type Login } from './support/app';
import { receiveMailedLink } from './support/mail';

async function createSignedOutAccount(page: Page): Promise<Login> {
  const login = await signUp(page);
  await pressButton(page, 'Settings');
  page.once('dialog', (dialog) => dialog.accept());
  await pressButton(page, 'Sign out');
  return login;
}

test('the hosted login signs the app in', async ({ page }) => {
  const { email, password } = await createSignedOutAccount(page);
  const popup = page.waitForEvent('popup');
  await pressButton(page, 'Sign in with your browser');
  const loginPage = await popup;
  await enterText(loginPage, 'E-mail', email);
  await enterText(loginPage, 'Password', password);

  await pressButton(loginPage, 'Sign in');

  await expect(page.getByTestId('tab-bar')).toBeVisible();
});

test('the password from a reset link signs the app in', async ({ page }) => {
  const { email } = await createSignedOutAccount(page);
  const password = 'another long password';
  await enterText(page, 'E-mail', email);
  await pressButton(page, 'Forgot password?');
  await page.goto(await receiveMailedLink(() => pressButton(page, 'Send link')));
  await enterText(page, 'New password', password);
  await enterText(page, 'Repeat the new password', password);
  await pressButton(page, 'Save password');
  await expect(page.getByRole('heading', { name: 'Password changed' })).toBeVisible();

  await signIn(page, { email, password });

  await expect(page.getByTestId('tab-bar')).toBeVisible();
});
