import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

/** The fake microphone says "I will send the revised proposal on Friday" once. */
const SPEECH_FILE = join(__dirname, '../../apps/api/tests/fixtures/proposal.wav');

export const CHROMIUM_FLAGS = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  `--use-file-for-fake-audio-capture=${SPEECH_FILE}%noloop`,
  // The remaining flags keep Chromium from contacting its vendor's servers.
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-domain-reliability',
  '--disable-sync',
  '--no-pings',
  '--component-updater=url-source=about:blank',
  '--gaia-config-contents={"urls":{"list_accounts_url":{"url":"about:blank"}}}',
];

export function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = directories.flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}
