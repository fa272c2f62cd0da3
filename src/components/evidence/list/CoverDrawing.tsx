import { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { createThemedStyles, useTheme } from '../../../context/ThemeContext';
import { radii, spacing } from '../../../theme/metrics';
import { EvidenceItem } from '../../../types/evidence';
import { opensAsConversation } from '../../../utils/chatStatus';
import { Icon, IconName } from '../../ui/Icon';
import { getKindDisplay } from '../evidenceDisplay';

const WAVEFORM_HEIGHTS = [6, 30, 64, 28, 46, 18, 8, 22, 38, 54, 30, 64, 20, 48, 14, 28, 10, 36];
const WAVEFORM_PATH = WAVEFORM_HEIGHTS.map(
  (height, index) => `M${3 + index * 7} ${35 - height / 2}v${height}`,
).join('');

/** Stands for the kind of an item that has neither a thumbnail nor text to show. */
export function CoverDrawing({ item }: { item: EvidenceItem }): ReactNode {
  const { colors } = useTheme();
  const { icon } = getKindDisplay(item);

  if (opensAsConversation(item.chatStatus)) {
    return <ConversationDrawing />;
  }
  if (item.kind === 'audio') {
    return (
      <Svg width="78%" height={70} viewBox="0 0 125 70">
        <Path d={WAVEFORM_PATH} stroke={colors.primary} strokeWidth={4} strokeLinecap="round" />
      </Svg>
    );
  }
  if (item.kind === 'image' || item.kind === 'video') {
    return <Icon name={icon} size={48} color="primary" />;
  }
  return <PageDrawing icon={icon} />;
}

function ConversationDrawing(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width="86%" height={92} viewBox="0 0 140 92">
      <Rect width={82} height={22} rx={10} fill={colors.surface} />
      <Rect x={52} y={28} width={88} height={29} rx={10} fill={colors.primary} />
      <Rect y={63} width={96} height={29} rx={10} fill={colors.surface} />
      <G strokeWidth={3} strokeLinecap="round">
        <Path d="M12 11h58M12 73h72M12 82h42" stroke={colors.illustrationLine} />
        <Path d="M64 38h64M64 47h40" stroke={colors.onPrimary} />
      </G>
    </Svg>
  );
}

function PageDrawing({ icon }: { icon: IconName }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.page}>
      <Icon name={icon} size={28} color="primary" />
      <Svg width={60} height={44}>
        <Path
          d="M5 4h52M5 16h38M5 28h52M5 40h30"
          stroke={colors.illustrationLine}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: {
    flex: 1,
    gap: spacing.xs,
    marginTop: spacing.lg,
    padding: spacing.md,
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
    backgroundColor: colors.surface,
  },
}));
