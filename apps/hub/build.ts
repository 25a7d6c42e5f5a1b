import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import process from 'node:process';
import { build } from 'esbuild';

const outdir = process.argv[2] ?? join(import.meta.dirname, 'dist');

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/start.ts', 'src/main.ts', 'src/admin.ts'],
  outdir,
  bundle: true,
  platform: 'node',
  // The Zigbee libraries are CommonJS. Importing them from an ES module parses them twice, which slows a restart.
  format: 'cjs',
  supported: { 'dynamic-import': false },
  target: 'node20',
  // libsql is native code, and zigbee-herdsman depends on a GPL-3.0 package that our bundle must not hold.
  external: [
    'libsql',
    'zigbee-herdsman',
    'zigbee-herdsman-converters',
    './main.js',
  ],
  logLevel: 'warning',
});
await writeFile(join(outdir, 'package.json'), JSON.stringify({ type: 'commonjs' }));
