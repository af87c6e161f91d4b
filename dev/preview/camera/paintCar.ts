import { VEHICLE_SIZES } from '../../simulation/scene/SceneVehicle';
import type { RoadPainter } from './RoadPainter';

/** The size that the drawing's coordinates assume. */
const DRAWN_WIDTH_M = 1.7;
const DRAWN_HEIGHT_M = 1.5;

/** Paints a hatchback from behind, filling the box that the simulated detector reports for it. */
export function paintCar(painter: RoadPainter, distanceM: number): void {
  painter.fillStrip('#1B212666', -0.92, 0.92, distanceM - 0.25, distanceM + 3.8);
  painter.paintUpright(0, distanceM, () => {
    const { widthM, heightM } = VEHICLE_SIZES.car;
    painter.context.scale(widthM / DRAWN_WIDTH_M, heightM / DRAWN_HEIGHT_M);
    painter.fillBox('#171B1F', [0, 0.12, 1.4, 0.3]);
    for (const side of [-1, 1]) {
      painter.fillBox('#0F1214', [side * 0.7, 0, 0.24, 0.5], 0.06);
      painter.fillBox('#C5CCD1', [side * 0.82, 1.02, 0.15, 0.09], 0.035);
    }
    painter.fillPath(
      '#EEF1F3',
      'M-.78 .24Q-.85 .24 -.85 .36V.8Q-.85 .94 -.78 1.02L-.64 1.4Q-.6 1.5 -.46 1.5H.46Q.6 1.5 .64 1.4L.78 1.02Q.85 .94 .85 .8V.36Q.85 .24 .78 .24Z',
    );
    painter.fillPath(
      '#22303A',
      'M-.62 1.03Q-.68 1.03 -.66 1.09L-.56 1.36Q-.54 1.4 -.48 1.4H.48Q.54 1.4 .56 1.36L.66 1.09Q.68 1.03 .62 1.03Z',
    );
    painter.fillPath('#FFFFFF1F', 'M-.4 1.03L-.12 1.4H.14L-.14 1.03Z');
    painter.fillBox('#B5232F', [0, 1.42, 0.3, 0.03], 0.015);
    painter.fillBox('#D3D9DD', [0, 0.28, 1.7, 0.27], 0.06);
    painter.fillBox('#2A3035', [0, 0.22, 1.5, 0.13], 0.05);
    painter.fillBox('#AEB6BC', [0, 0.83, 0.6, 0.025], 0.012);
    for (const side of [-1, 1]) {
      painter.fillBox('#B5232F', [side * 0.64, 0.77, 0.38, 0.15], 0.05);
      painter.fillBox('#FF6B63', [side * 0.64, 0.85, 0.3, 0.035], 0.017);
      painter.fillBox('#B5232F', [side * 0.68, 0.4, 0.16, 0.035], 0.015);
    }
    painter.fillBox('#9AA3AA', [0, 0.59, 0.35, 0.185], 0.025);
    painter.fillBox('#FFFFFF', [0, 0.6, 0.33, 0.165], 0.02);
    painter.fillBox('#2F6B4F', [0, 0.715, 0.15, 0.025], 0.01);
    painter.fillBox('#2F6B4F', [0, 0.625, 0.23, 0.06], 0.01);
  });
}
