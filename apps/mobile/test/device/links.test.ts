import { nativeLinks } from '../../src/device/links';

const mockLaunch: { url: string | null; response: object | null } = { url: null, response: null };

jest.mock('expo-linking', () => ({
  addEventListener: () => ({ remove: jest.fn() }),
  getLinkingURL: () => mockLaunch.url,
  clearInitialURL: () => (mockLaunch.url = null),
}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => mockLaunch.response,
  clearLastNotificationResponse: () => (mockLaunch.response = null),
}));

function readLaunchUrls(): string[] {
  const urls: string[] = [];
  nativeLinks.watchUrls((url) => urls.push(url), new AbortController().signal);
  return urls;
}

const url = 'minuta://recorder';

describe.each([
  ['link', { url }],
  ['notification', { response: { notification: { request: { content: { data: { url } } } } } }],
])('after a launch by a %s', (_name, launch) => {
  beforeEach(() => void Object.assign(mockLaunch, launch));

  it('reports its URL', () => {
    expect(readLaunchUrls()).toEqual([url]);
  });

  it('does not report it to a later watcher', () => {
    readLaunchUrls();

    expect(readLaunchUrls()).toEqual([]);
  });
});
