import type { AppEnvironment } from './appEnvironment';
import { buildBearerHeader, createApiClient, readResponse } from '../api/client';
import { ApiError, NetworkError } from '../api/errors';
import type { Session } from '../sync/session';

const DELETION_TIMEOUT_MS = 60_000;

/**
 * Resolves once the server has deleted the account. The deletion closes the socket, which can end
 * the session and abort its requests before the reply arrives, so session.api is not used.
 */
export async function requestAccountDeletion(
  { authentication }: Session,
  { apiUrl, device, publicApi }: AppEnvironment,
  password: string,
): Promise<void> {
  await authentication.refreshTokens();
  const headers = buildBearerHeader(authentication.getTokens().accessToken);
  const api = createApiClient(apiUrl, device.network.fetch, DELETION_TIMEOUT_MS);

  const isTokenRefused = () =>
    readResponse(publicApi.GET('/account', { headers })).then(
      () => false,
      (error) => error instanceof ApiError && error.status === 401,
    );

  try {
    await readResponse(api.DELETE('/account', { headers, body: { password } }));
  } catch (error) {
    const isOnlyReplyLost = error instanceof NetworkError && (await isTokenRefused());
    if (!isOnlyReplyLost) throw error;
  }
}
