import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useConnection, useCurrentUser, type Schemas } from '@/lib/api';
import { useLanguage, useTranslation } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { getUserDirectory } from '@/lib/storage';

type ExportName = 'rounds' | 'shots';

export function useUpdateProfile() {
  const { api, session } = useConnection();
  return useMutation({
    mutationFn: (body: Schemas['ProfileUpdate']) => api.patch('/me', { body }),
    onSuccess: (user) => session.updateUser(user),
  });
}

/** Keeps the account's language, in which staff answer, equal to the app's. */
export function useLocaleSync(): void {
  const locale = useLanguage();
  const isOutdated = useCurrentUser().locale !== locale;
  const { mutate } = useUpdateProfile();
  useEffect(() => {
    if (isOutdated) mutate({ locale });
  }, [isOutdated, locale, mutate]);
}

export function useExportData() {
  const { t } = useTranslation('account');
  const { fileStore, shareSheet } = useServices();
  const { api } = useConnection();
  const user = useCurrentUser();
  return useMutation({
    async mutationFn(name: ExportName) {
      const path = `${getUserDirectory(user.id)}/exports/pinward-${name}.csv`;
      const url = api.resolveUrl(`/me/export/${name}.csv`);
      await fileStore.download(url, path, { headers: api.getAuthHeaders() });
      const uri = await fileStore.getUri(path);
      if (!uri) throw new Error(`The export ${name}.csv is missing after its download`);
      await shareSheet.shareFile({ uri, mimeType: 'text/csv', title: t(`export.${name}.title`) });
    },
  });
}
