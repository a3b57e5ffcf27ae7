import { router } from 'expo-router';

import { Badge, ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { useUnreadReplyCount } from './queries';

export function SupportRow() {
  const { t } = useTranslation('support');
  const count = useUnreadReplyCount();
  return (
    <ListRow
      icon="chatbubbles-outline"
      title={t('title')}
      subtitle={count > 0 ? t('unreadReplies', { count }) : t('subtitle')}
      trailing={count > 0 ? <Badge label={String(count)} /> : undefined}
      onPress={() => router.push('/support')}
    />
  );
}
