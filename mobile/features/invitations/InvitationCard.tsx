import { StyleSheet } from 'react-native';

import { Badge, Card, Column, CoverImage, Row, Text } from '@/components/ui';
import { MAX_PLAYERS, useRoundDetails } from '@/features/rounds';
import { useTranslation } from '@/lib/i18n';
import { spacing } from '@/lib/theme';

import type { Invitation } from './queries';

const COVER_ASPECT_RATIO = 2;

export function InvitationCard({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation('invitations');
  const getDetails = useRoundDetails();
  const { ownerName, playerCount } = invitation;
  return (
    <Card style={styles.card}>
      <CoverImage url={invitation.coverUrl} seed={invitation.courseName} style={styles.cover} />
      <Column gap="xs" style={styles.content}>
        <Text variant="captionStrong" color="accent">
          {ownerName ? t('invitedBy', { name: ownerName }) : t('invited')}
        </Text>
        <Text role="heading" variant="title">
          {invitation.courseName}
        </Text>
        <Text color="textSecondary">{getDetails(invitation, 'date')}</Text>
        <Row wrap gap="sm" style={styles.badges}>
          <Badge
            tone="neutral"
            icon="people"
            label={t('playerCount', { playerCount, maxCount: MAX_PLAYERS })}
          />
          {invitation.isCompetition && <Badge icon="trophy-outline" label={t('competition')} />}
        </Row>
        {invitation.attribution ? (
          <Text variant="small" color="textTertiary">
            {invitation.attribution}
          </Text>
        ) : null}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  cover: { width: '100%', aspectRatio: COVER_ASPECT_RATIO },
  content: { padding: spacing.lg },
  badges: { marginTop: spacing.sm },
});
