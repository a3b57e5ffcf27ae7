import { router } from 'expo-router';

import { ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useWatchStatus } from '@/lib/use-watch-status';

export function WatchRow() {
  const { t } = useTranslation('watch');
  const status = useWatchStatus().data;
  return (
    <ListRow
      icon="watch-outline"
      title={t('title')}
      subtitle={status && t(`statuses.${status}.title`)}
      onPress={() => router.navigate('/watch')}
    />
  );
}
