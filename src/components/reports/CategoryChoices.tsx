import { ReactNode } from 'react';
import { CategoryFilterChips } from '../timeline/CategoryFilterChips';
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
        <CategoryFilterChips
          selectedCategories={categories}
          onChange={selected => onChange({ categories: selected })}
        />
      </ChipGroup>
    </Section>
  );
}
