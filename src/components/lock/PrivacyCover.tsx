import { ReactNode, useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsCovered } from '../../store/lockSelectors';

/** Hides `children` from the app switcher and from screen readers while the app is not active. */
export function PrivacyCover({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isCovered = useAppSelector(selectIsCovered);

  useEffect(() => {
    // The keyboard lies above any cover, and its suggestions repeat the last words typed.
    if (isCovered) {
      Keyboard.dismiss();
    }
  }, [isCovered]);

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isCovered && <View testID="privacy-cover" style={styles.cover} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flex: 1 },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
