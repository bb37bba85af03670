import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { build, createServer, type InlineConfig, preview, type ViteDevServer } from 'vite';

/** React Native libraries ship `.web.*` variants of their own files. The app has none. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export interface RunningPreview {
  url: string;
  stop(): Promise<void>;
}

function createViteConfig(apiUrl: string, port: number): InlineConfig {
  const define = { __DEV__: 'false', global: 'globalThis' };
  const server = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {
      '/api/': { target: apiUrl, ws: true, rewrite: (path: string) => path.replace(/^\/api/, '') },
    },
  };
  return {
    configFile: false,
    root: resolve(import.meta.dirname, '../preview'),
    logLevel: 'error',
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, transform: { define } },
    },
    server,
    preview: server,
  };
}

function getLocalUrl({ resolvedUrls }: Pick<ViteDevServer, 'resolvedUrls'>): string {
  return resolvedUrls?.local[0] ?? '';
}

/** Serves the preview from source, and reloads it when a file changes. */
export async function startPreview(apiUrl: string, port: number): Promise<RunningPreview> {
  const server = await createServer(createViteConfig(apiUrl, port));
  await server.listen();
  return { url: getLocalUrl(server), stop: () => server.close() };
}

/** Bundles the preview once and serves it on a free port, for tests and screenshots. */
export async function startBundledPreview(apiUrl: string): Promise<RunningPreview> {
  const outDir = await mkdtemp(join(tmpdir(), 'quotepin-preview-'));
  const config = {
    ...createViteConfig(apiUrl, 0),
    build: { outDir, minify: false, reportCompressedSize: false },
  };
  await build(config);
  const server = await preview(config);
  return {
    url: getLocalUrl(server),
    async stop() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
