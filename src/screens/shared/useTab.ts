import {
  CommonActions,
  useNavigation,
  useRoute,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { useMemo } from 'react';

interface Tab<Params> {
  params: Partial<Params>;
  /** Merges into the current parameters. */
  setParams: (params: Partial<Params>) => void;
  /** Replaces them, as a step that Back undoes. */
  pushParams: (params: Partial<Params>) => void;
}

/** What a tab keeps in its URL. */
export function useTab<Params extends Record<string, string | undefined>>(): Tab<Params> {
  const { dispatch } = useNavigation();
  const { key, params = {} } = useRoute();
  const setters = useMemo(
    () => ({
      setParams: (next: object) => dispatch(CommonActions.setParams(next)),
      pushParams: (next: object) => dispatch((tabs) => revisit(tabs, key, next)),
    }),
    [dispatch, key],
  );
  return { params, ...setters };
}

/** Navigating to the tab that is open would overwrite its history entry. This adds one. */
function revisit(tabs: NavigationState, key: string, params: object): NavigationAction {
  return CommonActions.reset({
    ...tabs,
    routes: tabs.routes.map((route) => (route.key === key ? { ...route, params } : route)),
    history: [...(tabs.history ?? []), { type: 'route', key, params }],
  });
}
