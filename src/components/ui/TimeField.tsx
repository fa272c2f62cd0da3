import { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { LocalTime } from '../../types/dates';
import { toLocalTime } from '../../utils/dates';
import { DateTimePrompt } from './DateTimePrompt';
import { usePrompt } from './OverlayProvider';
import { PickerField } from './PickerField';

interface TimeFieldProps {
  value: LocalTime | null;
  onChange(time: LocalTime | null): void;
}

export function TimeField({ value, onChange }: TimeFieldProps): ReactNode {
  const { clock } = useServices();
  const { formatTime } = useDateFormatter();
  const showPrompt = usePrompt();

  async function chooseTime(): Promise<void> {
    const initialValue = value ?? toLocalTime(clock.now());
    const time = await showPrompt<LocalTime>(close => (
      <DateTimePrompt title="Time" mode="time" initialValue={initialValue} onClose={close} />
    ));
    if (time !== undefined) {
      onChange(time);
    }
  }

  return (
    <PickerField
      label="Time"
      isOptional
      icon="clock-outline"
      valueText={value && formatTime(value)}
      placeholder="Add time"
      onPress={chooseTime}
      onClear={() => onChange(null)}
    />
  );
}
