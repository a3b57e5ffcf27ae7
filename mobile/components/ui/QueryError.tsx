import { ApiError, getErrorMessage } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import { Button } from './Button';
import { Card } from './Card';
import { goBack } from './Header';
import { Column, Row } from './Stack';
import { EmptyState, ErrorState } from './States';
import { Text } from './Text';

const NOT_FOUND_STATUSES = [404, 422];

/** True if the API says that the resource is gone, or that its id from a link is malformed. */
export function isNotFound(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    !error.isRetryable &&
    NOT_FOUND_STATUSES.includes(error.status ?? 0)
  );
}

interface QueryErrorProps {
  error: unknown;
  onRetry: () => void;
}

/** A failure that affects a whole screen. A resource that is gone has no retry. */
export function ScreenError({ error, onRetry }: QueryErrorProps) {
  const { t } = useTranslation();
  if (!isNotFound(error)) return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="compass-outline"
      title={t('removed.title')}
      message={t('removed.message')}
      action={{ label: t('removed.action'), onPress: goBack }}
    />
  );
}

/** A failure that affects one section of a screen. */
export function SectionError({ error, onRetry }: QueryErrorProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <Column fill>
          <Text variant="caption" color="textSecondary">
            {getErrorMessage(error)}
          </Text>
        </Column>
        <Button compact limitsFontScale variant="neutral" label={t('retry')} onPress={onRetry} />
      </Row>
    </Card>
  );
}
