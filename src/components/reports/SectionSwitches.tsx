import { ReactNode } from 'react';
import { SECTION_TITLES } from '../../constants/reports';
import { REPORT_SECTIONS, ReportCounts, ReportSection } from '../../types/report';
import { toggleMember } from '../../utils/arrays';
import { formatSectionCount } from '../../utils/reportLabels';
import { Field } from '../ui/Field';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { ReportFieldsProps } from './reportFormSchema';

interface SectionSwitchesProps extends ReportFieldsProps {
  counts: ReportCounts;
  error?: string;
}

export function SectionSwitches({
  values: { sections },
  counts,
  error,
  onChange,
}: SectionSwitchesProps): ReactNode {
  function describeSection(section: ReportSection): string {
    const countText = formatSectionCount(section, counts[section]);
    const isExcludedLog = section === 'log' && !sections.includes(section);
    return isExcludedLog ? `${countText}, left out unless you choose` : countText;
  }

  return (
    <Field label="Sections" error={error}>
      <RowGroup>
        {REPORT_SECTIONS.map(section => (
          <SwitchRow
            key={section}
            title={SECTION_TITLES[section]}
            subtitle={describeSection(section)}
            isOn={sections.includes(section)}
            onChange={() => onChange({ sections: toggleMember(sections, section) })}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
