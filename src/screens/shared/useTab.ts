import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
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
  const setters = useMemo(
    () => ({
      setParams: (params: object) => dispatch(CommonActions.setParams(params)),
      pushParams: (payload: object) => dispatch({ type: 'PUSH_PARAMS', payload }),
    }),
    [dispatch],
  );
  return { params: useRoute().params ?? {}, ...setters };
}
