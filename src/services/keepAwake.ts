import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { KeepAwake } from '../types/services/system';

export const keepAwake: KeepAwake = {
  setEnabled: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
};
