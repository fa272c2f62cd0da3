import { memo, ReactNode } from 'react';
import { NO_TIMELINE_FILTER, TimelineFilter } from '../../store/timelineSlice';
import { formatInteger } from '../../utils/format';
import { Chip } from '../ui/Chip';
import { ChipBar } from '../ui/ChipBar';
import { CategoryFilterChips } from './CategoryFilterChips';

interface TimelineFilterBarProps {
  filter: TimelineFilter;
  eventCount: number;
  onChange(filter: TimelineFilter): void;
}

export const TimelineFilterBar = memo(
  ({ filter, eventCount, onChange }: TimelineFilterBarProps): ReactNode => {
    const { categories, isKeyOnly } = filter;
    return (
      <ChipBar>
        <Chip
          label={`All ${formatInteger(eventCount)}`}
          isSelected={categories.length === 0 && !isKeyOnly}
          onPress={() => onChange(NO_TIMELINE_FILTER)}
        />
        <Chip
          label="Key"
          icon={isKeyOnly ? 'star' : 'star-outline'}
          isSelected={isKeyOnly}
          onPress={() => onChange({ categories, isKeyOnly: !isKeyOnly })}
        />
        <CategoryFilterChips
          selectedCategories={categories}
          onChange={selected => onChange({ categories: selected, isKeyOnly })}
        />
      </ChipBar>
    );
  },
);
