import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Recording } from '../../types/recording';
import { formatRecordingNumber, joinDetails } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { ScreenFooter } from '../ui/ScreenFooter';
import { RecordingPlayer } from './RecordingPlayer';

interface PlayerBarProps {
  recording: Recording;
  onClose(): void;
}

/** The list's player. It is outside the rows, so it stays in reach when its row scrolls away. */
export function PlayerBar({ recording, onClose }: PlayerBarProps): ReactNode {
  return (
    <ScreenFooter>
      <View style={styles.header}>
        <AppText variant="smallStrong" numberOfLines={1} style={styles.title}>
          {joinDetails(formatRecordingNumber(recording.number), recording.title)}
        </AppText>
        <IconButton
          icon="close"
          iconSize={20}
          color="textSecondary"
          label="Close player"
          onPress={onClose}
        />
      </View>
      <RecordingPlayer recording={recording} />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
  },
  title: { flex: 1 },
});
