import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const LARGE_TEXT_ALIASES = [
  { find: /^react-native$/, replacement: path.join(__dirname, 'page/largeTextRenderer.tsx') },
];

interface PageServer {
  url: string;
  close(): Promise<void>;
}

/** Builds the screenshot page with the preview's configuration and serves it. A bundle loads far faster than modules. */
export async function servePage(hasLargeText: boolean): Promise<PageServer> {
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'screenshots-'));
  const config = {
    configFile: path.join(__dirname, '../../dev/vite.config.mts'),
    root: path.join(__dirname, 'page'),
    resolve: { alias: hasLargeText ? LARGE_TEXT_ALIASES : [] },
    logLevel: 'error' as const,
    build: { outDir, emptyOutDir: true, reportCompressedSize: false, minify: false },
    preview: { port: 0 },
  };
  await build(config);
  const server = await preview(config);
  return {
    url: server.resolvedUrls?.local[0] ?? '',
    async close() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
