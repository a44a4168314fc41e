import type { HostedLogin } from '../../../src/device/hostedLogin';

/** The user closes the login page unless a test mocks tokens. */
export function createTestHostedLogin(): jest.Mocked<HostedLogin> {
  return { requestTokens: jest.fn().mockResolvedValue(null) };
}
