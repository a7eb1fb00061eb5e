import { test as baseTest, expect } from '@playwright/test';
import { installGlMonitor } from './glMonitor';

interface AppFixtures {
  /** Matches the console errors that a test provokes on purpose. Set it with `test.use`. */
  expectedConsoleError: RegExp | null;
  browserGuard: void;
}

/** Paper's TextInput requests the native animation driver on the web too, and has no option for it. */
const PAPER_WARNING = 'Animated: `useNativeDriver` is not supported';

/** Fails a test on a console warning or error, an uncaught exception or a request to another origin. */
export const test = baseTest.extend<AppFixtures>({
  expectedConsoleError: [null, { option: true }],
  browserGuard: [
    async ({ context, baseURL, expectedConsoleError }, runTest) => {
      const errors: string[] = [];
      const foreignUrls: string[] = [];
      context.on('console', (message) => {
        if (message.text().startsWith(PAPER_WARNING)) return;
        if (['warning', 'error'].includes(message.type())) errors.push(message.text());
      });
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
      context.on('request', (request) => {
        const { origin, protocol } = new URL(request.url());
        if (origin !== baseURL && /^(http|ws)/.test(protocol)) foreignUrls.push(request.url());
      });
      await installGlMonitor(context);
      await runTest();
      expect(
        errors.filter((error) => !expectedConsoleError?.test(error)),
        'console warnings and errors',
      ).toEqual([]);
      expect(foreignUrls, 'requests to another origin').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
