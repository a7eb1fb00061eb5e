import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const MACOS_CHROMIUM_PATH = '/Applications/Chromium.app/Contents/MacOS/Chromium';

function findChromium(): string | undefined {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? [...candidates, MACOS_CHROMIUM_PATH].find(existsSync);
}

const executablePath = findChromium();

/** Uses `CHROMIUM_PATH`, or else Chromium on `PATH`, or else an installed Google Chrome. */
export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  ...(executablePath ? { executablePath } : { channel: 'chrome' }),
  // WebGL without a GPU, and a generated picture in place of a camera.
  args: [
    '--use-angle=swiftshader',
    '--enable-unsafe-swiftshader',
    '--use-fake-device-for-media-stream',
  ],
};
