import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import { enableScreens } from 'react-native-screens';

import type { StackRoutes, TabRoutes } from './routes';

// Off by default in a browser, where a tab that was left would stay within the keyboard's reach.
enableScreens();

export const Stack = createStackNavigator<StackRoutes>();
export const Tab = createBottomTabNavigator<TabRoutes>();
