import { ReactNode } from 'react';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Row';

export function InterruptedBadge(): ReactNode {
  return (
    <Row>
      <Badge tone="warning" icon="alert-circle-outline" label="Interrupted" />
    </Row>
  );
}
