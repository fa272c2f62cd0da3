import { ReactNode } from 'react';
import { EVENT_CATEGORIES } from '../../types/event';
import { toggleMember } from '../../utils/arrays';
import { CategoryChip } from '../timeline/CategoryChip';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Section } from '../ui/Section';
import { ReportFieldsProps } from './reportFormSchema';

export function CategoryChoices({
  values: { categories },
  onChange,
}: ReportFieldsProps): ReactNode {
  return (
    <Section title="Events to include">
      <ChipGroup>
        <Chip
          label="All categories"
          isSelected={categories.length === 0}
          onPress={() => onChange({ categories: [] })}
        />
        {EVENT_CATEGORIES.map(category => (
          <CategoryChip
            key={category}
            role="checkbox"
            category={category}
            isSelected={categories.includes(category)}
            onPress={() => onChange({ categories: toggleMember(categories, category) })}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
