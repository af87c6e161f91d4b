const HEADER_BYTES = 54;
const BYTES_PER_PIXEL = 3;
/** Stays far below the engine's limit on the number of arguments. */
const CHUNK_BYTES = 8_192;

/** A `data:` URI of a BMP, the simplest format that every platform shows. `pixels` are RGB from 0 to 1. */
export function encodeBitmapUri(pixels: Float32Array, widthPx: number, heightPx: number): string {
  const rowBytes = Math.ceil((widthPx * BYTES_PER_PIXEL) / 4) * 4;
  const bytes = new Uint8ClampedArray(HEADER_BYTES + rowBytes * heightPx);
  const header = new DataView(bytes.buffer);
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, HEADER_BYTES, true);
  header.setUint32(14, 40, true); // Information header size
  header.setInt32(18, widthPx, true);
  header.setInt32(22, heightPx, true);
  header.setUint16(26, 1, true); // Plane count
  header.setUint16(28, 8 * BYTES_PER_PIXEL, true);

  // BMP stores rows from the bottom up, and each pixel as blue, green, red.
  for (let y = 0; y < heightPx; y++) {
    let target = HEADER_BYTES + (heightPx - 1 - y) * rowBytes;
    for (let x = 0; x < widthPx; x++) {
      const source = (y * widthPx + x) * BYTES_PER_PIXEL;
      bytes[target++] = 255 * (pixels[source + 2] ?? 0);
      bytes[target++] = 255 * (pixels[source + 1] ?? 0);
      bytes[target++] = 255 * (pixels[source] ?? 0);
    }
  }

  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    binary += String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTES));
  }
  return `data:image/bmp;base64,${btoa(binary)}`;
}
