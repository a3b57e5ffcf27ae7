import { router } from 'expo-router';

import { ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { usePasses } from './hooks';
import { usePassSummary } from './use-pass-summary';

export function PassesRow() {
  const { t } = useTranslation('passes');
  const summary = usePassSummary(usePasses().status);
  return (
    <ListRow
      icon="ticket-outline"
      title={t('title')}
      subtitle={summary}
      onPress={() => router.navigate('/passes')}
    />
  );
}
