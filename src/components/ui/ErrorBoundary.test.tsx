import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

test('"Try again" renders a screen again after it threw', () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  let shouldThrow = true;
  function FaultyScreen() {
    if (shouldThrow) {
      throw new Error('injected failure');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <FaultyScreen />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
