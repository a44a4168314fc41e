import { randomUUID } from 'node:crypto';

import type { RegionalSettings, System } from '../../../src/device/system';

export type TestSystem = System & {
  openedUrls: string[];
  /** Sets the phone's clock, which keeps running from there. */
  setTime: (time: string | number) => void;
  setRegionalSettings: (settings: Partial<RegionalSettings>) => void;
  /** Returns to the foreground, where a running app notices a changed time or setting. */
  enterForeground: () => void;
};

export function createTestSystem(): TestSystem {
  const events = new EventTarget();
  const openedUrls: string[] = [];
  const settings: RegionalSettings = { languageCodes: ['en'], region: 'US', timeZone: 'UTC' };
  let clockOffsetMs = 0;

  return {
    openedUrls,
    getTimeMs: () => Date.now() + clockOffsetMs,
    generateId: () => randomUUID(),
    getRegionalSettings: () => settings,
    watchForeground: (onForeground, signal) =>
      events.addEventListener('foreground', () => onForeground(), { signal }),
    openUrl: async (url) => void openedUrls.push(url),
    openSettings: jest.fn(),
    setTime(time) {
      clockOffsetMs = new Date(time).getTime() - Date.now();
    },
    setRegionalSettings: (changes) => void Object.assign(settings, changes),
    enterForeground: () => void events.dispatchEvent(new Event('foreground')),
  };
}
