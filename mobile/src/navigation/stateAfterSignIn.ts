import type { InitialState, NavigationState } from '@react-navigation/native';

import type { StackRoutes } from './routes';

/** Screens that hold no rows of the guest's database, and so stay valid for the account. */
const RETAINED_ROUTE_NAMES: string[] = [
  'Tabs',
  'IdentifyCrop',
  'Paywall',
  'Profile',
] satisfies (keyof StackRoutes)[];

/** The guest's stack without its sign-in screens, so that signing in resumes what prompted it. */
export function getStateAfterSignIn(
  guestState: NavigationState | undefined,
): InitialState | undefined {
  if (guestState?.routes[0].name !== 'Tabs') return undefined;
  return {
    routes: guestState.routes.filter((route) => RETAINED_ROUTE_NAMES.includes(route.name)),
  } as InitialState;
}
