import { Dimensions } from 'react-native';
import { getDeviceSettings } from '../browser/deviceSettings';

export function applyTextSize(): void {
  document.body.classList.toggle('large-text', getDeviceSettings().isTextLarge);
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

/** react-native-web always reports a `fontScale` of 1. The first listener can correct the event. */
export function startTextSizeEmulation(): void {
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = getDeviceSettings().isTextLarge ? 2 : 1;
  });
  applyTextSize();
}
