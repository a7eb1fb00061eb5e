import { expect, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

export interface TestFile {
  name: string;
  content: string | Uint8Array;
}

export const SAMPLE_HOUSE_PATH = 'src/assets/samples/sample-house.ifc';

async function toPayload(file: string | TestFile) {
  const { name, content } =
    typeof file === 'string'
      ? { name: file.split('/').at(-1) ?? file, content: await readFile(file) }
      : file;
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

/** Clicks `button` and answers the file picker that it opens. A string is a path. */
export async function chooseFiles(button: Locator, ...files: (string | TestFile)[]): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  const arePaths = files.every((file) => typeof file === 'string');
  await chooser.setFiles(arePaths ? files : await Promise.all(files.map(toPayload)));
}

/** Picks files through the Library's Open File button, and does not wait for the result. */
export function pickModelFiles(page: Page, ...files: (string | TestFile)[]): Promise<void> {
  return chooseFiles(page.getByRole('button', { name: 'Open File' }).first(), ...files);
}

export function getOverviewTab(page: Page): Locator {
  return page.getByRole('tab', { name: 'Overview' });
}

/** Loads the app, opens a model through Open File, and waits for its tabs. */
export async function openModelFile(
  page: Page,
  file: string | TestFile = SAMPLE_HOUSE_PATH,
): Promise<void> {
  await page.goto('/');
  await pickModelFiles(page, file);
  await expect(getOverviewTab(page)).toBeVisible();
}

/** Drops files on the window, which takes the same path through the app as a double click. */
export async function dropFiles(page: Page, ...files: (string | TestFile)[]): Promise<void> {
  const payloads = await Promise.all(files.map(toPayload));
  const dataTransfer = await page.evaluateHandle(
    (encodedFiles) => {
      const transfer = new DataTransfer();
      for (const { name, base64 } of encodedFiles) {
        const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
        transfer.items.add(new File([bytes], name));
      }
      return transfer;
    },
    payloads.map(({ name, buffer }) => ({ name, base64: buffer.toString('base64') })),
  );
  await page.dispatchEvent('body', 'dragover', { dataTransfer });
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

/** Clicks `button` and returns the file that the app then saves. */
export async function captureDownload(button: Locator): Promise<{ name: string; content: Buffer }> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}
