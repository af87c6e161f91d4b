import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import collisionTone from '../../../assets/tones/collision.wav';
import noticeTone from '../../../assets/tones/notice.wav';
import recordTone from '../../../assets/tones/record.wav';
import warningTone from '../../../assets/tones/warning.wav';
import type { Tone } from '../../devices/Speaker';
import type { Playback } from './Playback';

function loadTone(assetId: number): AudioPlayer {
  // Otherwise iOS deactivates the audio session 100 ms after the tone, which cuts the speech that follows.
  return createAudioPlayer(assetId, { keepAudioSessionActive: true });
}

/** Loads all four tones together, so that a drive's opening tone prepares the warnings. */
export class TonePlayer {
  private readonly players: Record<Tone, AudioPlayer> = {
    collision: loadTone(collisionTone),
    warning: loadTone(warningTone),
    notice: loadTone(noticeTone),
    record: loadTone(recordTone),
  };

  async start(tone: Tone, playback: Playback): Promise<void> {
    const player = this.players[tone];
    // A player stays at the end of its tone. One that has never played may not be loaded enough to seek.
    if (player.currentTime > 0) await player.seekTo(0);
    if (playback.isOver) return;

    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) playback.fail(new Error(`Tone ${tone} failed: ${status.error}`));
      else if (status.didJustFinish) playback.finish();
    });
    playback.addCleanup(() => {
      subscription.remove();
      // Also after the end: Android would resume playing on the next seek.
      player.pause();
    });
    player.play();
  }
}
