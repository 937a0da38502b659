import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';

import type { StackRoutes, TabRoutes } from './routes';

export const Stack = createStackNavigator<StackRoutes>();
export const Tab = createBottomTabNavigator<TabRoutes>();
