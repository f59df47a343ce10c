import type { InitialState, NavigationState } from '@react-navigation/native';

import type { StackRoutes } from '@/navigation/routes';

const RETAINED_ROUTE_NAMES: string[] = [
  'Tabs',
  'IdentifyCrop',
  'Paywall',
  'Profile',
] satisfies (keyof StackRoutes)[];

/**
 * The guest's stack, so that signing in resumes what prompted it. Screens that show a guest's
 * catch are dropped, because the account has another database. The crop screen stays: it logs a
 * new catch if the guest's did not move to the account.
 */
export function getStateAfterSignIn(
  guestState: NavigationState | undefined,
): InitialState | undefined {
  if (guestState?.routes[0].name !== 'Tabs') return undefined;
  const routes = guestState.routes.filter(({ name }) => RETAINED_ROUTE_NAMES.includes(name));
  return { routes } as InitialState;
}
