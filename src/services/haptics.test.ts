import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
] as const)('plays %s as %s', (kind, nativeType) => {
  haptics.playFeedback(kind);

  expect(trigger).toHaveBeenLastCalledWith(nativeType);
});
