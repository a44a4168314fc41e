// Captures the demo account's screens in each language, theme and size, while `npm run dev` runs.
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Browser, type Page } from '@playwright/test';

import { CHROMIUM_FLAGS, findChromium } from './support/chromium';

const DEV_PREVIEW_URL = 'http://localhost:8082';
const DEMO_LOGIN = { email: 'demo@minuta.example', password: 'minuta-demo' };
const OUTPUT_DIRECTORY = join(__dirname, 'screenshots');
const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
// Lists measure their rows over several frames, and nothing signals the end of that.
const LAYOUT_DELAY_MS = 400;

type Change = { type: string; id: string; record: Record<string, unknown> | null };

function buildScreenPaths(changes: Change[]): Record<string, string> {
  function findId(type: string, fields: Record<string, unknown> = {}): string {
    const entries = Object.entries(fields);
    const match = changes.find(
      ({ type: changeType, record }) =>
        changeType === type && record && entries.every(([name, value]) => record[name] === value),
    );
    if (!match) throw new Error(`The demo account has no ${type} with ${JSON.stringify(fields)}`);
    return match.id;
  }

  return {
    today: '/today',
    meetings: '/meetings',
    'meeting-upcoming': `/meetings/${findId('meeting', { status: 'scheduled' })}`,
    'meeting-review': `/meetings/${findId('meeting', { title: 'Pricing call' })}`,
    recorder: '/recorder',
    assistant: '/assistant',
    tasks: '/work',
    deals: '/work?type=deal',
    contacts: '/work?type=contact',
    hub: `/hub/company/${findId('company', { name: 'Alder Foods' })}`,
    deal: `/records/deal/${findId('deal')}`,
    inbox: '/inbox',
    'inbox-item': `/inbox/${findId('inbox_item', { kind: 'email' })}`,
    search: '/search',
    settings: '/settings',
    mailbox: '/settings/mailbox',
    'contact-import': '/import-contacts',
    'meeting-form': '/forms/meeting',
  };
}

async function captureScreen(page: Page, path: string, name: string): Promise<void> {
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, fileName) });
    }
  }
}

/** Signs in on the open sign-in screen, and returns the first page of the change feed. */
async function signIn(page: Page): Promise<Change[]> {
  await page.locator('[autocomplete=username]').fill(DEMO_LOGIN.email);
  await page.locator('[autocomplete=current-password]').fill(DEMO_LOGIN.password);
  const feedResponse = page.waitForResponse(/\/sync\?cursor=0$/);
  await page.keyboard.press('Enter');
  const feedPage = await (await feedResponse).json();
  return feedPage.changes;
}

async function captureLocale(browser: Browser, locale: string): Promise<void> {
  const page = await browser.newPage({ baseURL: DEV_PREVIEW_URL, locale });
  page.setDefaultTimeout(180_000);
  await captureScreen(page, '/sign-in', `${locale}/sign-in`);
  for (const [name, path] of Object.entries(buildScreenPaths(await signIn(page)))) {
    await captureScreen(page, path, `${locale}/${name}`);
  }
  await page.close();
}

async function captureLocales(locales: string[]): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_FLAGS });
  try {
    for (const locale of locales) await captureLocale(browser, locale);
  } finally {
    await browser.close();
  }
}

const { values } = parseArgs({
  options: { locale: { type: 'string', multiple: true, default: ['en-GB', 'pt-BR', 'es-ES'] } },
});
void captureLocales(values.locale);
