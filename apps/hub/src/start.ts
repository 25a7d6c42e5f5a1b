// Enables V8's on-disk code cache, which applies only to modules that load afterwards, and then runs main.ts.
import module from 'node:module';

// Node 20 does not have enableCompileCache.
(module as { enableCompileCache?: () => void }).enableCompileCache?.();
void import('./main.js');
