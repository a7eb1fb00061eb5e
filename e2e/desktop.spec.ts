import { startDesktopServer } from '../scripts/build/desktopServer';
import { createWallsText } from '../src/engine/testing/wallsText';
import { expectAccessible } from './support/accessibility';
import { dropFiles, getOverviewTab, openModelFile } from './support/files';
import { expect, test } from './support/fixtures';
import { pauseFirstParse } from './support/pauseParse';

const MODEL = { name: 'tower.ifc', content: createWallsText(3) };

test('a model sent to the app shows progress, then its schema and wall count', async ({ page }) => {
  const { resumeParse } = await pauseFirstParse(page);
  await page.goto('/');
  await expect(page.getByText('No models yet.')).toBeVisible();
  await dropFiles(page, MODEL);
  await expect(page.getByRole('progressbar')).toBeVisible();
  resumeParse();
  await expect(page.getByRole('button', { name: '3 Walls' })).toBeVisible();
  await expect(
    page.getByText('IFC4', { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
});

test('a double click on a model opens it in the window that it launches', async ({ page }) => {
  // Only the operating system can fill the real launch queue.
  await page.addInitScript(({ name, content }) => {
    const files = [{ getFile: async () => new File([content], name) }];
    const setConsumer = (consumer: (launchParams: object) => void) => consumer({ files });
    Object.defineProperty(window, 'launchQueue', { value: { setConsumer } });
  }, MODEL);
  await page.goto('/');
  await expect(page.getByRole('button', { name: '3 Walls' })).toBeVisible();
});

test('the manifest is valid, and sends model files to the running window', async ({ page }) => {
  await page.goto('/');
  const session = await page.context().newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const manifest = JSON.parse(data ?? '');
  expect(manifest).toMatchObject({
    display: 'standalone',
    launch_handler: { client_mode: 'focus-existing' },
  });
  expect(Object.values(manifest.file_handlers[0].accept).flat()).toEqual(
    expect.arrayContaining(['.ifc', '.ifczip', '.ifcxml', '.ids']),
  );
  for (const icon of manifest.icons) await expect(await page.request.get(icon.src)).toBeOK();
});

test('a second window waits, and takes over when the first closes', async ({ page, context }) => {
  await openModelFile(page, MODEL);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Lintel is open in another window.')).toBeVisible();
  await expectAccessible(secondPage);
  await page.close();
  await secondPage.getByText(MODEL.name).click();
  await expect(getOverviewTab(secondPage)).toBeVisible();
});

test("the app starts once a closed window's files are no longer locked", async ({
  page,
  context,
}) => {
  await openModelFile(page, MODEL);
  await page.goto('/manifest.json');
  const lockDatabaseFile = () =>
    page.evaluateHandle(async () => {
      const root = await navigator.storage.getDirectory();
      const { value: file } = await (await root.getDirectoryHandle('expo-sqlite')).values().next();
      return (file as FileSystemFileHandle).createWritable();
    });
  await expect(lockDatabaseFile).toPass();

  const nextPage = await context.newPage();
  await nextPage.goto('/');
  await nextPage.waitForEvent('load');
  await page.close();
  await expect(nextPage.getByText(MODEL.name)).toBeVisible();
});

test.describe('the content security policy', () => {
  test.use({ expectedConsoleError: /Content Security Policy/ });

  test('stops a request to another origin', async ({ page }) => {
    const { server, url } = await startDesktopServer(0);
    try {
      await page.goto('/');
      const request = page.evaluate((otherUrl) => fetch(otherUrl, { mode: 'no-cors' }), url);
      await expect(request).rejects.toThrow('Failed to fetch');
    } finally {
      server.close();
    }
  });
});
