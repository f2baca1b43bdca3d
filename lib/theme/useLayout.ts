import { useWindowDimensions } from 'react-native';

import { DENSE_TEXT_SCALE, SCREEN_MARGIN } from './metrics';

/** The size classes on which layouts depend. */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    contentWidth: width - 2 * SCREEN_MARGIN,
    fontScale,
    isNarrow: width < 360,
    isShort: height < 660,
    isTall: height >= 800,
    hasLargeText: fontScale > DENSE_TEXT_SCALE,
  };
}
