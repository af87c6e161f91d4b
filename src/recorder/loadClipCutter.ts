type ClipCutter = typeof import('./cutClip');

let clipCutter: Promise<ClipCutter> | undefined;

/** The only way into mediabunny, which is too large to evaluate before the first screen. */
export function loadClipCutter(): Promise<ClipCutter> {
  return (clipCutter ??= import('./cutClip'));
}
