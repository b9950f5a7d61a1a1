// Bundles the backend with `contract/` inlined: npm does not pack workspaces.
import { build } from 'esbuild';
import manifest from '../package.json';

await build({
  entryPoints: {
    rates: 'backend/src/cli/main.ts',
    readerWorker: 'backend/src/sources/readerWorker.ts',
  },
  outdir: 'dist',
  chunkNames: 'chunks/[name]-[hash]',
  bundle: true,
  // Each command then loads only the libraries that it uses.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(manifest.dependencies),
  logLevel: 'warning',
});
