import { memo, ReactNode } from 'react';
import { NO_TIMELINE_FILTER, TimelineFilter } from '../../store/timelineSlice';
import { EVENT_CATEGORIES } from '../../types/event';
import { toggleMember } from '../../utils/arrays';
import { formatInteger } from '../../utils/format';
import { Chip } from '../ui/Chip';
import { ChipBar } from '../ui/ChipBar';
import { CategoryChip } from './CategoryChip';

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
        {EVENT_CATEGORIES.map(category => (
          <CategoryChip
            key={category}
            role="checkbox"
            category={category}
            isSelected={categories.includes(category)}
            onPress={() => onChange({ categories: toggleMember(categories, category), isKeyOnly })}
          />
        ))}
      </ChipBar>
    );
  },
);
