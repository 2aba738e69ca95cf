import {useWindowDimensions} from 'react-native';

const SHORT_SCREEN_HEIGHT = 700;
const NARROW_SCREEN_WIDTH = 260;

/** True when a full illustration would push the controls out of view. */
export function useIsShortScreen(): boolean {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < SHORT_SCREEN_HEIGHT;
}

/** True when enlarged text needs the whole width: columns stack and decorations are omitted. */
export function useIsNarrowScreen(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < NARROW_SCREEN_WIDTH;
}
