/** Builds the installable desktop app into dist/. */
import { execSync } from 'node:child_process';
import { generateSW } from 'workbox-build';

const OUTPUT_DIRECTORY = 'dist';

async function main(): Promise<void> {
  execSync(`npx expo export --platform web --output-dir ${OUTPUT_DIRECTORY}`, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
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
