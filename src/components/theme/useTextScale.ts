import { useWindowDimensions } from 'react-native';

import { appliedTextScale } from '../../utils/device/textScale';

/** How much larger than usual the user has set text, on a phone or in a browser. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * appliedTextScale;
}

/** Whether text is set so large that decoration should give way to words. */
export function useHasLargeText(): boolean {
  return useTextScale() >= 1.5;
}
