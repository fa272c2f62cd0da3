import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DialogDateTimePicker } from './DialogDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { open, dismiss } = jest.mocked(DateTimePickerAndroid);

function buildPicker(onChange = jest.fn()) {
  return (
    <DialogDateTimePicker
      mode="date"
      value="2026-05-01"
      colorScheme="light"
      accentColor="blue"
      onChange={onChange}
      onDismiss={jest.fn()}
    />
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  render(buildPicker());
});

test('does not reopen the dialog when the parent renders again', () => {
  screen.rerender(buildPicker());

  expect(open).toHaveBeenCalledTimes(1);
});

test('reports the choice to the newest callback', () => {
  const onChange = jest.fn();
  screen.rerender(buildPicker(onChange));

  open.mock.calls[0][0].onValueChange?.({}, new Date(2026, 4, 3));

  expect(onChange).toHaveBeenCalledWith('2026-05-03');
});

test('closes the dialog on unmount, so that it cannot stay above the lock screen', () => {
  screen.unmount();

  expect(dismiss).toHaveBeenCalledWith('date');
});
