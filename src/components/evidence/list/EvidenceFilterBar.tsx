import { ReactNode } from 'react';
import { EVIDENCE_KIND_DISPLAY } from '../../../constants/evidenceKinds';
import { useSettings } from '../../../hooks/useSettings';
import { useUpdateSettingsMutation } from '../../../store/settingsApi';
import { EVIDENCE_KINDS, EvidenceFilter } from '../../../types/evidence';
import { EvidenceOutline } from '../../../usecases/evidence/getEvidenceOutline';
import { isFilterActive } from '../../../utils/evidenceItems';
import { formatInteger } from '../../../utils/format';
import { Chip } from '../../ui/Chip';
import { ChipBar } from '../../ui/ChipBar';
import { useMenu } from '../../ui/useMenu';

interface EvidenceFilterBarProps {
  filter: EvidenceFilter;
  /** Undefined while it loads. */
  outline: EvidenceOutline | undefined;
  onChange(filter: EvidenceFilter): void;
}

export function EvidenceFilterBar({
  filter,
  outline,
  onChange,
}: EvidenceFilterBarProps): ReactNode {
  const showMenu = useMenu();
  const [updateSettings] = useUpdateSettingsMutation();
  const isGrid = useSettings().evidenceLayout === 'grid';
  const kinds = EVIDENCE_KINDS.filter(
    kind => kind === filter.kind || outline?.kinds.includes(kind),
  );
  const tags = outline?.tags ?? [];

  function chooseTag(): void {
    showMenu({
      title: 'Filter by tag',
      items: [undefined, ...tags].map(tag => ({
        title: tag ?? 'All items',
        isSelected: tag === filter.tag,
        onPress: () => onChange({ ...filter, tag }),
      })),
    });
  }

  return (
    <ChipBar>
      <Chip
        role="button"
        isIconOnly
        icon={isGrid ? 'view-list-outline' : 'view-grid-outline'}
        label={isGrid ? 'Show as list' : 'Show as grid'}
        onPress={() => updateSettings({ evidenceLayout: isGrid ? 'list' : 'grid' })}
      />
      <Chip
        label={outline ? `All ${formatInteger(outline.totalCount)}` : 'All'}
        isSelected={!isFilterActive(filter)}
        onPress={() => onChange({})}
      />
      {kinds.map(kind => (
        <Chip
          key={kind}
          label={EVIDENCE_KIND_DISPLAY[kind].filterLabel}
          isSelected={kind === filter.kind}
          onPress={() => onChange({ ...filter, kind: kind === filter.kind ? undefined : kind })}
        />
      ))}
      <Chip
        label="Not on timeline"
        isSelected={filter.isNotOnTimeline}
        onPress={() => onChange({ ...filter, isNotOnTimeline: !filter.isNotOnTimeline })}
      />
      <Chip
        label="No date"
        isSelected={filter.hasNoDate}
        onPress={() => onChange({ ...filter, hasNoDate: !filter.hasNoDate })}
      />
      {(tags.length > 0 || filter.tag !== undefined) && (
        <Chip
          role="button"
          icon="tag-outline"
          label={filter.tag ?? 'Tags'}
          isSelected={filter.tag !== undefined}
          onPress={chooseTag}
        />
      )}
    </ChipBar>
  );
}
