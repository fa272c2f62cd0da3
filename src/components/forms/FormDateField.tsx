import { ReactNode } from 'react';
import { Control, FieldPathByValue, FieldValues, useController } from 'react-hook-form';
import { LocalDate } from '../../types/dates';
import { DateField, DateFieldProps } from '../ui/DateField';

interface FormDateFieldProps<Input extends FieldValues, Output> extends Omit<
  DateFieldProps,
  'value' | 'onChange'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, LocalDate | null>;
}

export function FormDateField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormDateFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...fieldProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
