import type { Transport } from '@/services/types';

import { getRetryDelayMs } from './backoff';

const CLOSE_CODE_UNAUTHORIZED = 4401;

interface PullEventListeners {
  /** `cursor` is the server's newest position. */
  onPull: (cursor: number) => void;
  onUnauthorized: () => void;
}

/** Keeps a WebSocket open, reconnecting with backoff. Returns the function that closes it. */
export function listenForPullEvents(
  transport: Transport,
  token: string,
  listeners: PullEventListeners,
): () => void {
  let socket: WebSocket;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function connectSocket(): void {
    socket = transport.openSocket(`${transport.baseUrl.replace(/^http/, 'ws')}/sync/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      listeners.onPull(JSON.parse(data).cursor);
    };
    socket.onclose = ({ code }) => {
      if (code === CLOSE_CODE_UNAUTHORIZED) listeners.onUnauthorized();
      else reconnectTimer = setTimeout(connectSocket, getRetryDelayMs(++failureCount));
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  };
}
