import path from 'node:path';
import { defineConfig } from 'vite';

/** Libraries such as react-native-svg ship their browser code in `.web.js` files. The app has none. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: path.join(import.meta.dirname, '../node_modules/.vite'),
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: {
    // The scan misses the detector worker's import, and finding it later would reload the page.
    include: ['@litertjs/core'],
    rolldownOptions: { resolve: { extensions: EXTENSIONS } },
  },
  server: { fs: { allow: ['..'] } },
});
