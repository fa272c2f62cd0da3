import { AppState, BackHandler } from 'react-native';
import { lifecycle } from './lifecycle';

test('reports only the three lifecycle states', () => {
  const listener = jest.fn();
  lifecycle.subscribeToState(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.calls[0];

  (['unknown', 'inactive', 'background', 'extension', 'active'] as const).forEach(emitState);

  expect(listener.mock.calls.flat()).toEqual(['inactive', 'background', 'active']);
});

test('a back button listener replaces the default action', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  lifecycle.subscribeToBackButton(listener);
  const [, pressBackButton] = addEventListener.mock.calls[0];

  const isHandled = pressBackButton();

  expect(isHandled).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});
