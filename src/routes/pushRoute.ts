import { StackActions } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { rootNavigationRef } from './navigationRef';
import type { RootStackParams } from './routes';

export type RootRoute = {
  [Name in keyof RootStackParams]: { name: Name; params: RootStackParams[Name] };
}[keyof RootStackParams];

export function isTopRoute(route: RootRoute): boolean {
  const { name, params } = rootNavigationRef.getRootState()?.routes.at(-1) ?? {};
  return isDeepEqual({ name, params }, route);
}

/**
 * Opens `route` above any screen, unless it is already on top. `navigate` would reuse an open
 * screen of the same name, which loses that screen and its unsaved input.
 */
export function pushRoute(route: RootRoute): void {
  if (!isTopRoute(route)) {
    rootNavigationRef.dispatch(StackActions.push(route.name, route.params));
  }
}
