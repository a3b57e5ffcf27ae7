import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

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
function isNotFound(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    !error.isRetryable &&
    NOT_FOUND_STATUSES.includes(error.status ?? 0)
  );
}

/** A failure that affects one section of a screen. */
export function InlineError({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <Column fill>
          <Text variant="caption" color="textSecondary">
            {getErrorMessage(error)}
          </Text>
        </Column>
        <Button compact variant="neutral" label={t('retry')} onPress={onRetry} />
      </Row>
    </Card>
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  /** Shown while `query` has no data, unless the resource is gone. */
  fallbackData?: Data;
  skeleton: ReactNode;
  /** For one section of a screen: shows a failure as a small card. */
  compact?: boolean;
  /** Wraps the loading and failure states, when `children` renders a whole screen. */
  renderFrame?: (state: ReactNode) => ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, cached data included, or else its loading or failure state. */
export function QueryView<Data>(props: QueryViewProps<Data>) {
  const { query, skeleton, compact, renderFrame = (state) => state, children } = props;
  const { t } = useTranslation();
  const retry = () => void query.refetch();

  if (!compact && isNotFound(query.error)) {
    return renderFrame(
      <EmptyState
        icon="compass-outline"
        title={t('removed.title')}
        message={t('removed.message')}
        action={{ label: t('removed.action'), onPress: goBack }}
      />,
    );
  }
  const data = query.data === undefined ? props.fallbackData : query.data;
  if (data !== undefined) return children(data);
  if (!query.isError) return renderFrame(skeleton);
  if (compact) return renderFrame(<InlineError error={query.error} onRetry={retry} />);
  return renderFrame(<ErrorState message={getErrorMessage(query.error)} onRetry={retry} />);
}
