import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showToast } from '@/components/ui';
import { ApiError, getConnection, useApi, useCurrentUser } from '@/lib/api';
import { i18n } from '@/lib/i18n';
import { useServices, type Services } from '@/lib/services';
import { clearUserData } from '@/lib/storage';

async function eraseAccount(services: Services, userId: string): Promise<void> {
  const { session } = getConnection(services);
  // Ending the session first stops the features that write this user's data.
  if (session.getState().user?.id === userId) await session.end();
  await clearUserData(userId, services.fileStore);
  showToast({ message: i18n.t('account:deletion.done') });
}

async function eraseIfDeleted(services: Services, userId: string, token: string): Promise<void> {
  const { api } = getConnection(services);
  try {
    const { isDeleted } = await api.post('/auth/account-status', { body: { token } });
    if (isDeleted) await eraseAccount(services, userId);
  } catch (error) {
    // Without an answer the data stays, because it can hold unsent scores.
    if (!(error instanceof ApiError)) throw error;
  }
}

export function useDeleteAccount() {
  const services = useServices();
  const api = useApi();
  const user = useCurrentUser();
  return useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess: () => eraseAccount(services, user.id),
  });
}

/** Erases an account that was deleted on another phone, or whose deletion response was lost. */
export function useDeletedAccountCleanup(): void {
  const services = useServices();
  useEffect(
    () =>
      getConnection(services).session.subscribe(({ status }, { user, token }) => {
        if (status !== 'expired' || !user || !token) return;
        eraseIfDeleted(services, user.id, token).catch(services.crashReporter.recordError);
      }),
    [services],
  );
}
