import { useWindowDimensions } from 'react-native';

/** Whether the phone's text is set so large that decoration should give way to words. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.5;
}
