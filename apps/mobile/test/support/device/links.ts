import type { Links } from '../../../src/device/links';

export type TestLinks = Links & {
  /** Opens url in the running app, or in the next one that is launched. */
  openUrl: (url: string) => void;
};

export function createTestLinks(): TestLinks {
  const launchUrls: string[] = [];
  let listener: ((url: string) => void) | undefined;

  return {
    watchUrls(onUrl, signal) {
      listener = onUrl;
      signal.addEventListener('abort', () => (listener = undefined));
      launchUrls.splice(0).forEach((url) => onUrl(url));
    },
    openUrl(url) {
      if (listener) listener(url);
      else launchUrls.push(url);
    },
  };
}
