import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';

interface ExistingCaseChoiceProps {
  caseTitle: string;
  isSkipped: boolean;
  onChange(isSkipped: boolean): void;
}

export function ExistingCaseChoice({
  caseTitle,
  isSkipped,
  onChange,
}: ExistingCaseChoiceProps): ReactNode {
  return (
    <View style={styles.choice}>
      <AppText variant="smallStrong" color="textSecondary">
        This case is already on this phone
      </AppText>
      <View role="radiogroup" aria-label={caseTitle}>
        <ChipGroup>
          <Chip
            role="radio"
            label="Skip it"
            isSelected={isSkipped}
            onPress={() => onChange(true)}
          />
          <Chip
            role="radio"
            label="Keep both"
            isSelected={!isSkipped}
            onPress={() => onChange(false)}
          />
        </ChipGroup>
      </View>
      <AppText variant="small" color="textTertiary">
        {isSkipped
          ? 'The one on this phone stays as it is.'
          : 'The backup’s version is added as a second case, marked “(restored)”.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.xs, paddingVertical: spacing.md },
});
