import { useWindowDimensions } from 'react-native';

const MIN_FULL_KEYPAD_HEIGHT = 740;

/** True when the logo and a full-size keypad would not fit without scrolling. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < MIN_FULL_KEYPAD_HEIGHT || fontScale > 1.3;
}
