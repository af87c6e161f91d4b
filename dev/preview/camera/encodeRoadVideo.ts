import { BufferTarget, CanvasSource, Mp4OutputFormat, Output, QUALITY_HIGH } from 'mediabunny';
import { LANDSCAPE_GEOMETRY } from '../../fakes/FakeCamera';
import { paintRoadScene } from './paintRoadScene';
import { paintToCover, type Canvas2d } from './Picture';

const FRAME_INTERVAL_S = 1;
const SPEED_MPS = 11;
const LEAD_DISTANCE_M = 12;

/** Encodes the simulated road as an MP4 at one frame a second, which is enough for a screenshot. */
export async function encodeRoadVideo(durationMs: number): Promise<Uint8Array> {
  const geometry = LANDSCAPE_GEOMETRY;
  const canvas = new OffscreenCanvas(geometry.widthPx / 2, geometry.heightPx / 2);
  const source = new CanvasSource(canvas, { codec: 'vp9', bitrate: QUALITY_HIGH, latencyMode: 'realtime' });
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  output.addVideoTrack(source);
  await output.start();
  for (let timeS = 0; timeS < durationMs / 1000; timeS += FRAME_INTERVAL_S) {
    const scene = { travelledM: timeS * SPEED_MPS, leadDistanceM: LEAD_DISTANCE_M };
    paintToCover(
      { geometry, paint: (context: Canvas2d) => paintRoadScene(context, geometry, scene) },
      canvas,
    );
    await source.add(timeS, FRAME_INTERVAL_S);
  }
  await output.finalize();
  return new Uint8Array(target.buffer ?? []);
}
