import { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, useTheme } from '../../../context/ThemeContext';
import { radii, spacing } from '../../../theme/metrics';
import { EvidenceItem } from '../../../types/evidence';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { StoredImage } from '../../ui/StoredImage';
import { getKindDisplay } from '../evidenceDisplay';

const WAVEFORM_HEIGHTS = [6, 30, 64, 28, 46, 18, 8, 22, 38, 54, 30, 64, 20, 48, 14, 28, 10, 36];
const WAVEFORM_PATH = WAVEFORM_HEIGHTS.map(
  (height, index) => `M${3 + index * 7} ${35 - height / 2}v${height}`,
).join('');

/** A picture of the item that fills its parent: a thumbnail, its opening words or its kind. */
export function EvidenceCover({ item }: { item: EvidenceItem }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  if (item.thumbnailUri !== null) {
    return (
      <View style={styles.cover}>
        <StoredImage fileUri={item.thumbnailUri} style={styles.thumbnail} />
        {item.kind === 'video' && (
          <View style={styles.playMark}>
            <Icon name="play" size={24} color="onMediaOverlay" />
          </View>
        )}
      </View>
    );
  }
  if (item.textPreview) {
    return (
      <View style={[styles.cover, styles.textCover]}>
        <AppText variant="proseSmall" color="textSecondary" numberOfLines={4}>
          {item.textPreview.replace(/\s+/g, ' ')}
        </AppText>
      </View>
    );
  }
  if (item.kind === 'audio') {
    return (
      <View style={[styles.cover, styles.tintedCover]}>
        <Svg width="78%" height={70} viewBox="0 0 125 70">
          <Path d={WAVEFORM_PATH} stroke={colors.primary} strokeWidth={4} strokeLinecap="round" />
        </Svg>
      </View>
    );
  }
  if (item.kind === 'pdf' || item.kind === 'file') {
    return (
      <View style={styles.cover}>
        <View style={styles.page}>
          <Icon name={getKindDisplay(item).icon} size={28} color="primary" />
          <Svg width={60} height={44}>
            <Path
              d="M5 4h52M5 16h38M5 28h52M5 40h30"
              stroke={colors.illustrationLine}
              strokeWidth={4}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.cover, styles.tintedCover]}>
      <Icon name={getKindDisplay(item).icon} size={48} color="primary" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  tintedCover: { backgroundColor: colors.primarySoft },
  textCover: {
    alignItems: 'stretch',
    justifyContent: 'flex-start',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xxl,
  },
  thumbnail: { position: 'absolute', inset: 0 },
  playMark: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.mediaOverlay },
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
