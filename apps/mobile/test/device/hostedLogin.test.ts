import { createHash } from 'node:crypto';

import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { NetworkError } from '../../src/api/errors';
import { nativeHostedLogin } from '../../src/device/hostedLogin';

const API_URL = 'https://api.minuta.example';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const openLoginPage = jest.mocked(openAuthSessionAsync);
const fetchMock = jest.spyOn(globalThis, 'fetch');

beforeEach(() => {
  openLoginPage.mockReset().mockImplementation(async (url) => ({
    type: 'success',
    url: `minuta://oauth?code=abc&state=${new URL(url).searchParams.get('state')}`,
  }));
  fetchMock
    .mockReset()
    .mockResolvedValue(Response.json({ access_token: 'access', refresh_token: 'refresh' }));
});

function getAuthorizationParams(): Record<string, string> {
  return Object.fromEntries(new URL(openLoginPage.mock.calls[0]![0]).searchParams);
}

it("opens the login page in the app's language", async () => {
  await nativeHostedLogin.requestTokens(API_URL, 'pt');

  expect(getAuthorizationParams()).toMatchObject({
    client_id: 'minuta-app',
    redirect_uri: 'minuta://oauth',
    ui_locales: 'pt',
  });
});

it('sends the verifier of its PKCE challenge', async () => {
  await nativeHostedLogin.requestTokens(API_URL, 'en');

  const body = new URLSearchParams(fetchMock.mock.calls[0]![1]!.body as string);
  const challenge = createHash('sha256').update(body.get('code_verifier')!).digest('base64url');
  expect(getAuthorizationParams().code_challenge).toBe(challenge);
});

it('returns the tokens of the exchange', async () => {
  expect(await nativeHostedLogin.requestTokens(API_URL, 'en')).toEqual({
    accessToken: 'access',
    refreshToken: 'refresh',
  });
});

it('refuses a redirect with another state', async () => {
  openLoginPage.mockResolvedValue({ type: 'success', url: 'minuta://oauth?code=abc&state=other' });

  await expect(nativeHostedLogin.requestTokens(API_URL, 'en')).rejects.toThrow('state_mismatch');
});

it('returns null when the user closes the page', async () => {
  openLoginPage.mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  expect(await nativeHostedLogin.requestTokens(API_URL, 'en')).toBeNull();
});

it('throws NetworkError when the exchange gets no response', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  await expect(nativeHostedLogin.requestTokens(API_URL, 'en')).rejects.toThrow(NetworkError);
});
