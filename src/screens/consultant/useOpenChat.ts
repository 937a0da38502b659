import { useCallback } from 'react';

import { useIsWide } from '../../components/theme';
import { useAppNavigation } from '../shared/useAppNavigation';

/** A chat has a screen of its own on a phone, and opens beside the list at a desk. */
export function useOpenChat(): (id: string) => void {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  return useCallback(
    (id) => {
      if (isWide) navigation.navigate('Tabs', { screen: 'Mine', params: { id } }, { pop: true });
      else navigation.navigate('Chat', { id });
    },
    [navigation, isWide],
  );
}
