import { useMemo } from 'react';

import {
  CachedNotice,
  EmptyState,
  Header,
  IconButton,
  openExternalUrl,
  QueryView,
  Row,
  Screen,
  ScreenScroll,
  SkeletonList,
} from '@/components/ui';
import { listPageItems } from '@/lib/api/pagination';
import { useTranslation } from '@/lib/i18n';
import { createPhoneUrl } from '@/lib/links';
import { sizes } from '@/lib/theme';

import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useReadReceipt, useSupportMessages, useSupportOverview } from './queries';
import { useOutbox } from './use-outbox';

const SKELETON_COUNT = 3;

function ContactButtons() {
  const { t } = useTranslation('support');
  const { email, phone } = useSupportOverview().data ?? {};
  return (
    <Row gap="sm">
      {email ? (
        <IconButton
          icon="mail-outline"
          label={t('email', { email })}
          onPress={() => openExternalUrl(`mailto:${email}`)}
        />
      ) : null}
      {phone ? (
        <IconButton
          icon="call-outline"
          label={t('call', { phone })}
          onPress={() => openExternalUrl(createPhoneUrl(phone))}
        />
      ) : null}
    </Row>
  );
}

export function SupportScreen() {
  const { t } = useTranslation('support');
  const query = useSupportMessages();
  const deliveredMessages = useMemo(() => listPageItems(query.data), [query.data]);
  const { unsentMessages, send, retry, discard } = useOutbox(deliveredMessages);
  const messages = [...unsentMessages, ...deliveredMessages];
  useReadReceipt(deliveredMessages);

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <Screen
      header={<Header title={t('title')} actions={<ContactButtons />} />}
      footer={<Composer onSend={send} />}
    >
      {messages.length > 0 ? (
        <MessageList
          messages={messages}
          notice={query.isRefetchError ? <CachedNotice updatedAt={query.dataUpdatedAt} /> : null}
          onRetry={retry}
          onDiscard={discard}
          onEndReached={loadOlderMessages}
        />
      ) : (
        <ScreenScroll>
          <QueryView
            query={query}
            skeleton={<SkeletonList count={SKELETON_COUNT} height={sizes.row} />}
          >
            {() => (
              <EmptyState
                icon="chatbubbles-outline"
                title={t('empty.title')}
                message={t('empty.message')}
              />
            )}
          </QueryView>
        </ScreenScroll>
      )}
    </Screen>
  );
}
