import { expectAccessible } from './support/accessibility';
import { DEPOT_MODEL, getButton, openMoreTile, SHARED_GUID } from './support/depotModel';
import { openModelFile } from './support/files';
import { expect, test } from './support/fixtures';

test('Duplicate GUID fails with a count of 1, and lists both walls', async ({ page }) => {
  await openModelFile(page, DEPOT_MODEL);
  await openMoreTile(page, 'Audit');

  const card = page.getByRole('group', { name: 'Duplicate GUID' });
  await expect(card.getByText('Fail', { exact: true })).toBeVisible();
  await expect(card.getByText('1', { exact: true })).toBeVisible();

  await card.getByRole('button').click();
  await expect(getButton(page, new RegExp(SHARED_GUID))).toHaveText([/^Gable wall/, /^North wall/]);
  await expectAccessible(page);
});

test('the audit of a file that is cut short says so', async ({ page }) => {
  await openModelFile(page, { ...DEPOT_MODEL, content: DEPOT_MODEL.content.slice(0, -100) });
  await openMoreTile(page, 'Audit');

  await expect(page.getByText('Depot.ifc is cut short.')).toBeVisible();
});
