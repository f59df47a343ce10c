import { FakeLog } from './FakeLog';
import { FakeApiError, type FakeContext, type FakeRoutes } from './types';

const JPEG_LIMIT_BYTES = 2 * 1024 * 1024;

interface FakeSocket {
  onopen?: () => void;
  onmessage?: ((event: { data: string }) => void) | null;
  send(message: string): void;
  close(): void;
}

function getPhotoKey(url: URL): string {
  return url.pathname.replace('/media/', '');
}

export function createFakeLogbook({ accounts, clock }: FakeContext) {
  const logsByUserId = new Map<string, FakeLog>();
  const logsBySocket = new Map<FakeSocket, FakeLog>();
  let pageSize = 1000;

  function getLog(userId: string): FakeLog {
    const log = logsByUserId.get(userId) ?? new FakeLog();
    logsByUserId.set(userId, log);
    return log;
  }

  function notifySockets(log: FakeLog): void {
    const data = JSON.stringify({ type: 'pull', cursor: log.revision });
    for (const [socket, socketLog] of logsBySocket)
      if (socketLog === log) socket.onmessage?.({ data });
  }

  function openSocket(): WebSocket {
    const socket: FakeSocket = {
      send(message) {
        const log = getLog(accounts.getAccount(JSON.parse(message).token).userId);
        logsBySocket.set(socket, log);
        notifySockets(log);
      },
      close: () => void logsBySocket.delete(socket),
    };
    // A refused token leaves the socket silent; the next request reports the 401.
    Promise.resolve()
      .then(() => socket.onopen?.())
      .catch(() => undefined);
    return socket as unknown as WebSocket;
  }

  const routes: FakeRoutes = {
    '/sync': {
      post({ request, body }) {
        const log = getLog(accounts.authenticate(request).userId);
        const previousRevision = log.revision;
        const response = log.sync(body, clock.now(), pageSize);
        if (log.revision !== previousRevision) notifySockets(log);
        return response;
      },
    },
    '/media/{key}': {
      async put({ request, url }) {
        const log = getLog(accounts.authenticate(request).userId);
        const bytes = await request.arrayBuffer();
        if (bytes.byteLength > JPEG_LIMIT_BYTES) throw new FakeApiError(413, 'body_too_large');
        log.photos.set(getPhotoKey(url), bytes);
      },
      get({ request, url }) {
        const bytes = getLog(accounts.authenticate(request).userId).photos.get(getPhotoKey(url));
        if (!bytes) throw new FakeApiError(404, 'not_found');
        return new Response(bytes);
      },
    },
  };

  return {
    routes,
    openSocket,
    getLog,
    setPageSize: (size: number): void => void (pageSize = size),
  };
}
