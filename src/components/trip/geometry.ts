/** In dp, from the top left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Closer vertices do not change the picture. */
const MIN_VERTEX_SPACING_DP = 0.75;

export function getDistanceDp(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** An SVG path through `points`. A single point gives a dot when the line cap is round. */
export function createLinePath(points: Point[]): string {
  const vertices: string[] = [];
  let previous: Point | undefined;
  points.forEach((point, index) => {
    if (previous && index < points.length - 1 && getDistanceDp(previous, point) < MIN_VERTEX_SPACING_DP)
      return;
    vertices.push(`${Math.round(point.x * 10) / 10} ${Math.round(point.y * 10) / 10}`);
    previous = point;
  });
  if (vertices.length === 0) return '';
  return `M${vertices.join('L')}${vertices.length === 1 ? 'h0' : ''}`;
}

/** The closed SVG path between a left-to-right line and the horizontal at `baselineY`. */
export function createAreaPath(points: Point[], baselineY: number): string {
  const [first] = points;
  return first ? `${createLinePath(points)}V${baselineY}H${first.x}Z` : '';
}
