import { router } from 'expo-router';

import { ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { useBag } from './queries';

export function ClubsRow() {
  const { t } = useTranslation('clubs');
  const count = useBag().data?.clubs.length;
  return (
    <ListRow
      icon="golf-outline"
      title={t('title')}
      value={count ? t('count', { count }) : undefined}
      onPress={() => router.push('/clubs')}
    />
  );
}
