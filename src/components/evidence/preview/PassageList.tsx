import { FlashList } from '@shopify/flash-list';
import { ReactElement, ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { ERROR_MESSAGES } from '../../../constants/errorMessages';
import { createThemedStyles } from '../../../context/ThemeContext';
import { spacing } from '../../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';

interface PassageListProps {
  passageCount: number;
  hasUnsupportedEncoding: boolean;
  initialIndex?: number;
  renderPassage(passageIndex: number): ReactElement;
}

/** Mounts only the passages near the viewport, so that the length of the text does not matter. */
export function PassageList({
  passageCount,
  hasUnsupportedEncoding,
  initialIndex,
  renderPassage,
}: PassageListProps): ReactNode {
  const styles = useStyles();
  const indices = useMemo(() => [...Array(passageCount).keys()], [passageCount]);
  return (
    <View style={styles.container}>
      <FlashList
        data={indices}
        initialScrollIndex={initialIndex || undefined}
        keyExtractor={String}
        renderItem={({ index }) => renderPassage(index)}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          hasUnsupportedEncoding ? (
            <View style={styles.warning}>
              <Banner tone="warning" message={ERROR_MESSAGES.textEncodingUnsupported} />
            </View>
          ) : undefined
        }
      />
    </View>
  );
}

export function Passage({ text }: { text: string }): ReactNode {
  // The next passage starts on a new line already.
  return (
    <AppText selectable variant="prose">
      {text.replace(/\n$/, '')}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.surface },
  content: { padding: spacing.lg },
  warning: { paddingBottom: spacing.md },
}));
