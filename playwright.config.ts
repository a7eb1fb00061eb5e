import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/support/chromium';
import { DESKTOP_PORT } from './scripts/build/desktopServer';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${DESKTOP_PORT}`,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run -s serve',
    port: DESKTOP_PORT,
    reuseExistingServer: !process.env.CI,
  },
});
