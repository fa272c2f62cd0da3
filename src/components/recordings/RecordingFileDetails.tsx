import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { spacing } from '../../theme/metrics';
import { Recording } from '../../types/recording';
import { formatBytes } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

export function RecordingFileDetails({ recording }: { recording: Recording }): ReactNode {
  const { formatTimestamp } = useDateFormatter();
  return (
    <RowGroup>
      <ListRow title="Recorded" value={formatTimestamp(recording.recordedAt)} />
      <ListRow title="Size" value={formatBytes(recording.sizeBytes)} />
      <View style={styles.hash}>
        <AppText variant="bodyMedium">SHA-256</AppText>
        <AppText selectable variant="hash" color="textSecondary">
          {recording.sha256}
        </AppText>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  hash: { gap: spacing.xs, paddingVertical: spacing.md },
});
