import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isNotFound, ScreenError, SectionError } from './QueryError';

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
  const data = query.data === undefined ? props.fallbackData : query.data;
  const isGone = !compact && isNotFound(query.error);
  if (data !== undefined && !isGone) return children(data);
  if (!query.isError) return renderFrame(skeleton);
  const QueryError = compact ? SectionError : ScreenError;
  return renderFrame(<QueryError error={query.error} onRetry={() => void query.refetch()} />);
}
