import {useWindowDimensions} from 'react-native';

const SHORT_SCREEN_HEIGHT = 700;

/** True when a full illustration would push the controls out of view. */
export function useIsShortScreen(): boolean {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < SHORT_SCREEN_HEIGHT;
}
