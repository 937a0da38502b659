import type { NavigationAction, Router, TabNavigationState } from '@react-navigation/native';

import type { TabRoutes } from './routes';

type TabState = TabNavigationState<TabRoutes>;

/**
 * Adds `PUSH_PARAMS`, which gives the current tab new parameters as a step that Back undoes.
 * `setParams` would overwrite the browser's history entry, and Back would leave the app.
 */
export function withPushParams<Action extends NavigationAction>(
  router: Router<TabState, Action>,
): Partial<Router<TabState, Action>> {
  return {
    getStateForAction(state, action, options) {
      const current = state.routes[state.index];
      if (action.type !== 'PUSH_PARAMS' || !current) {
        return router.getStateForAction(state, action, options);
      }
      const params = action.payload;
      return {
        ...state,
        routes: state.routes.map((route) => (route === current ? { ...route, params } : route)),
        history: [...state.history, { type: 'route', key: current.key, params }],
      };
    },
  };
}
