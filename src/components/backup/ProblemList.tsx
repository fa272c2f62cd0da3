import { ReactNode, useState } from 'react';
import { BackedUpCase, ItemProblem } from '../../types/backup';
import { formatCount, formatInteger, joinDetails } from '../../utils/format';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

const INITIAL_ROW_COUNT = 5;
const EXPANSION_ROW_COUNT = 50;

const PROBLEM_DESCRIPTIONS: Record<ItemProblem['kind'], string> = {
  changed: 'Included, but its file changed after it was added',
  damaged: 'Left out: damaged in this backup',
  deleted: 'Left out: deleted since the report was made',
  missing: 'Left out: its file was missing from the phone',
};

interface ProblemListProps {
  problems: ItemProblem[];
  /** Supplies the title of each problem's case. */
  cases?: BackedUpCase[];
}

export function ProblemList({ problems, cases = [] }: ProblemListProps): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (problems.length === 0) {
    return null;
  }
  return (
    <Section title={`${formatCount(problems.length, 'item needs', 'items need')} your attention`}>
      <RowGroup>
        {problems.slice(0, rowCount).map(({ kind, label, caseId }, index) => (
          <ListRow
            key={index}
            leading={<Icon name="alert-circle-outline" color="warning" />}
            title={label}
            subtitle={joinDetails(
              cases.find(({ id }) => id === caseId)?.title,
              PROBLEM_DESCRIPTIONS[kind],
            )}
          />
        ))}
        {problems.length > rowCount && (
          <ListRow
            icon="chevron-down"
            tone="primary"
            title={`Show more (${formatInteger(problems.length - rowCount)})`}
            onPress={() => setRowCount(rowCount + EXPANSION_ROW_COUNT)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
