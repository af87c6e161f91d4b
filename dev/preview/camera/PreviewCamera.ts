import type { FakeDevices } from '../../fakes/createFakeDevices';
import type { FakeStream } from '../../fakes/FakeStream';
import type { SimulatedDrive } from '../../simulation/SimulatedDrive';
import { paintRoadScene } from './paintRoadScene';
import type { Picture } from './Picture';

/** The picture behind the fake camera: the simulated road, or a video that replaces it. */
export class PreviewCamera {
  picture: Picture;
  /** Emits when the picture has a new frame. */
  readonly frames: FakeStream<void>;

  constructor(devices: FakeDevices, drive: SimulatedDrive) {
    const { geometry } = devices.camera;
    this.frames = drive.steps;
    this.picture = {
      geometry,
      paint: (context) =>
        paintRoadScene(context, geometry, {
          travelledM: drive.vehicle.distanceM,
          leadDistanceM: drive.leadDistanceM,
        }),
    };
  }
}
