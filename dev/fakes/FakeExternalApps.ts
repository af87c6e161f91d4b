import type { ExternalApps } from '../../src/devices/ExternalApps';
import { FakeStream } from './FakeStream';

export class FakeExternalApps implements ExternalApps {
  readonly openedUrls: string[] = [];
  readonly sharedTexts: string[] = [];
  readonly sharedVideoPaths: string[] = [];
  readonly savedVideoPaths: string[] = [];
  /** Describes each successful call in one line. */
  readonly calls = new FakeStream<string>();
  /** While set, every method rejects with it. */
  error: Error | null = null;
  isPhotoLibraryPermitted = true;

  async openUrl(url: string): Promise<void> {
    this.logCall('Opened', this.openedUrls, url);
  }

  async shareText(text: string): Promise<void> {
    this.logCall('Shared', this.sharedTexts, text);
  }

  async shareVideo(filePath: string): Promise<void> {
    this.logCall('Shared', this.sharedVideoPaths, filePath);
  }

  async saveVideoToPhotoLibrary(filePath: string): Promise<'saved' | 'permissionDenied'> {
    if (!this.isPhotoLibraryPermitted) return 'permissionDenied';
    this.logCall('Exported', this.savedVideoPaths, filePath);
    return 'saved';
  }

  private logCall(action: string, log: string[], value: string): void {
    if (this.error) throw this.error;
    log.push(value);
    this.calls.emit(`${action} ${value}`);
  }
}
