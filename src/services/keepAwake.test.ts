import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { keepAwake } from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('setEnabled(%s) switches the screen timeout', (isEnabled, nativeFunction) => {
  keepAwake.setEnabled(isEnabled);

  expect(nativeFunction).toHaveBeenCalledTimes(1);
});
