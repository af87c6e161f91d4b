import type { CameraGeometry } from '../../../src/devices/Camera';
import { CAMERA_HEIGHT_M } from '../../simulation/SimulatedDrive';
import type { Canvas2d } from './Picture';

/** Nothing nearer than this is in the frame. */
const NEAR_PLANE_M = 1;

/** Metres to the right of the camera, above the road, and ahead of the camera. */
type RoadPoint = [rightM: number, upM: number, aheadM: number];

/** Draws in road coordinates through the camera's pinhole model. */
export class RoadPainter {
  constructor(
    readonly context: Canvas2d,
    private readonly geometry: CameraGeometry,
  ) {}

  fillPolygon(color: string, points: RoadPoint[]): void {
    this.context.beginPath();
    for (const point of points) this.context.lineTo(...this.projectPoint(point));
    this.context.fillStyle = color;
    this.context.fill();
  }

  /** Fills a rectangle of the ground. */
  fillStrip(color: string, leftM: number, rightM: number, nearM: number, farM: number): void {
    this.fillPolygon(color, [
      [leftM, 0, nearM],
      [leftM, 0, farM],
      [rightM, 0, farM],
      [rightM, 0, nearM],
    ]);
  }

  /** Calls `paint` in the plane that faces the camera there: in metres, from the ground, with Y up. */
  paintUpright(rightM: number, aheadM: number, paint: () => void): void {
    if (aheadM < NEAR_PLANE_M) return;
    const pixelsPerM = this.geometry.focalLengthPx / aheadM;
    this.context.save();
    this.context.translate(...this.projectPoint([rightM, 0, aheadM]));
    this.context.scale(pixelsPerM, -pixelsPerM);
    paint();
    this.context.restore();
  }

  fillBox(
    color: string,
    [centreX, bottom, width, height]: [number, number, number, number],
    radius = 0,
  ): void {
    this.context.beginPath();
    this.context.roundRect(centreX - width / 2, bottom, width, height, radius);
    this.context.fillStyle = color;
    this.context.fill();
  }

  /** `path` is SVG path data. */
  fillPath(color: string | CanvasGradient, path: string): void {
    this.context.fillStyle = color;
    this.context.fill(new Path2D(path));
  }

  private projectPoint([rightM, upM, aheadM]: RoadPoint): [number, number] {
    const { focalLengthPx, principalPointXPx, principalPointYPx } = this.geometry;
    const pixelsPerM = focalLengthPx / Math.max(NEAR_PLANE_M, aheadM);
    return [
      principalPointXPx + rightM * pixelsPerM,
      principalPointYPx + (CAMERA_HEIGHT_M - upM) * pixelsPerM,
    ];
  }
}
