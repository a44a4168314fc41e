import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(__dirname, '../..');
export const MODULES_DIRECTORY = path.resolve(APP_DIRECTORY, '../../node_modules');

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

/** Creates a directory that is deleted after the tests of the calling file. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'minuta-native-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

export function runExpo(projectDirectory: string, commandArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://api.minuta.example',
      NODE_ENV: 'production',
    },
  });
}
