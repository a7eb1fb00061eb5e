import { readFileSync } from 'node:fs';
import { defineConfig, type Plugin } from 'vitest/config';

/** Loads a `.wasm` import as bytes, as esbuild's `binary` loader does for the engine bundle. */
const wasmBytesPlugin: Plugin = {
  name: 'wasm-bytes',
  enforce: 'pre',
  load(modulePath: string): string | null {
    if (!modulePath.endsWith('.wasm')) return null;
    const base64 = readFileSync(modulePath, 'base64');
    return `export default new Uint8Array(Buffer.from('${base64}', 'base64'));`;
  },
};

export default defineConfig({
  plugins: [wasmBytesPlugin],
  test: {
    include: ['{src,scripts,dev,targets,plugins}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/*.phone.test.*'],
    testTimeout: 60_000,
    server: { deps: { inline: [/\.wasm$/] } },
  },
});
