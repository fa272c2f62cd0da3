import { ReactNode, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface DateTimePromptProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: string;
  /** Receives no value when the user cancels. */
  onClose(value?: string): void;
}

/** Presents the platform's own picker: as its dialog on Android, inside a sheet elsewhere. */
export function DateTimePrompt({
  title,
  mode,
  initialValue,
  onClose,
}: DateTimePromptProps): ReactNode {
  const { DateTimePicker, dateTimePickerPresentation } = useServices().views;
  const { colors, colorScheme } = useTheme();
  const [value, setValue] = useState(initialValue);
  const pickerProps = {
    mode,
    value,
    colorScheme,
    accentColor: colors.primary,
    onDismiss: () => onClose(),
  };

  if (dateTimePickerPresentation === 'dialog') {
    return <DateTimePicker {...pickerProps} onChange={onClose} />;
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker {...pickerProps} onChange={setValue} />
      <Button label="Done" onPress={() => onClose(value)} />
    </Sheet>
  );
}
