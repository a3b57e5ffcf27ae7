import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { PERSISTED_QUERY, useApi, useCurrentUser, useTopic, type Schemas } from '@/lib/api';
import { PAGED_QUERY } from '@/lib/api/pagination';

export type SupportMessage = Schemas['SupportMessageDetail'];

const SUPPORT_KEY = ['support'];
export const MESSAGES_KEY = [...SUPPORT_KEY, 'messages'];

/** Keeps the chat and its unread count current while the user is signed in. */
export function SupportSync(): null {
  const queryClient = useQueryClient();
  const refetch = () => void queryClient.invalidateQueries({ queryKey: SUPPORT_KEY });
  useTopic(`user:${useCurrentUser().id}`, {
    onSubscribed: refetch,
    onEvent: (event) => event.type === 'support.updated' && refetch(),
  });
  return null;
}

export function useSupportOverview() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: [...SUPPORT_KEY, 'overview'],
    queryFn: ({ signal }) => api.get('/support', { signal }),
  });
}

export function useUnreadReplyCount(): number {
  return useSupportOverview().data?.unreadCount ?? 0;
}

/** Newest first. */
export function useSupportMessages() {
  const api = useApi();
  return useInfiniteQuery({
    ...PERSISTED_QUERY,
    ...PAGED_QUERY,
    queryKey: MESSAGES_KEY,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/support/messages', { query: { cursor }, signal }),
  });
}

/** Tells the server which replies in `messages` the user has now seen. */
export function useReadReceipt(messages: SupportMessage[]): void {
  const api = useApi();
  const isFocused = useIsFocused();
  const { mutate } = useMutation({
    mutationFn: (readUntil: string) => api.post('/support/read', { body: { readUntil } }),
  });
  const readUntil = messages.find(({ sender, readAt }) => sender === 'staff' && !readAt)?.createdAt;
  useEffect(() => {
    if (readUntil && isFocused) mutate(readUntil);
  }, [isFocused, mutate, readUntil]);
}
