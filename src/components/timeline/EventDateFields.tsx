import { ReactNode } from 'react';
import { Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { DATE_PRECISIONS, DatePrecision } from '../../types/dates';
import { EventFields } from '../../types/event';
import { FormDateField } from '../forms/FormDateField';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { TimeField } from '../ui/TimeField';
import { EventFormValues } from './eventFormSchema';

const PRECISION_LABELS: Record<DatePrecision, string> = {
  day: 'Day',
  month: 'Month only',
  year: 'Year only',
};

export function EventDateFields({
  control,
}: {
  control: Control<EventFormValues, unknown, EventFields>;
}): ReactNode {
  const precisionField = useController({ control, name: 'datePrecision' }).field;
  const timeField = useController({ control, name: 'time' }).field;

  return (
    <View style={styles.container}>
      <View style={styles.fields}>
        <View style={styles.field}>
          <FormDateField
            control={control}
            name="date"
            label="Date"
            precision={precisionField.value}
          />
        </View>
        {precisionField.value === 'day' && (
          <View style={styles.field}>
            <TimeField value={timeField.value} onChange={timeField.onChange} />
          </View>
        )}
      </View>
      <ChipGroup>
        {DATE_PRECISIONS.map(precision => (
          <Chip
            key={precision}
            role="radio"
            label={PRECISION_LABELS[precision]}
            isSelected={precision === precisionField.value}
            onPress={() => precisionField.onChange(precision)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, maxWidth: '100%' },
});
