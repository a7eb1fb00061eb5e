import { build, type Platform } from 'esbuild';

/**
 * Returns one self-contained script, with its WebAssembly and fonts inlined. With `platform`
 * 'neutral', packages resolve to builds that need no browser globals.
 */
export async function bundleScript(
  entryPoint: string,
  platform: Platform = 'browser',
): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPoint],
    platform,
    bundle: true,
    write: false,
    minify: true,
    format: 'iife',
    // The oldest web view that Expo SDK 57 supports on iOS, and Chromium of the same age.
    target: ['safari16.4', 'chrome111'],
    loader: { '.wasm': 'binary', '.woff2': 'dataurl' },
    // manifold-3d imports these, and reads import.meta.url, only when it runs in Node.
    external: ['node:*'],
    logOverride: { 'empty-import-meta': 'silent' },
  });
  return outputFiles[0].text;
}
