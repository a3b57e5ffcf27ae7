import { Banner, Button, EmptyState, Header, Screen, ScreenList } from '@/components/ui';
import { useIsOnline } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import { useRoundsState } from './hooks';
import { getRoundClient } from './store/round-store';
import { UnsentChangeRow } from './UnsentChangeRow';
import { useRoundAction } from './use-round-action';

export function UnsentChangesScreen() {
  const { t } = useTranslation('rounds');
  const entries = useRoundsState((state) => state.entries);
  const isOnline = useIsOnline();
  const send = useRoundAction();
  const refused = entries.filter((entry) => entry.refusalCode);
  const waiting = entries.filter((entry) => !entry.refusalCode);

  const sendButton = (
    <Button
      label={t('unsent.send')}
      disabled={!isOnline}
      loading={send.isPending}
      onPress={() => send.run(() => getRoundClient().queue.retryRefused())}
    />
  );
  const banner =
    refused.length > 0 ? (
      <Banner tone="danger" message={t('unsent.refusedMessage')} />
    ) : (
      <Banner icon="cloud-upload-outline" message={t('unsent.waitingMessage')} />
    );
  return (
    <Screen header={<Header title={t('unsent.title')} />} footer={entries.length > 0 && sendButton}>
      <ScreenList
        data={[...refused, ...waiting]}
        keyExtractor={(entry) => String(entry.sequence)}
        renderItem={({ item }) => <UnsentChangeRow entry={item} />}
        ListHeaderComponent={entries.length > 0 ? banner : null}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            title={t('unsent.emptyTitle')}
            message={t('unsent.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
