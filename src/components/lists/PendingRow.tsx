import { ReactNode } from 'react';
import { Banner } from '../ui/Banner';
import { SkeletonCard } from '../ui/Skeleton';

/** Takes the position of a row whose page is loading or has failed to load. */
export function PendingRow({
  query,
}: {
  query: { isError: boolean; refetch(): unknown };
}): ReactNode {
  return query.isError ? (
    <Banner
      tone="warning"
      message="This could not be loaded."
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  ) : (
    <SkeletonCard />
  );
}
