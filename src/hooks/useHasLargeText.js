import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE } from '../theme';

/** True when the system font is so large that rows give the width of their ornaments to text. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}
