/** MMKV and VisionCamera take file system paths, where expo-file-system gives `file:` URIs. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, '').replace(/\/$/, ''));
}
