/// <reference types="vite/client" />
import { loadAndCompile, loadLiteRt } from '@litertjs/core';
import runtimeSource from '@litertjs/core/wasm/litert_wasm_internal.js?raw';
import runtimeWasmUrl from '@litertjs/core/wasm/litert_wasm_internal.wasm?url';
import modelUrl from '../../../assets/model/vehicle-detector.tflite?url';
import type { CropWindow, DetectionFrame } from '../../../src/devices/Detection';
import { LiteRtDetector } from '../../detector/LiteRtDetector';

export interface DetectorRequest {
  bitmap: ImageBitmap;
  crop: CropWindow;
  timestampMs: number;
}

/** The first message, with a null frame, says that the model has loaded. */
export type DetectorResponse = { frame: DetectionFrame | null } | { errorMessage: string };

async function loadDetector(): Promise<LiteRtDetector> {
  // LiteRT.js loads its runtime with importScripts, which a module worker refuses.
  const importScripts = (): void => globalThis.eval(runtimeSource);
  Object.assign(globalThis, { importScripts, Module: { locateFile: () => runtimeWasmUrl } });
  await loadLiteRt('litert_wasm_internal.js');
  return new LiteRtDetector(await loadAndCompile(modelUrl, { accelerator: 'wasm' }));
}

const detectorLoading = loadDetector();
const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext('2d', { willReadFrequently: true }) as OffscreenCanvasRenderingContext2D;

async function detect({ bitmap, crop, timestampMs }: DetectorRequest): Promise<DetectionFrame> {
  const { width: widthPx, height: heightPx } = bitmap;
  Object.assign(canvas, { width: widthPx, height: heightPx });
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  const pixels = context.getImageData(0, 0, widthPx, heightPx).data;
  return (await detectorLoading).detect({ widthPx, heightPx, pixels }, crop, timestampMs);
}

function respond(work: Promise<DetectionFrame | null>): void {
  work.then(
    (frame) => postMessage({ frame } satisfies DetectorResponse),
    (error: Error) => postMessage({ errorMessage: error.message } satisfies DetectorResponse),
  );
}

respond(detectorLoading.then(() => null));
addEventListener('message', (event: MessageEvent<DetectorRequest>) => respond(detect(event.data)));
