import type { NavigationContainerRef } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { StackRoutes } from './routes';

export interface ShownRecord {
  bookingId?: string;
  consultationId?: string;
}

/** The param that names the record on each screen that shows one. */
const bookingParams: Record<string, string> = { Order: 'id', Board: 'order' };
const chatParams: Record<string, string> = { Chat: 'id', Mine: 'id', PlanEditor: 'consultationId' };

/** The order or chat that the user has in front of her. None while the app is in the background. */
export function useShownRecord(navigation: NavigationContainerRef<StackRoutes>): ShownRecord {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stopNavigation = navigation.addListener('state', onChange);
      const appState = AppState.addEventListener('change', onChange);
      return () => {
        stopNavigation();
        appState.remove();
      };
    },
    [navigation],
  );

  function shownId(paramOf: Record<string, string>): string | undefined {
    const route = navigation.getCurrentRoute();
    const param = route && paramOf[route.name];
    if (!param || AppState.currentState === 'background') return undefined;
    return (route.params as Record<string, string | undefined> | undefined)?.[param];
  }

  return {
    bookingId: useSyncExternalStore(subscribe, () => shownId(bookingParams)),
    consultationId: useSyncExternalStore(subscribe, () => shownId(chatParams)),
  };
}
