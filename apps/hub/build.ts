import { join } from 'node:path';
import process from 'node:process';
import { build } from 'esbuild';

const outdir = process.argv[2] ?? join(import.meta.dirname, 'dist');

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/admin.ts'],
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // libsql is native code, and zigbee-herdsman depends on a GPL-3.0 package that our bundle must not hold.
  external: ['libsql', 'zigbee-herdsman', 'zigbee-herdsman-converters'],
  // The bundled CommonJS packages ask for Node's own modules with require().
  banner: { js: `import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);` },
  logLevel: 'warning',
});
