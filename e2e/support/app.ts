import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

export type Login = { email: string; password: string };

/** Creates an empty account through the sign-up form, and ends on Today. */
export async function signUp(page: Page): Promise<Login> {
  const login = { email: `${randomUUID()}@minuta.example`, password: 'correct horse battery' };
  await page.goto('/');
  await pressButton(page, 'New here? Create an account');
  await enterText(page, 'Your name', 'Marta Silva');
  await enterText(page, 'E-mail', login.email);
  await enterText(page, 'Password', login.password);
  await pressButton(page, 'Create account');
  await expect(page.getByTestId('tab-bar')).toBeVisible();
  return login;
}

export async function signIn(page: Page, { email, password }: Login): Promise<void> {
  await page.goto('/');
  await enterText(page, 'E-mail', email);
  await enterText(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click();
}

export async function enterText(page: Page, label: string, text: string): Promise<void> {
  // The screens under the current one stay in the document.
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByTestId('tab-bar').getByRole('tab', { name }).click();
}
