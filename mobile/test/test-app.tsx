import { act, render, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { ConnectionProvider, getConnection, type User } from '@/lib/api';
import { ServicesContext } from '@/lib/services';

import { FakeApiServer } from '../../dev/fakes/api-server';
import { addCleanup } from './cleanup';
import { createUser } from './factories/user';
import { createFakeServices } from './fake-services';

export const TEST_TOKEN = 'test-token';

/** Fake services and a fake server for one test, with `user` signed in unless it is null. */
export async function createTestApp({ user = createUser() }: { user?: User | null } = {}) {
  const server = new FakeApiServer();
  const services = createFakeServices(await server.start());
  const connection = getConnection(services);
  if (user) await connection.session.start({ token: TEST_TOKEN, user });
  addCleanup(async () => {
    await connection.session.end();
    connection.queryClient.clear();
    await server.stop();
  });
  // Infinity starts no garbage collection timer, which would keep Jest from exiting.
  connection.queryClient.setMutationDefaults([], { gcTime: Infinity });
  connection.queryClient.setQueryDefaults([], { gcTime: Infinity, retry: false });

  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <ConnectionProvider>{children}</ConnectionProvider>
      </ServicesContext>
    );
  }

  return {
    ...connection,
    server,
    services,
    Providers,
    render: (element: ReactElement) => render(element, { wrapper: Providers }),
    renderHook: <Result,>(useHook: () => Result) => renderHook(useHook, { wrapper: Providers }),
    /** Changes both the reported network state and whether requests reach the server. */
    setOnline(isOnline: boolean) {
      server.isReachable = isOnline;
      if (!isOnline) server.socket.dropConnections();
      act(() => services.networkMonitor.setOnline(isOnline));
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;
