import { createByteSource, findBox, readView } from './mp4Boxes';

/** MP4 counts seconds from the start of 1904. */
const MP4_EPOCH_MS = Date.UTC(1904, 0, 1);
const HEADER_BOX_PATHS = ['moov/mvhd', 'moov/trak/tkhd', 'moov/trak/mdia/mdhd'];
const VERSION_AND_FLAGS_BYTES = 4;

/** mediabunny always writes the current time, which for a recovered clip can be days after the recording. */
export function setCreationTime(mp4Bytes: Uint8Array, epochMs: number): void {
  const source = createByteSource(mp4Bytes);
  const timeS = Math.floor((epochMs - MP4_EPOCH_MS) / 1000);
  for (const path of HEADER_BOX_PATHS) {
    const box = findBox(source, path);
    if (!box) throw new Error(`The MP4 has no ${path} box.`);
    const content = readView(source, box.contentOffsetBytes, box.endOffsetBytes - box.contentOffsetBytes);
    const has64BitTimes = content.getUint8(0) === 1;
    if (has64BitTimes) content.setUint32(VERSION_AND_FLAGS_BYTES, Math.floor(timeS / 2 ** 32));
    content.setUint32(VERSION_AND_FLAGS_BYTES + (has64BitTimes ? 4 : 0), timeS % 2 ** 32);
  }
}
