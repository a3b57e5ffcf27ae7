import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '@/lib/services';

import { createApiClient, type ApiClient } from './client';
import { createQueryClient } from './query-client';
import { createSession, type Session } from './session';
import { SocketClient } from './socket';

export interface Connection {
  api: ApiClient;
  queryClient: QueryClient;
  session: Session;
  socket: SocketClient;
}

const connections = new WeakMap<Services, Connection>();

function createConnection({ apiUrl, tokenStore }: Services): Connection {
  const session = createSession(tokenStore);
  return {
    api: createApiClient(apiUrl, session),
    queryClient: createQueryClient(),
    session,
    socket: new SocketClient(`${apiUrl.replace(/^http/, 'ws')}/socket`, session),
  };
}

/**
 * The one connection of `services`, shared by the screens and by code outside React. A background
 * task must await `session.restore()` before its first request.
 */
export function getConnection(services: Services): Connection {
  const connection = connections.get(services) ?? createConnection(services);
  connections.set(services, connection);
  return connection;
}
