import { AppState, BackHandler } from 'react-native';
import { Lifecycle } from '../types/services/system';

export const lifecycle: Lifecycle = {
  subscribeToState(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'unknown' && state !== 'extension') {
        listener(state);
      }
    });
    return () => subscription.remove();
  },

  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
