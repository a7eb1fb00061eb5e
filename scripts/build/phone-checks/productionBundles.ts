import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCES = {
  ios: /^\/(dev|src\/services\/desktop|src\/.*\/testing)\//,
  android: /^\/(dev|src\/services\/desktop|src\/.*\/testing)\//,
  web: /^\/(dev|src\/services\/phone|src\/.*\/testing)\//,
};

/** The paths, from the project's root, of every module in a platform's source maps. */
function listSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .map((name) => readFileSync(path.join(bundleDirectory, name), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

export function checkProductionBundles(exportDirectory: string): void {
  for (const [platform, forbiddenPattern] of Object.entries(FORBIDDEN_SOURCES)) {
    const sources = listSources(path.join(exportDirectory, '_expo/static/js', platform));
    assert(sources.includes('/App.tsx'), `The ${platform} source maps do not list /App.tsx.`);
    const forbiddenSources = sources.filter((source) => forbiddenPattern.test(source));
    assert.deepEqual(forbiddenSources, [], `The ${platform} bundle holds ${forbiddenSources}.`);
  }
}
