import type { ReactElement } from 'react';
import type { Coordinates } from '../../../devices/LocationProvider';
import type { ColorToken } from '../../../theme/colors';
import type { Insets, Point, Size } from '../geometry';
import type { Projection } from './createProjection';

export const ROUTE_WIDTH_DP = 5;
export const CASING_WIDTH_DP = 9;

export interface MapLine {
  id: string;
  points: Coordinates[];
  color: ColorToken;
}

export interface MapPin {
  id: string;
  position: Coordinates;
  /** Moves the pin clear of its neighbours. */
  offset?: Point;
  /** A square of `sizeDp`. */
  content: ReactElement;
  sizeDp: number;
  /** A pin without one is hidden from screen readers. */
  label?: string;
  onPress?(): void;
}

export interface CoordinateRow {
  id: string;
  label: string;
  epochMs: number;
  position: Coordinates;
}

/** Where a map lies on the screen, and what it shows of the world. */
export interface MapFrame {
  size: Size;
  /** The edges that other views cover. */
  insets: Insets;
  /** The edges that `fitTo` stays clear of. */
  padding: Insets;
  fitTo: Coordinates[];
  projection: Projection;
}

/** What the basemap and the SVG view both draw. Later lines and pins lie on top. */
export interface MapContent {
  frame: MapFrame;
  lines: MapLine[];
  pins: MapPin[];
}
