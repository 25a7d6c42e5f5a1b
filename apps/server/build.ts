import process from 'node:process';
import { build } from 'esbuild';

await build({
  entryPoints: ['src/main.ts'],
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The queue's configuration loader reaches for TypeScript itself.
  external: ['graphile-worker'],
  // Bundled CommonJS libraries still ask for Node's own modules this way.
  banner: { js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url);' },
  logLevel: 'warning',
});
