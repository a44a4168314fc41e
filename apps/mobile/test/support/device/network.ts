import type { Network } from '../../../src/device/network';

/** Handles a request in place of the network. sendRequest passes it on to the server. */
type Interceptor = (request: Request, sendRequest: () => Promise<Response>) => Promise<Response>;

export type TestNetwork = Network & {
  /** Each request that left the phone, as "POST /tasks". */
  requestLog: string[];
  setOnline: (isOnline: boolean) => void;
  /** Intercepts the next request whose requestLog entry starts with prefix. */
  interceptOnce: (prefix: string, interceptor: Interceptor) => void;
  /** Lets the server execute the next matching request, and then loses its reply. */
  dropReplyOnce: (prefix: string) => void;
};

export function createTestNetwork(): TestNetwork {
  const events = new EventTarget();
  const requestLog: string[] = [];
  const interceptions: { prefix: string; interceptor: Interceptor }[] = [];
  let isOnline = true;

  function interceptOnce(prefix: string, interceptor: Interceptor): void {
    interceptions.push({ prefix, interceptor });
  }

  return {
    requestLog,
    interceptOnce,
    async fetch(request, init) {
      if (!isOnline || init.signal.aborted) throw new TypeError('Network request failed');
      const entry = `${request.method} ${new URL(request.url).pathname}`;
      requestLog.push(entry);

      const sendRequest = () => fetch(request, init);
      const index = interceptions.findIndex(({ prefix }) => entry.startsWith(prefix));
      const [interception] = index === -1 ? [] : interceptions.splice(index, 1);
      return interception ? interception.interceptor(request, sendRequest) : sendRequest();
    },
    watchConnection: (onChange, signal) => events.addEventListener('change', onChange, { signal }),
    setOnline(value) {
      isOnline = value;
      events.dispatchEvent(new Event('change'));
    },
    dropReplyOnce: (prefix) =>
      interceptOnce(prefix, async (_request, sendRequest) => {
        await sendRequest();
        throw new TypeError('Network request failed');
      }),
  };
}
