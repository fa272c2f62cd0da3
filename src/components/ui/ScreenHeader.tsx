import { NavigationContext } from '@react-navigation/native';
import { ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  /** A string, or a control that takes the title's space. */
  title?: ReactNode;
  subtitle?: string;
  titleVariant?: 'bodyStrong' | 'title';
  /** `close` is for forms and tasks. */
  exitKind?: 'back' | 'close';
  /** The default goes back in the navigator. */
  onExit?(): void;
  /** IconButtons at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  titleVariant = 'bodyStrong',
  exitKind = 'back',
  onExit,
  children,
}: ScreenHeaderProps): ReactNode {
  const navigation = useContext(NavigationContext);
  return (
    <View style={styles.header}>
      <IconButton
        icon={exitKind === 'back' ? 'chevron-left' : 'close'}
        label={exitKind === 'back' ? 'Back' : 'Close'}
        iconSize={26}
        onPress={onExit ?? (() => navigation?.goBack())}
      />
      <View style={styles.titles}>
        {typeof title === 'string' ? (
          <AppText role="heading" variant={titleVariant} numberOfLines={1}>
            {title}
          </AppText>
        ) : (
          title
        )}
        {subtitle !== undefined && (
          <AppText variant="caption" color="textTertiary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  titles: { flex: 1, paddingLeft: spacing.xxs, paddingRight: spacing.md },
});
