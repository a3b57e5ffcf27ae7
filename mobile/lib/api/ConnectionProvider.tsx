import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { useServices } from '@/lib/services';

import { getConnection } from './connection';
import { startConnection } from './lifecycle';

export function ConnectionProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  useEffect(() => startConnection(services), [services]);
  return (
    <QueryClientProvider client={getConnection(services).queryClient}>
      {children}
    </QueryClientProvider>
  );
}
