import NativePicker from '@react-native-community/datetimepicker';
import { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DateTimePickerProps } from '../../types/services/views';
import { formatPickerValue, parsePickerValue } from './pickerValues';

/** The iOS calendar and time wheels. */
export function InlineDateTimePicker({
  mode,
  value,
  colorScheme,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={parsePickerValue(mode, value)}
      themeVariant={colorScheme}
      accentColor={accentColor}
      style={styles.picker}
      onValueChange={(_event, date) => onChange(formatPickerValue(mode, date))}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
