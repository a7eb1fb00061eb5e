import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { captureDownload } from './support/files';
import { expect, test } from './support/fixtures';

async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).last().fill(value);
  }
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Sketch Room' }).click();
  await fillFields(page, {
    'Room name': 'Küche',
    'Wall 1': '3,45',
    'Wall 2': '3000 mm',
    'Room height': `8' 4"`,
  });
});

test('a sketched L-shaped room opens as a model whose file can be shared', async ({ page }) => {
  await page.getByRole('radio', { name: 'L-shaped' }).click();
  await fillFields(page, { 'Wall 3': '1,45', 'Wall 4': '2' });
  await page.getByRole('button', { name: 'Add Door' }).click();
  await fillFields(page, { 'From left corner': '30 cm' });
  await page.getByRole('button', { name: 'Add Window' }).click();
  await fillFields(page, { 'From left corner': '1.8' });
  await expect(page.getByText('Floor area 14.35 m²')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Finish' }).click();
  for (const name of ['6 Walls', '1 Door', '1 Window', '1 Space']) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }

  await page.getByRole('button', { name: 'Back' }).click();
  const file = await captureDownload(page.getByRole('button', { name: 'Share Küche.ifc' }));
  expect(file.content.toString()).toContain("IFCQUANTITYAREA('NetFloorArea',$,$,14.35,$)");
});

test('a door that does not fit is explained and blocks Finish', async ({ page }) => {
  await page.getByRole('button', { name: 'Add Door' }).click();
  await fillFields(page, { 'From left corner': '3' });
  await expect(page.getByText('It runs 0.45 m too far.')).toBeVisible();
  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(page.getByText('Some measurements need another look.')).toBeVisible();
});

test('leaving an unsaved sketch asks first', async ({ page }) => {
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep Working' }).click();
  await expect(page.getByRole('textbox', { name: 'Wall 1' })).toHaveValue('3,45');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('No models yet.')).toBeVisible();
});
