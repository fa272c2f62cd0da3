import { ReactNode } from 'react';
import { CATEGORY_DISPLAY } from '../../constants/categories';
import { useTheme } from '../../context/ThemeContext';
import { EventCategory } from '../../types/event';
import { IconTile } from '../ui/IconTile';

export function CategoryTile({ category }: { category: EventCategory }): ReactNode {
  return (
    <IconTile icon={CATEGORY_DISPLAY[category].icon} tint={useTheme().categoryColors[category]} />
  );
}
