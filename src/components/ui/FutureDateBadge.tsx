import { ReactNode } from 'react';
import { useToday } from '../../hooks/useToday';
import { LocalDate } from '../../types/dates';
import { Badge } from './Badge';
import { Row } from './Row';

/** Renders nothing unless `date` is after today. */
export function FutureDateBadge({ date }: { date: LocalDate | null }): ReactNode {
  const today = useToday();
  if (date === null || date <= today) {
    return null;
  }
  return (
    <Row>
      <Badge tone="warning" icon="calendar-clock-outline" label="Future date" />
    </Row>
  );
}
