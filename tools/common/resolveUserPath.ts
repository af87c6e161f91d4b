import path from 'node:path';

/** npm runs scripts from the project's root, but a typed path is relative to where the user stands. */
export function resolveUserPath(typedPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', typedPath);
}
