import type { Page } from '@playwright/test';
import { createWallsText } from '../src/engine/testing/wallsText';
import { expectAccessible } from './support/accessibility';
import { getOverviewTab, openModelFile, pickModelFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { getButton, HOUSE_FILE, PHONE_VIEWPORT } from './support/house';

const EMPTY_MESSAGE = 'No models yet. Open an .ifc file or scan a room.';

test.use({ viewport: PHONE_VIEWPORT });

async function addHouseToLibrary(page: Page) {
  await openModelFile(page, HOUSE_FILE);
  await getButton(page, 'Back').click();
  return page.getByRole('group', { name: HOUSE_FILE.name });
}

async function swipeCardLeft(page: Page, distance: number) {
  const card = await page.getByRole('group', { name: HOUSE_FILE.name }).boundingBox();
  const y = card!.y + card!.height / 2;
  await page.mouse.move(300, y);
  await page.mouse.down();
  await page.mouse.move(300 - distance, y, { steps: 20 });
  await page.mouse.up();
}

test('Open File shows progress, and then the schema and the wall count', async ({ page }) => {
  await page.goto('/');
  await Promise.all([
    page.waitForFunction(() => document.querySelector('[role=progressbar][aria-valuenow]')),
    pickModelFiles(page, { name: 'tower.ifc', content: createWallsText(12_000) }),
  ]);
  await expect(getButton(page, '12,000 Walls')).toBeVisible();
  await expect(page.getByRole('main').getByText('IFC4', { exact: true })).toBeVisible();
});

test('a text file named .ifc fails with its cause, and can be deleted', async ({ page }) => {
  await page.goto('/');
  await pickModelFiles(page, { name: 'minutes.ifc', content: 'Minutes of the site meeting' });
  const card = page.getByRole('group', { name: 'minutes.ifc' });
  await expect(card.getByRole('alert')).toHaveText(/^This file isn't a readable IFC model\..+/);
  await expect(card.getByText('Failed')).toBeVisible();
  await expectAccessible(page);

  await getButton(card, 'Remove minutes.ifc').click();
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('without a depth sensor, Scan Room is hidden and a notice says why', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('no depth sensor is available to the app')).toBeVisible();
  await expect(getButton(page, 'Scan Room')).toHaveCount(0);
  await expectAccessible(page);
});

test('the sample house and its second revision can be added', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Try the Sample House').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Add a Model').click();
  await expectAccessible(page);
  await getButton(page, /^Sample house, revision B/).click();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('group').filter({ hasText: 'Ready' })).toHaveCount(2);
});

test('a card opens its model after a restart', async ({ page }) => {
  await openModelFile(page, HOUSE_FILE);
  await page.reload();
  await getButton(page, /^house\.ifc Size .+ Last opened .+ Ready IFC4/).click();
  await expect(getButton(page, '3 Walls')).toBeVisible();
});

test('a long swipe removes a model', async ({ page }) => {
  await addHouseToLibrary(page);
  await swipeCardLeft(page, 220);
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('a short swipe neither removes nor opens a model', async ({ page }) => {
  const card = await addHouseToLibrary(page);
  await swipeCardLeft(page, 40);
  // Hovering waits until the card has slid back and is at rest.
  await card.hover();
  await expect(getOverviewTab(page)).toBeHidden();
});

test('a file dragged over the window shows where to drop it', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([], 'house.ifc'));
    return transfer;
  });
  await page.dispatchEvent('body', 'dragover', { dataTransfer });
  await expect(page.getByText('Drop to open')).toBeVisible();
});
