import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { checkHermesModules, type BundledModule } from './hermesModules';

const FORBIDDEN_SOURCES = {
  ios: /^\/(dev|src\/services\/desktop|src\/.*\/testing)\//,
  android: /^\/(dev|src\/services\/desktop|src\/.*\/testing)\//,
  web: /^\/(dev|src\/services\/phone|src\/.*\/testing)\//,
};

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

/** Every module in a platform's source maps. */
function listModules(bundleDirectory: string): BundledModule[] {
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .map((name) => JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')) as SourceMap)
    .flatMap(({ sources, sourcesContent }) =>
      sources.map((sourcePath, index) => ({
        path: sourcePath,
        source: sourcesContent[index] ?? '',
      })),
    );
}

export function checkProductionBundles(exportDirectory: string): void {
  for (const [platform, forbiddenPattern] of Object.entries(FORBIDDEN_SOURCES)) {
    const modules = listModules(path.join(exportDirectory, '_expo/static/js', platform));
    const sources = modules.map((bundledModule) => bundledModule.path);
    assert(sources.includes('/App.tsx'), `The ${platform} source maps do not list /App.tsx.`);
    const forbiddenSources = sources.filter((source) => forbiddenPattern.test(source));
    assert.deepEqual(forbiddenSources, [], `The ${platform} bundle holds ${forbiddenSources}.`);
    if (platform !== 'web') checkHermesModules(modules);
  }
}
