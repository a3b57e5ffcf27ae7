import { router } from 'expo-router';

import { ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

/** Without the server, the courses on the phone are the ones that can still be played. */
export function DownloadsRow() {
  const { t } = useTranslation('downloads');
  return (
    <ListRow
      icon="cloud-download-outline"
      title={t('title')}
      onPress={() => router.push('/downloads')}
    />
  );
}
