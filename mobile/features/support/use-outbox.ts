import {
  useMutation,
  useMutationState,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import { showToast } from '@/components/ui';
import { getErrorMessage, useApi, useCurrentUser } from '@/lib/api';
import type { Page } from '@/lib/api/pagination';
import { useStoredValue } from '@/lib/storage';

import { MESSAGES_KEY, type SupportMessage } from './queries';

const SEND_KEY = ['support-send'];

interface StoredMessage {
  id: string;
  text: string;
  createdAt: string;
}

export interface UnsentMessage extends StoredMessage {
  status: 'sending' | 'failed';
}

type MessagePages = InfiniteData<Page<SupportMessage>>;

function prependMessage(data: MessagePages | undefined, message: SupportMessage): MessagePages {
  const [firstPage = { items: [], nextCursor: null }, ...otherPages] = data?.pages ?? [];
  return {
    pageParams: data?.pageParams ?? [undefined],
    pages: [{ ...firstPage, items: [message, ...firstPage.items] }, ...otherPages],
  };
}

function useSendMessage() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: SEND_KEY,
    // One scope sends the messages in the order in which they were written.
    scope: { id: 'support' },
    mutationFn: ({ id, text }: StoredMessage) =>
      api.put('/support/messages/{message_id}', { path: { message_id: id }, body: { text } }),
    onSuccess: (message) =>
      queryClient.setQueryData<MessagePages>(MESSAGES_KEY, (data) => prependMessage(data, message)),
    onError: (error) => showToast({ message: getErrorMessage(error), tone: 'danger' }),
  }).mutate;
}

/** Messages that the server does not have yet, newest first. They survive a restart. */
export function useOutbox(deliveredMessages: SupportMessage[]) {
  const sendMessage = useSendMessage();
  const [storedMessages, setStoredMessages] = useStoredValue<StoredMessage[]>({
    name: 'support-outbox',
    version: 1,
    userId: useCurrentUser().id,
    isValid: Array.isArray,
  });
  const sendingIds = useMutationState({
    filters: { mutationKey: SEND_KEY, status: 'pending' },
    select: (mutation) => (mutation.state.variables as StoredMessage).id,
  });
  const deliveredIds = new Set(deliveredMessages.map(({ id }) => id));
  const messages = (storedMessages ?? []).filter(({ id }) => !deliveredIds.has(id));

  useEffect(() => {
    if (storedMessages && messages.length < storedMessages.length) setStoredMessages(messages);
  }, [messages, setStoredMessages, storedMessages]);

  return {
    unsentMessages: messages.map((message): UnsentMessage => ({
      ...message,
      status: sendingIds.includes(message.id) ? 'sending' : 'failed',
    })),
    send(text: string) {
      const message = { id: randomUUID(), text, createdAt: new Date().toISOString() };
      sendMessage(message);
      setStoredMessages([message, ...messages]);
    },
    retry: (message: UnsentMessage) => sendMessage(message),
    discard: ({ id }: UnsentMessage) =>
      setStoredMessages(messages.filter((message) => message.id !== id)),
  };
}
