import { ReactNode } from 'react';
import { CATEGORY_DISPLAY } from '../../constants/categories';
import { useTheme } from '../../context/ThemeContext';
import { EventCategory } from '../../types/event';
import { Chip } from '../ui/Chip';

interface CategoryChipProps {
  category: EventCategory;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function CategoryChip({ category, ...chipProps }: CategoryChipProps): ReactNode {
  return (
    <Chip
      {...CATEGORY_DISPLAY[category]}
      {...chipProps}
      iconTint={useTheme().categoryColors[category]}
    />
  );
}
