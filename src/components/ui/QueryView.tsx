import { ReactNode } from 'react';
import { QueryResult } from '../../store/api';
import { getErrorCode, getUserMessage } from '../../utils/errors';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { SkeletonList } from './Skeleton';

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows a query's loading and error states, and `children` once it has data. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.error === undefined) {
    return query.data === undefined ? skeleton : children(query.data);
  }
  return getErrorCode(query.error) === 'notFound' ? (
    <EmptyState
      illustration="search"
      title="No longer here"
      message={getUserMessage(query.error)}
    />
  ) : (
    <ErrorState onRetry={query.refetch} />
  );
}

/** A QueryView for `children` that render a whole screen. Its other states keep a way back. */
export function QueryScreen<Data>(props: QueryViewProps<Data>): ReactNode {
  const { data, error } = props.query;
  if (data !== undefined && error === undefined) {
    return props.children(data);
  }
  return (
    <Screen>
      <ScreenHeader />
      <QueryView {...props} />
    </Screen>
  );
}
