import { router } from 'expo-router';

import { ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

export function JoinRoundRow() {
  const { t } = useTranslation('invitations');
  return (
    <ListRow
      icon="people-outline"
      title={t('enterCode.title')}
      subtitle={t('enterCode.subtitle')}
      onPress={() => router.push('/invite')}
    />
  );
}
