import { ArticleScreen } from '../screens/advice/ArticleScreen';
import { ClipPlayerScreen } from '../screens/clip/ClipPlayerScreen';
import { DiagnosticsScreen } from '../screens/diagnostics/DiagnosticsScreen';
import { DriveScreen } from '../screens/drive/DriveScreen';
import { EmergencyScreen } from '../screens/emergency/EmergencyScreen';
import { InsurerPhoneScreen } from '../screens/menu/InsurerPhoneScreen';
import { InsurerPickerScreen } from '../screens/menu/InsurerPickerScreen';
import { LicencesScreen } from '../screens/menu/licences/LicencesScreen';
import { LicenceTextScreen } from '../screens/menu/licences/LicenceTextScreen';
import { SafetyNoticeScreen } from '../screens/menu/SafetyNoticeScreen';
import { StorageScreen } from '../screens/menu/storage/StorageScreen';
import { MountCheckScreen } from '../screens/mountCheck/MountCheckScreen';
import { PermissionHelpScreen } from '../screens/onboarding/PermissionHelpScreen';
import { TripDetailScreen } from '../screens/trips/TripDetailScreen';
import { TripSummaryScreen } from '../screens/trips/TripSummaryScreen';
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
  mountCheck: {
    render: ({ next }) => <MountCheckScreen next={next} />,
    isDark: true,
    orientation: 'current',
  },
  emergency: {
    render: ({ impact }) => <EmergencyScreen impact={impact} />,
    isDark: true,
    presentation: 'overlay',
    isUsableWhileMoving: true,
  },
  article: { render: ({ articleId }) => <ArticleScreen articleId={articleId} /> },
  tripSummary: { render: ({ tripId }) => <TripSummaryScreen tripId={tripId} />, orientation: 'any' },
  tripDetail: { render: ({ tripId }) => <TripDetailScreen tripId={tripId} /> },
  clipPlayer: { render: ({ clipId }) => <ClipPlayerScreen clipId={clipId} />, isDark: true },
  permissionHelp: { render: ({ problem }) => <PermissionHelpScreen problem={problem} /> },
  // In landscape the keyboard would leave no room for the field.
  insurerPhone: { render: () => <InsurerPhoneScreen />, orientation: 'portrait' },
  insurerPicker: { render: () => <InsurerPickerScreen /> },
  storage: { render: () => <StorageScreen /> },
  safetyNotice: { render: () => <SafetyNoticeScreen /> },
  diagnostics: { render: () => <DiagnosticsScreen /> },
  licences: { render: () => <LicencesScreen /> },
  licenceText: { render: ({ licenceName }) => <LicenceTextScreen licenceName={licenceName} /> },
};

export function getRouteDefinition(route: Route): RouteDefinition {
  return ROUTE_DEFINITIONS[route.name];
}
