import { startDesktopServer } from '../scripts/build/desktopServer';
import { captureDownload, pickModelFiles, SAMPLE_HOUSE_PATH } from './support/files';
import { expect, test } from './support/fixtures';

/** Serves the build from a server of the test's own, which the test can stop. */
const ownServerTest = test.extend<{ ownServer: { url: string; stopServer(): void } }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first argument
  async ownServer({}, runTest) {
    const { server, url } = await startDesktopServer(0);
    const stopServer = () => server.close().closeAllConnections();
    await runTest({ url, stopServer });
    stopServer();
  },
  baseURL: ({ ownServer }, runTest) => runTest(ownServer.url),
});

ownServerTest(
  'with no network, the app starts, and opens, audits and exports a model',
  async ({ page, context, ownServer }) => {
    await page.goto('/');
    await expect(page.getByText('No models yet.')).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
      .toBe('activated');
    ownServer.stopServer();
    await context.setOffline(true);
    const failedUrls: string[] = [];
    context.on('requestfailed', (request) => failedUrls.push(request.url()));

    await page.reload();
    await pickModelFiles(page, SAMPLE_HOUSE_PATH);
    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('button', { name: 'Audit' }).click();
    await expect(page.getByText('Every GUID is unique')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Export' }).click();
    const { content } = await captureDownload(
      page.getByRole('button', { name: /^Export( CSV)?$/ }),
    );
    expect(content.toString()).toContain('guid,type,name,storey');
    expect(failedUrls).toEqual([]);
  },
);
