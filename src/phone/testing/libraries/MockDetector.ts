import type { TensorflowModelDelegate } from 'react-native-fast-tflite';
import type { ResizerOptions } from 'react-native-vision-camera-resizer';
import { projectVehicle } from '../../../../dev/simulation/scene/projectVehicle';
import { VEHICLE_SIZES } from '../../../../dev/simulation/scene/SceneVehicle';
import { RADIANS_PER_DEGREE } from '../../../analysis/units';
import {
  MODEL_CLASSES,
  MODEL_INPUT_HEIGHT_PX,
  MODEL_INPUT_LENGTH,
  MODEL_INPUT_WIDTH_PX,
} from '../../../analysis/vision/detector/modelShape';
import type { Box } from '../../../devices/Detection';
import type { Hardware } from '../Hardware';
import type { MockFrame, MockVisionCamera } from './MockVisionCamera';

const STRIPE_WIDTH_PX = 12;
const CAR_SCORE = 0.7;
/** The clockwise turn that the resizer's shader applies, by `Frame.orientation`. */
const SHADER_ROTATIONS_DEG = { up: 0, right: 90, down: 180, left: 270 };

/** Red and blue hold each pixel's position in the frame, and green stripes give it daylight's contrast. */
function drawPositions({ width, height }: ResizerOptions): Float32Array {
  const pixels = new Float32Array(width * height * 3);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      pixels[index++] = x / width;
      pixels[index++] = x % (2 * STRIPE_WIDTH_PX) < STRIPE_WIDTH_PX ? 0.2 : 0.8;
      pixels[index++] = y / height;
    }
  }
  return pixels;
}

class MockResizer {
  isDisposed = false;
  private isOutputInUse = false;
  private pixels: Float32Array | undefined;

  constructor(
    readonly options: ResizerOptions,
    private readonly detector: MockDetector,
  ) {}

  resize(frame: MockFrame): object {
    if (this.detector.resizeError) throw this.detector.resizeError;
    if (this.isDisposed || frame.isDisposed || this.isOutputInUse) throw new Error('The resizer was misused');
    const isUpright = SHADER_ROTATIONS_DEG[frame.orientation] === frame.uprightRotationDeg;
    if (!isUpright) throw new Error('The resized frame would not be upright');
    this.isOutputInUse = true;
    const { buffer } = (this.pixels ??= drawPositions(this.options));
    return { getPixelBuffer: () => buffer, dispose: () => (this.isOutputInUse = false) };
  }

  dispose(): void {
    this.isDisposed = true;
  }
}

/** Sees the simulated lead in the part of the frame that its input's pixels come from. */
class MockModel {
  constructor(
    readonly delegates: TensorflowModelDelegate[],
    private readonly detector: MockDetector,
  ) {}

  runSync([input]: [ArrayBuffer]): ArrayBuffer[] {
    const pixels = new Float32Array(input);
    if (pixels.length !== MODEL_INPUT_LENGTH) throw new Error(`The input has ${pixels.length} values`);
    const [left = 0, , top = 0, secondLeft = 0] = pixels;
    const width = (secondLeft - left) * MODEL_INPUT_WIDTH_PX;
    const height = ((pixels[MODEL_INPUT_WIDTH_PX * 3 + 2] ?? 0) - top) * MODEL_INPUT_HEIGHT_PX;

    const lead = this.detector.projectLead();
    const boxes = lead
      ? [
          (lead.left - left) / width,
          (lead.top - top) / height,
          (lead.right - left) / width,
          (lead.bottom - top) / height,
        ]
      : [0, 0, 0, 0];
    const scores = MODEL_CLASSES.map((name) => (lead && name === 'car' ? CAR_SCORE : 0));
    return [new Float32Array(boxes).buffer, new Float32Array(scores).buffer];
  }
}

/** react-native-vision-camera-resizer, react-native-fast-tflite and expo-asset. */
export class MockDetector {
  readonly resizers: MockResizer[] = [];
  resizeError: Error | null = null;

  readonly isResizerAvailable = jest.fn(() => true);
  readonly createResizer = async (options: ResizerOptions): Promise<MockResizer> => {
    const resizer = new MockResizer(options, this);
    this.resizers.push(resizer);
    return resizer;
  };
  readonly loadTensorflowModel = jest.fn(
    async (_source: unknown, delegates: TensorflowModelDelegate[]) => new MockModel(delegates, this),
  );
  readonly Asset = {
    fromModule: () => ({
      downloadAsync: async () => ({ uri: 'model', localUri: 'file:///cache/model.tflite' }),
    }),
  };

  constructor(
    private readonly hardware: Hardware,
    private readonly camera: MockVisionCamera,
  ) {}

  /** The true box of the lead vehicle in the latest frame. */
  projectLead(): Box | null {
    const distanceM = this.hardware.drive.leadDistanceM;
    if (distanceM === null || !this.camera.lastFrame) return null;
    const frame = this.camera.lastFrame;
    const [width, height] =
      frame.uprightRotationDeg % 180 === 0 ? [frame.width, frame.height] : [frame.height, frame.width];
    const halfAngleRad = (this.hardware.fieldOfViewDeg * RADIANS_PER_DEGREE) / 2;
    const geometry = {
      widthPx: width,
      heightPx: height,
      focalLengthPx: Math.max(width, height) / 2 / Math.tan(halfAngleRad),
      principalPointXPx: width / 2,
      principalPointYPx: height / 2,
    };
    return projectVehicle({ distanceM, leftM: 0, size: VEHICLE_SIZES.car }, { geometry });
  }
}
