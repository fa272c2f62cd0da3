import { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { spacing } from '../../theme/metrics';
import { CaseItem } from '../../types/caseItem';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Row';
import { getCaseItemDisplay } from './caseItemDisplay';
import { CaseItemTile } from './CaseItemTile';

const MAX_PREVIEW_COUNT = 4;

/** Thumbnails and badges for the linked items on an event card. */
export function LinkPreviews({ items }: { items: CaseItem[] }): ReactNode {
  const dateFormatter = useDateFormatter();
  return (
    <Row canWrap style={styles.previews}>
      {items.slice(0, MAX_PREVIEW_COUNT).map(item => {
        if (item.type === 'evidence' && item.thumbnailUri !== null) {
          return <CaseItemTile key={item.id} item={item} />;
        }
        const { icon, reference } = getCaseItemDisplay(item, dateFormatter);
        return <Badge key={item.id} icon={icon} label={reference} />;
      })}
      {items.length > MAX_PREVIEW_COUNT && <Badge label={`+${items.length - MAX_PREVIEW_COUNT}`} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  previews: { marginTop: spacing.xs },
});
