import { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function NoMatchesState({ onClearFilters }: { onClearFilters(): void }): ReactNode {
  return (
    <EmptyState
      illustration="search"
      title="No matches"
      message="Nothing here fits the filters you chose."
    >
      <Button label="Clear filters" variant="secondary" onPress={onClearFilters} />
    </EmptyState>
  );
}
