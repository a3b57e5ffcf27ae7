import { useQuery } from '@tanstack/react-query';

import { ListRow, Text } from '@/components/ui';
import { useServices } from '@/lib/services';

const POLL_INTERVAL_MS = 2000;

async function fetchLatestMessage(apiUrl: string): Promise<{ email: string; code: string } | null> {
  const response = await fetch(`${apiUrl}/dev/inbox/latest`);
  return response.ok ? response.json() : null;
}

export function SignInPanel() {
  const { apiUrl } = useServices();
  const { data: message } = useQuery({
    queryKey: ['inbox'],
    queryFn: () => fetchLatestMessage(apiUrl),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <ListRow
      icon="mail-outline"
      title="Latest sign-in code"
      subtitle={message?.email ?? 'Request one for regular@example.com or any other address.'}
      trailing={
        <Text selectable variant="numeral" color="accent">
          {message?.code}
        </Text>
      }
    />
  );
}
