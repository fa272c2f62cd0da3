import { ReactNode, useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ActionSheet, { ActionSheetRef, ScrollView } from 'react-native-actions-sheet';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  message?: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  // ActionSheet keeps its offset when the window is resized, which can move it off the screen.
  const { width, fontScale } = useWindowDimensions();
  return (
    <Overlay onClose={props.onClose}>
      <SheetPanel key={`${width}/${fontScale}`} {...props} />
    </Overlay>
  );
}

function SheetPanel({ title, message, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const sheetRef = useRef<ActionSheetRef>(null);
  useEffect(() => sheetRef.current?.show(), []);

  return (
    <ActionSheet
      ref={sheetRef}
      isModal={false}
      gestureEnabled
      closeOnPressBack={false}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={1}
      backdropProps={{ role: 'button', 'aria-label': 'Close' }}
      containerStyle={styles.panel}
      indicatorStyle={styles.handle}
      onClose={() => onClose()}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={() => onClose()}
          style={styles.content}
        >
          <View style={styles.titles}>
            <AppText role="heading" variant="title" numberOfLines={3}>
              {title}
            </AppText>
            {message !== undefined && (
              <AppText variant="small" color="textSecondary">
                {message}
              </AppText>
            )}
          </View>
          {children}
        </View>
      </ScrollView>
    </ActionSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: { width: 36, height: 4, marginTop: spacing.sm, backgroundColor: colors.border },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  titles: { gap: spacing.xxs },
}));
