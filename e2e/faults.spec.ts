import type { Page } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';
import { createWallsText } from '../src/engine/testing/wallsText';
import { crashPage } from './support/crashPage';
import { pickModelFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { pauseFirstParse } from './support/pauseParse';

const MODEL = { name: 'tower.ifc', content: createWallsText(3) };

async function startPausedParse(page: Page) {
  const { paused } = await pauseFirstParse(page);
  await page.goto('/');
  await pickModelFiles(page, MODEL);
  await paused;
}

async function expectPendingModelThatOpens(page: Page) {
  await expect(page.getByText('Not read yet.')).toBeVisible();
  await page.getByText(MODEL.name).click();
  await expect(page.getByRole('button', { name: '3 Walls' })).toBeVisible();
}

async function limitFreeSpace(page: Page, freeBytes: number) {
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  const { usage } = await session.send('Storage.getUsageAndQuota', { origin });
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + freeBytes });
}

test('a model is pending after the app is killed during its parse', async ({ page, context }) => {
  await startPausedParse(page);
  await crashPage(page);
  const nextPage = await context.newPage();
  await nextPage.goto('/');
  await expectPendingModelThatOpens(nextPage);
});

test('a model is pending after Cancel', async ({ page }) => {
  await startPausedParse(page);
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expectPendingModelThatOpens(page);
});

test('a model can be removed during its parse, and several then open at once', async ({ page }) => {
  await startPausedParse(page);
  await page.getByRole('button', { name: `Remove ${MODEL.name}` }).click();
  await expect(page.getByText('No models yet.')).toBeVisible();

  const bytes = strToU8(MODEL.content);
  // The zip has the name of its own first model, which replaces it.
  await pickModelFiles(page, MODEL, {
    name: 'a.ifc',
    content: zipSync({ 'a.ifc': bytes, 'b.ifc': bytes }),
  });
  await expect(page.getByText('Ready', { exact: true })).toHaveCount(3);
});

const LARGE_MODEL = { name: 'estate.ifc', content: createWallsText(20_000) };

for (const [step, sizeRatio] of [
  ['copy', 0.5],
  ['rows', 2.5],
] as const) {
  test(`a disk with no space for the ${step} of a model says so`, async ({ page }) => {
    await page.goto('/');
    await expect(page.getByText('No models yet.')).toBeVisible();
    await limitFreeSpace(page, LARGE_MODEL.content.length * sizeRatio);
    await pickModelFiles(page, LARGE_MODEL);
    await expect(page.getByText(/out of storage space/)).toBeVisible();
    await page.getByRole('button', { name: `Remove ${LARGE_MODEL.name}` }).click();
    await expect(page.getByText('No models yet.')).toBeVisible();
    await pickModelFiles(page, MODEL);
    await expect(page.getByRole('button', { name: '3 Walls' })).toBeVisible();
  });
}
