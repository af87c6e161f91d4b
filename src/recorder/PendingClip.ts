import type { Storage } from '../storage/openStorage';
import type { Clip } from '../storage/recordSchemas';
import { getClipKey } from '../storage/storageLayout';
import type { BufferDirectory } from './BufferDirectory';

/** A clip from its trigger until its final record is stored. Until then, its footage must be kept. */
export class PendingClip {
  private isStored = false;

  constructor(
    public clip: Clip,
    private readonly storage: Storage,
    private readonly directory: BufferDirectory,
  ) {}

  get isSettled(): boolean {
    return this.isStored && this.clip.state !== 'saving';
  }

  update(clip: Clip): void {
    this.clip = clip;
    this.isStored = false;
    this.store();
  }

  /** Does nothing once the latest record is stored; a failure is reported, and the next call tries again. */
  store(): void {
    const { clip, storage, directory } = this;
    if (this.isStored) return;
    // The marker comes first: it is one step, and it is in a different store from the record.
    if (clip.state === 'saving') directory.markTrigger(clip);
    this.isStored = storage.problems.attempt(getClipKey(clip.id), () => storage.clips.save(clip));
    if (this.isSettled) directory.unmarkTrigger(clip);
  }
}
