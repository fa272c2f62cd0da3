import { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../theme/metrics';
import { CASE_SECTIONS, CaseSection } from '../../types/case';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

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

export function SectionTabs({ selectedSection, onSelect }: SectionTabsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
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
              style={styles.tab}
            >
              <View>
                <AppText
                  variant="smallMedium"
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
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  tabs: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: spacing.md },
  tab: { minWidth: sizes.touchTarget, alignItems: 'center', paddingHorizontal: spacing.xs },
  label: { paddingVertical: spacing.md },
  indicator: { height: 3, borderRadius: radii.bar },
  activeIndicator: { backgroundColor: colors.primary },
}));
