import { clamp } from '../../../src/analysis/statistics';
import type { CameraGeometry } from '../../../src/devices/Camera';
import { paintCar } from './paintCar';
import type { Canvas2d } from './Picture';
import { RoadPainter } from './RoadPainter';

const VISIBLE_RANGE_M = 260;
const HORIZON_M = 5000;
const LANE_HALF_WIDTH_M = 1.7;
const LEFT_EDGE_M = -2.7;
const RIGHT_EDGE_M = 6.1;
/** Roadside objects stand at multiples of this distance. */
const SLOT_M = 4;
const SIGN_INTERVAL_SLOTS = 40;
const SIGN_SLOT = 11;
const TREE_COLORS = ['#4C7A55', '#5C8A5B', '#3F6D52'];

interface RoadScene {
  travelledM: number;
  leadDistanceM: number | null;
}

/** Paints the left lane of a straight Japanese road, seen from the dashboard. */
export function paintRoadScene(context: Canvas2d, geometry: CameraGeometry, scene: RoadScene): void {
  const painter = new RoadPainter(context, geometry);
  paintBackdrop(painter, geometry);
  painter.fillStrip('#8B9095', LEFT_EDGE_M - 0.5, RIGHT_EDGE_M + 0.5, 0, HORIZON_M);
  painter.fillStrip('#50575E', LEFT_EDGE_M, RIGHT_EDGE_M, 0, HORIZON_M);
  for (const edgeM of [-LANE_HALF_WIDTH_M, 3 * LANE_HALF_WIDTH_M]) {
    painter.fillStrip('#E9ECEE', edgeM - 0.07, edgeM + 0.07, 0, HORIZON_M);
  }
  const firstSlot = Math.floor(scene.travelledM / SLOT_M);
  for (let slot = firstSlot + VISIBLE_RANGE_M / SLOT_M; slot >= firstSlot; slot--) {
    const aheadM = slot * SLOT_M - scene.travelledM;
    context.globalAlpha = clamp((VISIBLE_RANGE_M - aheadM) / 80, 0, 1);
    paintSlot(painter, slot, aheadM);
  }
  context.globalAlpha = 1;
  if (scene.leadDistanceM !== null) paintCar(painter, scene.leadDistanceM);
}

function paintBackdrop(painter: RoadPainter, geometry: CameraGeometry): void {
  const { context } = painter;
  context.save();
  // The unit is a thousandth of the focal length, from the vanishing point.
  context.translate(geometry.principalPointXPx, geometry.principalPointYPx);
  context.scale(geometry.focalLengthPx / 1000, geometry.focalLengthPx / 1000);
  const sky = context.createLinearGradient(0, -520, 0, 0);
  sky.addColorStop(0, '#5E9BD3');
  sky.addColorStop(1, '#DCEBF3');
  painter.fillPath(sky, 'M-700 -700H700V0H-700Z');
  painter.fillPath('#8AA6C6', 'M-190 0Q20 -50 108 -168L126 -172L140 -167L158 -171Q250 -50 480 0Z');
  painter.fillPath(
    '#F7FAFC',
    'M108 -168L126 -172L140 -167L158 -171Q180 -142 204 -120L178 -128L168 -110L148 -128L132 -106L118 -127L96 -112L92 -127L66 -120Q90 -143 108 -168Z',
  );
  painter.fillPath('#7FA0A6', 'M-700 0V-70Q-520 -120 -360 -72T-60 -26Q120 -18 300 -44T700 -60V0Z');
  painter.fillPath('#688F80', 'M-700 0V-36Q-400 -62 -200 -24T160 -10Q420 -44 700 -24V0Z');
  painter.fillPath('#86A56C', 'M-700 -1H700V700H-700Z');
  context.restore();
}

function paintSlot(painter: RoadPainter, slot: number, aheadM: number): void {
  const farM = aheadM + SLOT_M;
  if (slot % 2 === 0)
    painter.fillStrip('#E9ECEE', LANE_HALF_WIDTH_M - 0.07, LANE_HALF_WIDTH_M + 0.07, aheadM, farM);
  if (slot % 4 === 0) paintTree(painter, slot, LEFT_EDGE_M - 4.5 - (slot % 7), aheadM);
  if (slot % 5 === 0) paintTree(painter, slot, RIGHT_EDGE_M + 5 + (slot % 9), aheadM);
  if (slot % SIGN_INTERVAL_SLOTS === SIGN_SLOT) paintSign(painter, aheadM);
  for (const railM of [LEFT_EDGE_M - 0.4, RIGHT_EDGE_M + 0.4]) {
    painter.paintUpright(railM, aheadM, () => painter.fillBox('#C9CFD3', [0, 0, 0.11, 0.78]));
    painter.fillPolygon('#F1F3F4', [
      [railM, 0.45, aheadM],
      [railM, 0.45, farM + 0.3],
      [railM, 0.75, farM + 0.3],
      [railM, 0.75, aheadM],
    ]);
  }
}

function paintTree(painter: RoadPainter, slot: number, rightM: number, aheadM: number): void {
  const crownM = 3 + (slot % 3) * 0.5;
  painter.paintUpright(rightM, aheadM, () => {
    painter.fillBox('#5B4A3C', [0, 0, 0.3, 2.4]);
    painter.fillBox(TREE_COLORS[slot % TREE_COLORS.length] ?? '', [0, 1.5, crownM, crownM * 1.25], crownM);
    painter.fillBox('#FFFFFF14', [crownM * 0.12, 1.5 + crownM * 0.5, crownM * 0.6, crownM * 0.65], crownM);
  });
}

/** Says in the picture itself, and so in every clip and screenshot, that the road is not real. */
function paintSign(painter: RoadPainter, aheadM: number): void {
  const { context } = painter;
  painter.paintUpright(0, aheadM, () => {
    painter.fillBox('#A9B1B7', [LEFT_EDGE_M - 0.9, 0, 0.24, 6.6]);
    painter.fillBox('#A9B1B7', [-2.6, 5.7, 2, 0.16]);
    painter.fillBox('#FFFFFF', [0, 4.9, 4.6, 1.9], 0.16);
    painter.fillBox('#1D5AA8', [0, 4.97, 4.46, 1.76], 0.12);
    context.scale(0.01, -0.01);
    context.fillStyle = '#FFFFFF';
    context.textAlign = 'center';
    context.font = '700 48px sans-serif';
    context.fillText('シミュレーション', 0, -594);
    context.font = '600 52px "Inter Variable", sans-serif';
    context.fillText('Simulated', 0, -526);
  });
}
