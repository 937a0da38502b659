import { useWindowDimensions } from 'react-native';

import { columnWidth, spacing, useTextScale } from '../../../components/theme';

const mostColumns = 5;

/** How many tiles fit across Home, given the least width that one needs at the usual text size. */
export function useColumns(narrowest: number): number {
  const room = Math.min(useWindowDimensions().width, columnWidth) - 2 * spacing.lg;
  return Math.min(mostColumns, Math.floor(room / (narrowest * useTextScale())) || 1);
}
