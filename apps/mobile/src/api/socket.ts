import { io } from 'socket.io-client';

import { REQUEST_TIMEOUT_MS } from './client';
import { getBackoffDelayMs } from '../lib/retry';

type Options = {
  apiUrl: string;
  getAccessToken: () => string;
  /** Called whenever the cache may be stale: on an event, a connect or a disconnect. */
  onChange: () => void;
  signal: AbortSignal;
};

/** Keeps a socket connected until signal aborts. */
export function connectSocket({ apiUrl, getAccessToken, onChange, signal }: Options): void {
  const socket = io(apiUrl, {
    // Long polling would need sticky sessions in front of several API processes.
    transports: ['websocket'],
    auth: (sendAuth) => sendAuth({ token: getAccessToken() }),
    timeout: REQUEST_TIMEOUT_MS,
    forceNew: true,
  });
  let refusalCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO reconnects by itself unless the server refused or closed the socket. The request
  // that onChange makes then refreshes the access token, or ends the login.
  function handleRefusal(): void {
    onChange();
    refusalCount += 1;
    reconnectTimer = setTimeout(() => socket.connect(), getBackoffDelayMs(refusalCount));
  }

  socket.on('connect', () => {
    refusalCount = 0;
    onChange();
  });
  socket.on('connect_error', () => {
    if (!socket.active) handleRefusal();
  });
  socket.on('disconnect', () => (socket.active ? onChange() : handleRefusal()));
  socket.on('record.changed', onChange);
  socket.on('meeting.status', onChange);
  socket.on('events.resumed', onChange);

  signal.addEventListener('abort', () => {
    clearTimeout(reconnectTimer);
    socket.off().disconnect();
  });
}
