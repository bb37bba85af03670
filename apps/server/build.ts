import { build } from 'esbuild';

import packageJson from './package.json';

// The workspace packages are TypeScript source, so they are bundled. Every other dependency is not.
const externalPackages = Object.keys(packageJson.dependencies).filter(
  name => !name.startsWith('@quotepin/')
);

await build({
  // A `*.child.ts` file is the entry point of a child process or a worker thread.
  entryPoints: ['src/main.ts', 'src/worker.ts', 'src/**/*.child.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: externalPackages,
  logLevel: 'info',
});
