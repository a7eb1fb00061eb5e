/** Builds the installable desktop app into dist/. */
import { generateSW } from 'workbox-build';
import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'dist';

async function main(): Promise<void> {
  runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY]);
  const { count, size, warnings } = await generateSW({
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*'],
    // The default ignores node_modules, under which Expo exports the fonts and SQLite's module.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    swDest: `${OUTPUT_DIRECTORY}/service-worker.js`,
    navigateFallback: 'index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`The service worker holds ${count} files, ${(size / 1e6).toFixed(1)} MB.`);
}

void main();
