import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { DateTimePickerProps } from '../../types/services/views';
import { formatPickerValue, parsePickerValue } from './pickerValues';

/**
 * Android's date and time dialogs, whose colors come from styles.xml. The library's component is
 * not used because it resets the selection whenever a callback's identity changes.
 */
export function DialogDateTimePicker({
  mode,
  value,
  onChange,
  onDismiss,
}: DateTimePickerProps): null {
  const reportChange = useEffectEvent((date: Date) => onChange(formatPickerValue(mode, date)));
  const reportDismissal = useEffectEvent(onDismiss);
  const getInitialDate = useEffectEvent(() => parsePickerValue(mode, value));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialDate(),
      onValueChange: (_event, date) => reportChange(date),
      onDismiss: () => reportDismissal(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
