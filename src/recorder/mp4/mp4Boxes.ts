import type { FileReader } from '../../devices/FileStore';

export const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
/** Values of a box's size field with a special meaning (ISO/IEC 14496-12). */
const SIZE_TO_END_OF_FILE = 0;
const SIZE_IN_64_BITS = 1;

export type ByteSource = Pick<FileReader, 'sizeBytes' | 'read'>;

export interface Box {
  type: string;
  offsetBytes: number;
  contentOffsetBytes: number;
  endOffsetBytes: number;
}

/** Reads return views of `bytes`, not copies. */
export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    sizeBytes: bytes.length,
    read: (offsetBytes, lengthBytes) => bytes.subarray(offsetBytes, offsetBytes + lengthBytes),
  };
}

export function countBytes(parts: Uint8Array[]): number {
  return parts.reduce((sum, part) => sum + part.length, 0);
}

export function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(countBytes(parts));
  let offsetBytes = 0;
  for (const part of parts) {
    bytes.set(part, offsetBytes);
    offsetBytes += part.length;
  }
  return bytes;
}

/** `sizeBytes` includes the header. */
export function createBoxHeader(type: string, sizeBytes: number): Uint8Array {
  const header = new Uint8Array(BOX_HEADER_BYTES);
  new DataView(header.buffer).setUint32(0, sizeBytes);
  header.set(
    Array.from(type, (character) => character.charCodeAt(0)),
    4,
  );
  return header;
}

export function readView(source: ByteSource, offsetBytes: number, lengthBytes: number): DataView {
  const bytes = source.read(offsetBytes, lengthBytes);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** The boxes directly inside `parent`, or at the top level, up to the first one that is cut short. */
export function listBoxes(source: ByteSource, parent?: Box): Box[] {
  const limitBytes = parent?.endOffsetBytes ?? source.sizeBytes;
  const boxes: Box[] = [];
  let box = readBox(source, parent?.contentOffsetBytes ?? 0, limitBytes);
  while (box) {
    boxes.push(box);
    box = readBox(source, box.endOffsetBytes, limitBytes);
  }
  return boxes;
}

/** `path` names the box and its ancestors, as in `moov/trak/tkhd`. */
export function findBox(source: ByteSource, path: string): Box | null {
  let box: Box | undefined;
  for (const type of path.split('/')) {
    box = listBoxes(source, box).find((child) => child.type === type);
    if (!box) return null;
  }
  return box ?? null;
}

function readBox(source: ByteSource, offsetBytes: number, limitBytes: number): Box | null {
  const availableBytes = limitBytes - offsetBytes;
  if (availableBytes < BOX_HEADER_BYTES) return null;
  const header = readView(source, offsetBytes, Math.min(availableBytes, LARGE_BOX_HEADER_BYTES));
  let sizeBytes = header.getUint32(0);
  let headerBytes = BOX_HEADER_BYTES;
  if (sizeBytes === SIZE_TO_END_OF_FILE) {
    sizeBytes = availableBytes;
  } else if (sizeBytes === SIZE_IN_64_BITS && availableBytes >= LARGE_BOX_HEADER_BYTES) {
    sizeBytes = header.getUint32(8) * 2 ** 32 + header.getUint32(12);
    headerBytes = LARGE_BOX_HEADER_BYTES;
  }
  if (sizeBytes < headerBytes || sizeBytes > availableBytes) return null;
  return {
    type: String.fromCharCode(header.getUint8(4), header.getUint8(5), header.getUint8(6), header.getUint8(7)),
    offsetBytes,
    contentOffsetBytes: offsetBytes + headerBytes,
    endOffsetBytes: offsetBytes + sizeBytes,
  };
}
