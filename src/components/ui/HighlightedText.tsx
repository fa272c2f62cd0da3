import { ReactNode } from 'react';
import { Text } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { FONTS } from '../../theme/typography';
import { TextSegment } from '../../types/search';

/** Inline content for an AppText, with the matching segments marked. */
export function HighlightedText({ segments }: { segments: TextSegment[] }): ReactNode {
  const styles = useStyles();
  return segments.map(({ text, isMatch }, index) => (
    <Text key={index} style={isMatch && styles.match}>
      {text}
    </Text>
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: {
    fontFamily: FONTS.sansSemiBold,
    color: colors.textPrimary,
    backgroundColor: colors.warningSoft,
  },
}));
