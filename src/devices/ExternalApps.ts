/** Hands data to other apps. Each method rejects when no app can take it. */
export interface ExternalApps {
  /** Opens a `tel:` URL in the dialler or an `https:` URL in the browser. */
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** `filePath` is a `FileStore` path. */
  shareVideo(filePath: string): Promise<void>;
  saveVideoToPhotoLibrary(filePath: string): Promise<'saved' | 'permissionDenied'>;
}
