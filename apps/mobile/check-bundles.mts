// Fails the build if the source map of an exported bundle lists a development or test module.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const ENTRY_SOURCE = '/apps/mobile/index.ts';
const FORBIDDEN_SOURCE = /^\/(?:dev|e2e|bench|apps\/mobile\/src\/test)\//;

function readExportedJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(new URL(`dist/${path}`, import.meta.url), 'utf8'));
}

const { fileMetadata } = readExportedJson<{ fileMetadata: Record<'ios' | 'android', { bundle: string }> }>('metadata.json');

for (const { bundle } of [fileMetadata.ios, fileMetadata.android]) {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  // Guards the check below, which would match nothing if the paths had another root.
  assert.ok(sources.includes(ENTRY_SOURCE), `The sources of ${bundle} do not include ${ENTRY_SOURCE}`);
  const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE.test(source));
  assert.equal(forbiddenSources.length, 0, `${bundle} contains development modules: ${forbiddenSources.join(', ')}`);
}
