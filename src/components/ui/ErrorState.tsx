import { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry(): void;
  /** Further buttons. */
  children?: ReactNode;
}

export function ErrorState({
  title = 'This could not be shown',
  message = 'Something went wrong while loading it. Everything you saved is safe.',
  onRetry,
  children,
}: ErrorStateProps): ReactNode {
  useAnnouncement(title);
  return (
    <EmptyState illustration="error" title={title} message={message}>
      <Button label="Try again" icon="refresh" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
