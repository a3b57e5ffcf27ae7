import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import {
  EmptyState,
  Header,
  QueryView,
  Screen,
  ScreenScroll,
  SkeletonList,
  Text,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { sizes } from '@/lib/theme';

import { InvitationActions } from './InvitationActions';
import { InvitationCard } from './InvitationCard';
import { InvitationNotice } from './InvitationNotice';
import { formatInviteCode, parseInviteCode } from './invite-code';
import { useInvitation } from './queries';

interface FrameProps {
  children: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

function Frame({ children, footer, onRefresh }: FrameProps) {
  const { t } = useTranslation('invitations');
  return (
    <Screen header={<Header title={t('title')} />} footer={footer}>
      <ScreenScroll onRefresh={onRefresh}>{children}</ScreenScroll>
    </Screen>
  );
}

/** `code` is null when the link holds none. */
function UnknownCode({ code }: { code: string | null }) {
  const { t } = useTranslation('invitations');
  return (
    <EmptyState
      icon="mail-open-outline"
      title={t(code ? 'unknown.title' : 'invalid.title')}
      message={code ? t('unknown.message', { code: formatInviteCode(code) }) : t('invalid.message')}
      action={{ label: t('unknown.action'), onPress: () => router.replace('/invite') }}
    />
  );
}

function InvitationLookup({ code }: { code: string }) {
  const { t } = useTranslation('invitations');
  const query = useInvitation(code);
  const refresh = () => void query.refetch();
  return (
    <QueryView
      query={query}
      skeleton={<SkeletonList count={1} height={2 * sizes.textArea} />}
      renderFrame={(state) => <Frame>{state}</Frame>}
    >
      {(invitation) =>
        invitation ? (
          <Frame
            onRefresh={query.refetch}
            footer={<InvitationActions code={code} invitation={invitation} onRefresh={refresh} />}
          >
            <InvitationNotice status={invitation.status} />
            <InvitationCard invitation={invitation} />
            {invitation.status === 'open' && (
              <Text variant="caption" color="textSecondary">
                {t('privacy')}
              </Text>
            )}
          </Frame>
        ) : (
          <Frame onRefresh={query.refetch}>
            <UnknownCode code={code} />
          </Frame>
        )
      }
    </QueryView>
  );
}

export function InvitationScreen() {
  const code = parseInviteCode(useLocalSearchParams<{ code: string }>().code);
  if (code) return <InvitationLookup code={code} />;
  return (
    <Frame>
      <UnknownCode code={null} />
    </Frame>
  );
}
