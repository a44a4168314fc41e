import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL, SMTP_PORT } from './support/addresses';
import { CHROMIUM_FLAGS, findChromium } from './support/chromium';

const STARTUP_TIMEOUT_MS = 120_000;

// By default Playwright kills a server, which would leave the sandbox's database behind.
const gracefulShutdown = { signal: 'SIGTERM', timeout: 60_000 } as const;

export default defineConfig({
  outputDir: 'output',
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  // The first page load waits for Metro to build the bundle.
  timeout: 600_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 60_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    trace: 'retain-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_FLAGS },
  },
  webServer: [
    {
      name: 'API',
      command: `poetry run python -m dev.sandbox_server --port ${API_PORT}`,
      cwd: '../apps/api',
      env: {
        // Any value but "fixed" runs a real recognizer: PocketSphinx, unless Whisper is downloaded.
        DEV_SPEECH: 'models',
        ALLOWED_ORIGINS: PREVIEW_URL,
        OAUTH_REDIRECT_URIS: `${PREVIEW_URL}/oauth`,
        PUBLIC_URL: API_URL,
        SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
      },
      url: `${API_URL}/health`,
      timeout: STARTUP_TIMEOUT_MS,
      gracefulShutdown,
    },
    {
      name: 'Preview',
      command: `npm start -- --port ${PREVIEW_PORT}`,
      cwd: '../apps/mobile/dev',
      // CI turns off the file watcher, so that an edit does not reload a running test.
      env: { CI: '1', EXPO_PUBLIC_API_URL: API_URL },
      url: `${PREVIEW_URL}/status`,
      timeout: STARTUP_TIMEOUT_MS,
      gracefulShutdown,
    },
  ],
});
