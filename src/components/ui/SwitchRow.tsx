import { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii } from '../../theme/metrics';
import { ListRow, ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that it has one large target and one screen reader stop. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();

  function toggleSwitch(): void {
    haptics.playFeedback('selection');
    onChange(!isOn);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={toggleSwitch}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 46, padding: 3, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.surface },
}));
