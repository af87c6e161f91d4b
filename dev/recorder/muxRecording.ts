import { BufferTarget, type EncodedPacket, type IsobmffOutputFormatOptions } from 'mediabunny';
import {
  concatenateBytes,
  createByteSource,
  findBox,
  listBoxes,
  readView,
  type Box,
} from '../../src/recorder/mp4/mp4Boxes';
import { Mp4Muxer } from '../../src/recorder/mp4/Mp4Muxer';
import type { PacketSource } from './PacketSource';

/** The default `movieFragmentInterval` of the iOS recorder. */
const FRAGMENT_DURATION_MS = 10_000;

/** A regular MP4 of the source from its key frame at `startMs` to `endMs`; null without a frame. */
export function muxRecording(
  source: PacketSource,
  startMs: number,
  endMs: number,
): Promise<Uint8Array | null> {
  return muxPackets(source, source.getPackets(startMs, endMs), startMs);
}

/**
 * The complete fragments up to `endMs` in QuickTime's layout: the first one's samples are in `moov`, and the
 * others in `moof` boxes. Null before the first is complete.
 */
export async function muxFragmentedRecording(
  source: PacketSource,
  startMs: number,
  endMs: number,
): Promise<Uint8Array | null> {
  const fragmentCount = Math.floor((endMs - startMs) / FRAGMENT_DURATION_MS);
  const secondFragmentMs = source.getNextKeyFrameMs(startMs + FRAGMENT_DURATION_MS) ?? endMs;
  const head =
    fragmentCount > 0 ? await muxRecording(source, startMs, Math.min(secondFragmentMs, endMs)) : null;
  const laterPackets = source.getPackets(secondFragmentMs, startMs + fragmentCount * FRAGMENT_DURATION_MS);
  const options = { fastStart: 'fragmented', minimumFragmentDuration: FRAGMENT_DURATION_MS / 1000 } as const;
  const tail = await muxPackets(source, laterPackets, startMs, options);
  return head && tail ? appendFragments(head, tail) : head;
}

async function muxPackets(
  source: PacketSource,
  packets: EncodedPacket[],
  startMs: number,
  options: IsobmffOutputFormatOptions = { fastStart: false },
): Promise<Uint8Array | null> {
  if (packets.length === 0) return null;
  const keyFrameS = (packets[0] as EncodedPacket).timestamp;
  const target = new BufferTarget();
  const muxer = new Mp4Muxer(source.format, target, options);
  await muxer.start();
  for (const packet of packets) {
    // A real encoder would not refer to frames before the recording, as the source's open GOP does.
    if (packet.timestamp >= keyFrameS) await muxer.addPacket(packet, packet.timestamp * 1000 - startMs);
  }
  await muxer.finalize();
  return target.buffer && new Uint8Array(target.buffer);
}

/** `head` ends with its `moov`, which gains the `mvex` box that announces the fragments of `tail`. */
function appendFragments(head: Uint8Array, tail: Uint8Array): Uint8Array {
  const movie = findBox(createByteSource(head), 'moov') as Box;
  const movieExtends = findBox(createByteSource(tail), 'moov/mvex') as Box;
  const fragmentBoxes = listBoxes(createByteSource(tail)).filter(
    ({ type }) => type === 'moof' || type === 'mdat',
  );
  const parts = [movieExtends, ...fragmentBoxes].map((box) =>
    tail.subarray(box.offsetBytes, box.endOffsetBytes),
  );
  const bytes = concatenateBytes([head, ...parts]);
  const movieSize = readView(createByteSource(bytes), movie.offsetBytes, 4);
  movieSize.setUint32(0, movieSize.getUint32(0) + movieExtends.endOffsetBytes - movieExtends.offsetBytes);
  return bytes;
}
