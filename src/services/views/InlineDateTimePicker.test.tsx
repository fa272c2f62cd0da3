import { render, screen } from '@testing-library/react-native';
import { InlineDateTimePicker } from './InlineDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const onChange = jest.fn();
const PROPS = { colorScheme: 'dark', accentColor: 'blue', onChange, onDismiss: jest.fn() } as const;

test('opens on the given local day', () => {
  render(<InlineDateTimePicker {...PROPS} mode="date" value="2026-05-01" />);

  expect(screen.root).toHaveProp('value', new Date(2026, 4, 1, 12));
});

test.each([
  ['date', '2026-05-01', '2026-05-03'],
  ['time', '09:00', '23:45'],
] as const)('reports a %s in local time', (mode, value, expected) => {
  render(<InlineDateTimePicker {...PROPS} mode={mode} value={value} />);

  screen.root.props.onValueChange({}, new Date(2026, 4, 3, 23, 45));

  expect(onChange).toHaveBeenLastCalledWith(expected);
});
