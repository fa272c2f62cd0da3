import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes } from '../../theme/metrics';
import { Icon, IconName } from './Icon';

const BACKGROUND_ALPHA_HEX = '1F';

interface IconTileProps {
  icon: IconName;
  /** A `#RRGGBB` color from the theme. The default is the primary color. */
  tint?: string;
}

export function IconTile({ icon, tint }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const color = tint ?? colors.primary;
  return (
    <View style={[styles.tile, { backgroundColor: `${color}${BACKGROUND_ALPHA_HEX}` }]}>
      <Icon name={icon} tint={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
