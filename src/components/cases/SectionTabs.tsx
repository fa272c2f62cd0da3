import { memo, ReactNode, useRef } from 'react';
import { LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../theme/metrics';
import { CASE_SECTIONS, CaseSection } from '../../types/case';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

// Below this window width, the five labels fit only at the caption size.
const COMPACT_WIDTH = 360;

const LABELS: Record<CaseSection, string> = {
  timeline: 'Timeline',
  evidence: 'Evidence',
  recordings: 'Recordings',
  log: 'Log',
  reports: 'Reports',
};

interface SectionTabsProps {
  selectedSection: CaseSection;
  onSelect(section: CaseSection): void;
}

export const SectionTabs = memo(({ selectedSection, onSelect }: SectionTabsProps): ReactNode => {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const tabStyle = [styles.tab, { paddingHorizontal: spacing.xs * fontScale }];
  const scrollViewRef = useRef<ScrollView>(null);

  // With large text, the tab that is selected when the screen opens can lie beyond its edge.
  function scrollToTab({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ x: nativeEvent.layout.x - spacing.xxxl, animated: false });
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {CASE_SECTIONS.map(section => {
          const isSelected = section === selectedSection;
          return (
            <Touchable
              key={section}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(section)}
              onLayout={event => isSelected && scrollToTab(event)}
              style={tabStyle}
            >
              <View>
                <AppText
                  variant={width < COMPACT_WIDTH ? 'caption' : 'smallMedium'}
                  color={isSelected ? 'primary' : 'textTertiary'}
                  style={styles.label}
                >
                  {LABELS[section]}
                </AppText>
                <View style={[styles.indicator, isSelected && styles.activeIndicator]} />
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  tabs: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: spacing.md },
  tab: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  label: { paddingVertical: spacing.md },
  indicator: { height: 3, borderRadius: radii.bar },
  activeIndicator: { backgroundColor: colors.primary },
}));
