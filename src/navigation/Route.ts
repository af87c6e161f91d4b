import type { StartProblem } from '../app/findStartProblem';

export type TabName = 'home' | 'history' | 'advice' | 'menu';

export type PermissionProblem = StartProblem | 'cameraDenied';

/** A screen above the tabs. Routes are plain data: two routes with equal fields are the same screen. */
export type Route =
  | { name: 'drive' }
  | { name: 'mountCheck'; next: 'drive' | 'back' }
  | { name: 'emergency'; impact?: { tripId: string; at: string } }
  | { name: 'tripSummary'; tripId: string }
  | { name: 'tripDetail'; tripId: string }
  | { name: 'clipPlayer'; clipId: string }
  | { name: 'article'; articleId: string }
  | { name: 'permissionHelp'; problem: PermissionProblem }
  | { name: 'insurerPhone' }
  | { name: 'insurerPicker' }
  | { name: 'storage' }
  | { name: 'safetyNotice' }
  | { name: 'licences' }
  | { name: 'licenceText'; licenceName: string }
  | { name: 'diagnostics' };
