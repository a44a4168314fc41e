import { spawn } from 'node:child_process';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { API_URL, SMTP_PORT } from './addresses';

const SERVER_COMMAND = `python -u -m aiosmtpd --nosetuid --debug --listen 127.0.0.1:${SMTP_PORT}`;

/** Serves the API's SMTP_URL, calls requestMail, and returns the link in the mail that arrives. */
export async function receiveMailedLink(requestMail: () => Promise<void>): Promise<string> {
  const server = spawn('poetry', ['run', ...SERVER_COMMAND.split(' ')], {
    cwd: join(__dirname, '../../apps/api'),
  });
  let message = '';
  let log = '';
  server.stdout.on('data', (text) => (message += text));
  server.stderr.on('data', (text) => (log += text));
  try {
    await expect.poll(() => log).toContain('Server is listening');
    await requestMail();
    await expect.poll(() => message).toContain('END MESSAGE');
  } finally {
    server.kill();
  }
  // Quoted-printable encoding breaks a long line with "=", and writes "=" itself as "=3D".
  const text = message.replace(/=\r?\n/g, '').replaceAll('=3D', '=');
  const link = text.split(/\s/).find((word) => word.startsWith(API_URL));
  if (!link) throw new Error(`The mail has no link under API_URL=${API_URL}`);
  return link;
}
