import { StackActions, useLinkBuilder } from '@react-navigation/native';

import { useRootNavigation } from './screens';

interface ScreenRoute {
  name: string;
  params?: object;
}

/** Ignores params that only `route` has, such as `summary`. */
function isSameItem(route: ScreenRoute | undefined, { name, params = {} }: ScreenRoute): boolean {
  const routeParams: Record<string, unknown> = { ...route?.params };
  return (
    route?.name === name &&
    Object.entries(params).every(([key, value]) => routeParams[key] === value)
  );
}

/** Returns a function that opens a path of the linking config, unless its item is the top screen. */
export function useOpenPath(): (path: string) => void {
  const navigation = useRootNavigation();
  const { buildAction } = useLinkBuilder();
  return path => {
    const action = buildAction(path);
    if (action.type !== 'NAVIGATE' || action.payload.name === 'Tabs') {
      navigation.dispatch(action);
    } else if (!isSameItem(navigation.getState().routes.at(-1), action.payload)) {
      // NAVIGATE would reuse a top screen of the same name, with another item's draft in it.
      navigation.dispatch(StackActions.push(action.payload.name, action.payload.params));
    }
  };
}
