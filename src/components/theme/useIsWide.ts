import { useWindowDimensions } from 'react-native';
import { deskWidth } from './metrics';

/** Whether the window has room for a list beside its detail. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= deskWidth;
}
