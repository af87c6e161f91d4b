import { ArticleScreen } from '../screens/advice/ArticleScreen';
import { DriveScreen } from '../screens/drive/DriveScreen';
import { EmergencyScreen } from '../screens/emergency/EmergencyScreen';
import { MountCheckScreen } from '../screens/mountCheck/MountCheckScreen';
import { PermissionHelpScreen } from '../screens/onboarding/PermissionHelpScreen';
import type { Route } from './Route';
import type { RouteDefinition, RouteDefinitions } from './RouteDefinition';

/** Screens are named only inside `render`, so Metro's inline requires evaluate each one when it first opens. */
const ROUTE_DEFINITIONS: RouteDefinitions = {
  drive: {
    render: () => <DriveScreen />,
    isDark: true,
    orientation: 'current',
    presentation: 'overlay',
    isBackRefused: true,
    isUsableWhileMoving: true,
  },
  mountCheck: { render: ({ next }) => <MountCheckScreen next={next} />, isDark: true, orientation: 'any' },
  emergency: {
    render: ({ impact }) => <EmergencyScreen impact={impact} />,
    isDark: true,
    presentation: 'overlay',
    isUsableWhileMoving: true,
  },
  article: { render: ({ articleId }) => <ArticleScreen articleId={articleId} /> },
  permissionHelp: { render: ({ problem }) => <PermissionHelpScreen problem={problem} /> },
};

export function getRouteDefinition(route: Route): RouteDefinition {
  return ROUTE_DEFINITIONS[route.name];
}
