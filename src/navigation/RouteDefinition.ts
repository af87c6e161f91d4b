import type { ReactElement } from 'react';
import type { OrientationLock } from '../devices/Display';
import type { Route } from './Route';

export interface RouteDefinition<DefinedRoute extends Route = Route> {
  render(route: DefinedRoute): ReactElement;
  /** Dark, with a light status bar, whatever the system's colour scheme. */
  isDark?: boolean;
  /** Without it, the lock of the screen underneath stays. The tabs follow the phone. */
  orientation?: OrientationLock;
  /** Screens slide in from the side by default; an `overlay` fades in and has no back swipe. */
  presentation?: 'overlay';
  /** Android's back button and iOS's back swipe do nothing. */
  isBackRefused?: boolean;
  /** The speed lock leaves this screen uncovered. */
  isUsableWhileMoving?: boolean;
}

export type RouteDefinitions = { [Name in Route['name']]: RouteDefinition<Extract<Route, { name: Name }>> };
