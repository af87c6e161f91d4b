import type { FileStore } from '../../devices/FileStore';
import type { Clip } from '../../storage/recordSchemas';

export type ClipStatus = Clip['state'] | 'missing';

/** The clip's state, or `missing` when its video should exist and does not. */
export function getClipStatus(clip: Clip, files: FileStore): ClipStatus {
  return hasVideo(clip.state) && files.getSizeBytes(clip.filePath) === null ? 'missing' : clip.state;
}

export function hasVideo(status: ClipStatus): status is 'saved' | 'partial' {
  return status === 'saved' || status === 'partial';
}
