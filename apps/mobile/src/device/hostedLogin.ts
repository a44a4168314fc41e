import {
  AuthRequest,
  exchangeCodeAsync,
  TokenError,
  type AccessTokenRequestConfig,
  type TokenResponse,
} from 'expo-auth-session';

import { REQUEST_TIMEOUT_MS } from '../api/client';
import { NetworkError } from '../api/errors';
import type { Language, Tokens } from '../api/types';
import { URL_PREFIX } from '../lib/deepLinks';

const CLIENT_ID = 'minuta-app';

export type HostedLogin = {
  /** Opens the server's login page. Resolves to null when the user closes it. */
  requestTokens: (apiUrl: string, language: Language) => Promise<Tokens | null>;
};

/** Adds the timeout that exchangeCodeAsync lacks. */
function exchangeCode(apiUrl: string, config: AccessTokenRequestConfig): Promise<TokenResponse> {
  return new Promise((resolve, reject) => {
    const rejectAsOffline = (cause?: unknown) =>
      reject(new NetworkError('The token request got no response', { cause }));
    const timer = setTimeout(rejectAsOffline, REQUEST_TIMEOUT_MS);
    exchangeCodeAsync(config, { tokenEndpoint: `${apiUrl}/oauth/token` })
      .finally(() => clearTimeout(timer))
      .then(resolve)
      .catch((error) => (error instanceof TokenError ? reject(error) : rejectAsOffline(error)));
  });
}

/** redirectUri must be one of the server's OAUTH_REDIRECT_URIS. */
export function createHostedLogin(redirectUri: string): HostedLogin {
  const client = { clientId: CLIENT_ID, redirectUri };

  return {
    async requestTokens(apiUrl, language) {
      // AuthRequest generates the PKCE verifier and the state, and checks the returned state.
      const request = new AuthRequest({ ...client, extraParams: { ui_locales: language } });
      const result = await request.promptAsync(
        { authorizationEndpoint: `${apiUrl}/oauth/authorize` },
        // The page keeps no login cookie, so iOS need not ask to share Safari's.
        { preferEphemeralSession: true },
      );
      if (result.type === 'error') {
        throw new Error(`The authorization failed with code=${result.error?.code}`);
      }
      if (result.type !== 'success') return null;

      const { accessToken, refreshToken } = await exchangeCode(apiUrl, {
        ...client,
        code: result.params.code ?? '',
        extraParams: { code_verifier: request.codeVerifier ?? '' },
      });
      if (!refreshToken) throw new Error('The token response has no refresh_token');
      return { accessToken, refreshToken };
    },
  };
}

export const nativeHostedLogin = createHostedLogin(`${URL_PREFIX}oauth`);
