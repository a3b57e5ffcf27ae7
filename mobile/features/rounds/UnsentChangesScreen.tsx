import { useState } from 'react';

import { Banner, Button, Dialog, EmptyState, Header, Screen, ScreenList } from '@/components/ui';
import { useIsOnline } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { QueueEntry } from '@/lib/sync';

import { useRoundsState } from './hooks';
import { getRoundClient } from './store/round-store';
import type { RoundWrite } from './store/writes';
import { UnsentChangeRow } from './UnsentChangeRow';
import { useRoundAction } from './use-round-action';

type Entries = QueueEntry<RoundWrite>[];

function DiscardDialog({ entries, onClose }: { entries: Entries; onClose: () => void }) {
  const { t } = useTranslation('rounds');
  const discard = useRoundAction(onClose);
  const kinds = entries.map(({ write }) => write.kind);
  return (
    <Dialog
      visible
      destructive
      title={t('unsent.discardTitle', { count: entries.length })}
      message={t('unsent.discardMessage')}
      confirmLabel={t('unsent.discard')}
      error={discard.errorMessage}
      onConfirm={() => discard.run(() => getRoundClient().queue.discardRefused(entries))}
      onCancel={onClose}
    >
      {kinds.includes('start') && <Banner tone="warning" message={t('unsent.startWarning')} />}
      {kinds.includes('guest') && <Banner tone="warning" message={t('unsent.guestWarning')} />}
    </Dialog>
  );
}

export function UnsentChangesScreen() {
  const { t } = useTranslation('rounds');
  const entries = useRoundsState((state) => state.entries);
  const isOnline = useIsOnline();
  const send = useRoundAction();
  const [entriesToDiscard, setEntriesToDiscard] = useState<Entries | null>(null);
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
      <Banner
        tone="danger"
        message={t('unsent.refusedMessage')}
        action={{ label: t('unsent.discardAll'), onPress: () => setEntriesToDiscard(refused) }}
      />
    ) : (
      <Banner icon="cloud-upload-outline" message={t('unsent.waitingMessage')} />
    );
  return (
    <Screen header={<Header title={t('unsent.title')} />} footer={entries.length > 0 && sendButton}>
      <ScreenList
        data={[...refused, ...waiting]}
        keyExtractor={(entry) => String(entry.sequence)}
        renderItem={({ item }) => (
          <UnsentChangeRow entry={item} onDiscard={() => setEntriesToDiscard([item])} />
        )}
        ListHeaderComponent={entries.length > 0 ? banner : null}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            title={t('unsent.emptyTitle')}
            message={t('unsent.emptyMessage')}
          />
        }
      />
      {entriesToDiscard && (
        <DiscardDialog entries={entriesToDiscard} onClose={() => setEntriesToDiscard(null)} />
      )}
    </Screen>
  );
}
