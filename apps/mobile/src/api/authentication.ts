import { buildBearerHeader, createApiClient, readResponse, type Fetch } from './client';
import { ApiError } from './errors';
import type { Tokens } from './types';

type Options = {
  apiUrl: string;
  fetch: Fetch;
  tokens: Tokens;
  onRefresh: (tokens: Tokens) => void;
  /** Called when the server refuses the refresh token, and never for a network error. */
  onExpiry: () => void;
};

export type Authentication = {
  /** Adds the access token, and repeats the request once with a new token after a 401. */
  fetch: Fetch;
  getTokens: () => Tokens;
  /** Concurrent calls share one request. */
  refreshTokens: () => Promise<void>;
};

export function createAuthentication(options: Options): Authentication {
  const publicApi = createApiClient(options.apiUrl, options.fetch);
  let { tokens } = options;
  let pendingRefresh: Promise<void> | undefined;

  async function requestTokens(): Promise<void> {
    try {
      const { accessToken, refreshToken } = await readResponse(
        publicApi.POST('/auth/refresh', { headers: buildBearerHeader(tokens.refreshToken) }),
      );
      tokens = { accessToken, refreshToken };
      options.onRefresh(tokens);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) options.onExpiry();
      throw error;
    }
  }

  function refreshTokens(): Promise<void> {
    pendingRefresh ??= requestTokens().finally(() => {
      pendingRefresh = undefined;
    });
    return pendingRefresh;
  }

  const sendWithToken: Fetch = (request, init) => {
    const copy = request.clone();
    copy.headers.set('Authorization', `Bearer ${tokens.accessToken}`);
    return options.fetch(copy, init);
  };

  const fetch: Fetch = async (request, init) => {
    const sentTokens = tokens;
    const response = await sendWithToken(request, init);
    if (response.status !== 401) return response;
    if (tokens === sentTokens) await refreshTokens();
    return sendWithToken(request, init);
  };

  return { fetch, getTokens: () => tokens, refreshTokens };
}
