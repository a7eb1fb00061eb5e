import { expectAccessible } from './support/accessibility';
import { openModelFile } from './support/files';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getElementDetail,
  HOUSE_FILE,
  openStorey,
  PHONE_VIEWPORT,
} from './support/house';

test.use({ viewport: PHONE_VIEWPORT, permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(async ({ page }) => {
  await openModelFile(page, HOUSE_FILE);
  await openStorey(page, 'Level 1');
});

test('the filter leaves only the matching properties', async ({ page }) => {
  await getButton(page, /^Wall 2/).click();
  await page.getByRole('searchbox', { name: 'Filter properties' }).fill('fire');
  await expect(getButton(getElementDetail(page), /: /)).toHaveAccessibleName(
    'FireRating: REI 60, From type',
  );
  await expectAccessible(page);
});

test('a tap on the GUID copies it', async ({ page }) => {
  await getButton(page, /^Wall 2/).click();
  await getButton(page, /^GUID/).click();
  await expect(page.getByRole('status')).toContainText('Copied GUID');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('guid-21');
});

test('a stair leads to its flight, and the flight back to the stair', async ({ page }) => {
  await getButton(page, /^Main stair/).click();
  await getButton(page, 'Parts: 1 part').click();
  await getButton(page, /^Lower flight/).click();
  await getButton(page, 'Parent: Main stair').click();
  await expect(getButton(page, 'Class: IfcStair')).toBeVisible();
});
