import { FlashList } from '@shopify/flash-list';
import { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useListEvidenceCandidatesQuery } from '../../store/reportApi';
import { spacing } from '../../theme/metrics';
import { CaseItem } from '../../types/caseItem';
import { ReportRequest } from '../../types/report';
import { toggleMember } from '../../utils/arrays';
import { formatInteger } from '../../utils/format';
import { CaseItemRow } from '../links/CaseItemRow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { InlineButton } from '../ui/InlineButton';
import { QueryView } from '../ui/QueryView';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SelectionMark } from '../ui/SelectionMark';

interface EvidenceChooserProps {
  request: ReportRequest;
  onChange(chosenIds: string[]): void;
  onClose(): void;
}

export function EvidenceChooser({
  request: { caseId, options },
  onChange,
  onClose,
}: EvidenceChooserProps): ReactNode {
  // The chosen ids stay out of the query's argument, so that a tap does not reload the list.
  const candidatesQuery = useListEvidenceCandidatesQuery({
    caseId,
    options: { ...options, chosenEvidenceIds: [] },
  });

  return (
    <Screen>
      <ScreenHeader title="Choose items" onExit={onClose} />
      <QueryView query={candidatesQuery}>
        {items =>
          items.length === 0 ? (
            <EmptyState
              illustration="evidence"
              title="No evidence in these dates"
              message="Go back and choose other dates, or add evidence to the case."
            />
          ) : (
            <CandidateList
              items={items}
              chosenIds={options.chosenEvidenceIds}
              onChange={onChange}
            />
          )
        }
      </QueryView>
      <ScreenFooter>
        <Button label="Done" onPress={onClose} />
      </ScreenFooter>
    </Screen>
  );
}

interface CandidateListProps extends Pick<EvidenceChooserProps, 'onChange'> {
  items: CaseItem[];
  chosenIds: string[];
}

function CandidateList({ items, chosenIds, onChange }: CandidateListProps): ReactNode {
  const chosenIdSet = new Set(chosenIds);
  const chosenCount = items.filter(item => chosenIdSet.has(item.id)).length;
  const areAllChosen = chosenCount === items.length;

  return (
    <>
      <Row isSpread canWrap style={styles.summary}>
        <AppText variant="small" color="textSecondary">
          {formatInteger(chosenCount)} of {formatInteger(items.length)} chosen
        </AppText>
        <InlineButton
          label={areAllChosen ? 'Clear all' : 'Choose all'}
          onPress={() => onChange(areAllChosen ? [] : items.map(item => item.id))}
        />
      </Row>
      <FlashList
        data={items}
        keyExtractor={item => item.id}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <CaseItemRow
            item={item}
            role="checkbox"
            aria-checked={chosenIdSet.has(item.id)}
            trailing={<SelectionMark isSelected={chosenIdSet.has(item.id)} />}
            onPress={() => onChange(toggleMember(chosenIds, item.id))}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  list: { paddingHorizontal: spacing.lg },
});
