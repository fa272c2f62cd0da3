import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { spacing } from '../../../theme/metrics';
import { EvidenceItem } from '../../../types/evidence';
import { formatBytes, joinDetails } from '../../../utils/format';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { FutureDateBadge } from '../../ui/FutureDateBadge';
import { Row } from '../../ui/Row';
import { formatOriginalDate, getKindDisplay } from '../evidenceDisplay';

export function EvidenceSummary({ item }: { item: EvidenceItem }): ReactNode {
  const dateText = formatOriginalDate(item, useDateFormatter());
  return (
    <View style={styles.summary}>
      <View>
        <AppText role="heading" variant="title" selectable>
          {item.title}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {joinDetails(getKindDisplay(item).label, formatBytes(item.sizeBytes), dateText)}
        </AppText>
      </View>
      <FutureDateBadge date={item.originalDate} />
      {item.tags.length > 0 && (
        <Row canWrap>
          {item.tags.map(tag => (
            <Badge key={tag} label={tag} />
          ))}
        </Row>
      )}
      {item.sourceNote !== null && (
        <AppText
          variant="small"
          color="textSecondary"
          selectable
        >{`Source: ${item.sourceNote}`}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingTop: spacing.xs },
});
