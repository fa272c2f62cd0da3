import { ReactNode } from 'react';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { DateField } from '../ui/DateField';
import { Section } from '../ui/Section';
import { RANGE_PRESETS, ReportFieldsProps } from './reportFormSchema';

const PRESET_LABELS = {
  all: 'All dates',
  lastThreeMonths: 'Last 3 months',
  custom: 'Choose dates',
};

interface DateRangeFieldsProps extends ReportFieldsProps {
  error?: string;
}

export function DateRangeFields({ values, error, onChange }: DateRangeFieldsProps): ReactNode {
  return (
    <>
      <Section title="Dates">
        <ChipGroup>
          {RANGE_PRESETS.map(rangePreset => (
            <Chip
              key={rangePreset}
              role="radio"
              label={PRESET_LABELS[rangePreset]}
              isSelected={rangePreset === values.rangePreset}
              onPress={() => onChange({ rangePreset })}
            />
          ))}
        </ChipGroup>
      </Section>
      {values.rangePreset === 'custom' && (
        <>
          <DateField
            label="Start date"
            isOptional
            value={values.rangeStart}
            onChange={rangeStart => onChange({ rangeStart })}
          />
          <DateField
            label="End date"
            isOptional
            hint="Both days are included."
            error={error}
            value={values.rangeEnd}
            onChange={rangeEnd => onChange({ rangeEnd })}
          />
        </>
      )}
    </>
  );
}
