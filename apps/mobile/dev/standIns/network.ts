import type { Network } from '../../src/device/network';

export const browserNetwork: Network = {
  fetch: (request, init) => fetch(request, init),
  watchConnection(onChange, signal) {
    window.addEventListener('online', onChange, { signal });
    window.addEventListener('offline', onChange, { signal });
  },
};
