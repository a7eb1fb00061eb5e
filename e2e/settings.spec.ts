import { expectAccessible } from './support/accessibility';
import { openModelFile } from './support/files';
import { expect, test } from './support/fixtures';
import { getButton, HOUSE_FILE, openStorey } from './support/house';

test.beforeEach(async ({ page }) => {
  await openModelFile(page, HOUSE_FILE);
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, 'Settings').click();
});

test('Metric shows a model of millimetres in metres, also after a restart', async ({ page }) => {
  await page.getByRole('radio', { name: 'Metric' }).click();
  await expectAccessible(page);
  await page.reload();
  await getButton(page, /^house\.ifc/).click();
  await openStorey(page, 'Level 1');
  await getButton(page, /^Wall 2/).click();
  await expect(getButton(page, 'Length: 4.25 m')).toBeVisible();
});

test('Clear Cache keeps the model, which opens again', async ({ page }) => {
  await getButton(page, 'Clear Cache').click();
  await expect(page.getByRole('status')).toContainText('Cache cleared');
  await getButton(page, 'Back').click();
  await getButton(page, /^house\.ifc .+ Pending/).click();
  await expect(getButton(page, '3 Walls')).toBeVisible();
});
