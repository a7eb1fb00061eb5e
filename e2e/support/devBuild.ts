import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { DESKTOP_PORT } from '../../scripts/build/desktopServer';
import { test } from './fixtures';

const DEV_PORT = DESKTOP_PORT + 10;
const DEV_URL = `http://localhost:${DEV_PORT}`;
const SERVER_TIMEOUT_MS = 120_000;
const BUNDLE_TIMEOUT_MS = 600_000;

/** Requests the bundle once, so that Metro's first build does not count against a test's timeout. */
async function waitForBundle(): Promise<void> {
  await expect(() => fetch(DEV_URL)).toPass({ timeout: SERVER_TIMEOUT_MS });
  const html = await (await fetch(DEV_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  const response = await fetch(`${DEV_URL}${bundlePath}`);
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro could not build the development bundle: ${body}`);
}

/** As `test`, on the build that `npm run dev` serves, which has the stand-in depth scanner. */
export const devTest = test.extend<object, { devServerUrl: string }>({
  devServerUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first argument
    async ({}, runTests) => {
      const commandArguments = ['start', 'dev', '--web', '--offline', '--port', String(DEV_PORT)];
      const server = spawn(
        process.execPath,
        [require.resolve('expo/bin/cli'), ...commandArguments],
        {
          env: { ...process.env, BROWSER: 'none', CI: '1' },
          stdio: ['ignore', 'ignore', 'inherit'],
        },
      );
      const exit = once(server, 'exit');
      try {
        await waitForBundle();
        await runTests(DEV_URL);
      } finally {
        server.kill();
        await exit;
      }
    },
    { scope: 'worker', timeout: BUNDLE_TIMEOUT_MS },
  ],
  baseURL: ({ devServerUrl }, runTest) => runTest(devServerUrl),
});
