import { useNavigation, type RouteProp } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

type Routes = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type AppNavigation = StackNavigationProp<Routes>;

/** The props of the screen for a route that takes parameters. */
export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
