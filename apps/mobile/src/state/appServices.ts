import { createAppEnvironment, type AppEnvironment } from './appEnvironment';
import { createAuthStore, type AuthStore } from './authStore';
import type { Device } from '../device/Device';

export type AppServices = AppEnvironment & { authStore: AuthStore; stop: () => void };

/**
 * Starts everything that runs outside React. Android can unmount the whole component tree while
 * a recording continues, so an entry point calls this once per process.
 */
export function startAppServices(apiUrl: string, device: Device): AppServices {
  const abortController = new AbortController();
  const environment = createAppEnvironment(apiUrl, device, abortController.signal);
  return {
    ...environment,
    authStore: createAuthStore(environment),
    stop: () => abortController.abort(),
  };
}
