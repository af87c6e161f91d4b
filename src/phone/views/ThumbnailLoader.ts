import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import type { ErrorLog } from '../ErrorLog';
import { waitWithTimeout } from '../timers';

/** The largest thumbnail on screen, at three pixels to the point. */
const MAX_SIZE_PX = 480;
const LOAD_TIMEOUT_MS = 5_000;

/** iOS generates no thumbnail until the player has loaded its file. */
function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    if (player.status === 'readyToPlay') resolve();
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(error?.message));
    });
  });
}

async function generateThumbnail(uri: string, positionMs: number): Promise<VideoThumbnail | null> {
  const player = createVideoPlayer(uri);
  try {
    player.audioMixingMode = 'mixWithOthers';
    await waitWithTimeout(waitUntilReady(player), LOAD_TIMEOUT_MS, `${uri} to load`);
    const size = { maxWidth: MAX_SIZE_PX, maxHeight: MAX_SIZE_PX };
    const [thumbnail] = await player.generateThumbnailsAsync([positionMs / 1000], size);
    return thumbnail ?? null;
  } finally {
    player.release();
  }
}

/** Generates one thumbnail at a time, because a phone has only a few video decoders. */
export class ThumbnailLoader {
  private lastLoad: Promise<unknown> = Promise.resolve();

  constructor(private readonly errorLog: ErrorLog) {}

  /** Null when the video is unreadable, or when `signal` was aborted before its turn. */
  load(uri: string, positionMs: number, signal: AbortSignal): Promise<VideoThumbnail | null> {
    const thumbnail = this.lastLoad
      .then(() => (signal.aborted ? null : generateThumbnail(uri, positionMs)))
      .catch((error) => {
        this.errorLog.add('Thumbnail', error);
        return null;
      });
    this.lastLoad = thumbnail;
    return thumbnail;
  }
}
