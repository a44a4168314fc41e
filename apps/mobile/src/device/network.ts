import NetInfo from '@react-native-community/netinfo';

import type { Fetch } from '../api/client';

export type Network = {
  fetch: Fetch;
  /** Calls onChange when the phone gains or loses a connection, until signal aborts. */
  watchConnection: (onChange: () => void, signal: AbortSignal) => void;
};

// By default NetInfo probes a third party's server. Whether the API answers is what matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeNetwork: Network = {
  fetch: (request, init) => fetch(request, init),
  watchConnection(onChange, signal) {
    const unsubscribe = NetInfo.addEventListener(onChange);
    signal.addEventListener('abort', unsubscribe);
  },
};
