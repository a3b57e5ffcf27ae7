import { View } from 'react-native';

import { useFormat, useTranslation, type Instant } from '@/lib/i18n';
import { createStyles, radii, sizes, spacing } from '@/lib/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Column gap="sm" align="center" justify="center" style={styles.state}>
      <View style={styles.emblem}>
        <View style={styles.diamond} />
        <Icon name={icon} size="iconLarge" color="accent" />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </Column>
  );
}

/** The empty state of one section of a screen. */
export function Note({ message }: { message: string }) {
  return (
    <Card>
      <Text variant="caption" color="textSecondary">
        {message}
      </Text>
    </Card>
  );
}

interface ErrorStateProps {
  /** The cause, in the user's words. */
  message: string;
  title?: string;
  onRetry: () => void;
}

export function ErrorState({ message, title, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={title ?? t('errorTitle')}
      message={message}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

/** Says that the content beside it could not be refreshed, and how old it is. */
export function CachedNotice({ updatedAt }: { updatedAt: Instant }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  return (
    <Row role="status" gap="sm" style={styles.notice}>
      <Icon name="cloud-offline-outline" size="iconSmall" color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.noticeText}>
        {t('cachedNotice', { age: formatAge(updatedAt) })}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  state: { flexGrow: 1, padding: spacing.xl },
  emblem: {
    width: sizes.emblem,
    height: sizes.emblem,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
  },
  diamond: {
    position: 'absolute',
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    backgroundColor: colors.accentFill,
    borderColor: colors.accentBorder,
    borderWidth: sizes.border,
    borderRadius: radii.md,
    transform: [{ rotate: '45deg' }],
  },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.raised,
    borderRadius: radii.sm,
  },
  noticeText: { flex: 1 },
}));
