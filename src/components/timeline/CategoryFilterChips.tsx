import { ReactNode } from 'react';
import { EVENT_CATEGORIES, EventCategory } from '../../types/event';
import { toggleMember } from '../../utils/arrays';
import { CategoryChip } from './CategoryChip';

interface CategoryFilterChipsProps {
  selectedCategories: EventCategory[];
  onChange(selectedCategories: EventCategory[]): void;
}

export function CategoryFilterChips({
  selectedCategories,
  onChange,
}: CategoryFilterChipsProps): ReactNode {
  return EVENT_CATEGORIES.map(category => (
    <CategoryChip
      key={category}
      role="checkbox"
      category={category}
      isSelected={selectedCategories.includes(category)}
      onPress={() => onChange(toggleMember(selectedCategories, category))}
    />
  ));
}
