import { PermissionHelpScreen } from '../screens/onboarding/PermissionHelpScreen';
import type { Route } from './Route';
import type { RouteDefinition, RouteDefinitions } from './RouteDefinition';

/** Screens are named only inside `render`, so Metro's inline requires evaluate each one when it first opens. */
const ROUTE_DEFINITIONS: RouteDefinitions = {
  permissionHelp: { render: ({ problem }) => <PermissionHelpScreen problem={problem} /> },
};

export function getRouteDefinition(route: Route): RouteDefinition {
  return ROUTE_DEFINITIONS[route.name];
}
