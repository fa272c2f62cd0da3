import { ReactNode } from 'react';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { Timestamp } from '../../types/dates';
import { AppText } from './AppText';

export function EditHistory({
  createdAt,
  updatedAt,
}: {
  createdAt: Timestamp;
  updatedAt: Timestamp;
}): ReactNode {
  const { formatTimestamp } = useDateFormatter();
  return (
    <AppText variant="small" color="textTertiary">
      Written {formatTimestamp(createdAt)}
      {updatedAt !== createdAt && `\nLast edited ${formatTimestamp(updatedAt)}`}
    </AppText>
  );
}
