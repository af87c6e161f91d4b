const TOOLING_PATTERN = /^(dev|tools|e2e)\/|(^|\/)testing\/|\.test\.tsx?$/;

/** The sources of a release bundle that are dev tooling or tests. Paths are relative to the project root. */
export function findToolingSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter((source) => !source.startsWith('node_modules/') && TOOLING_PATTERN.test(source));
}
