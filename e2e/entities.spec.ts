import { expectAccessible } from './support/accessibility';
import { chooseOption, DEPOT_MODEL, getButton } from './support/depotModel';
import { openModelFile } from './support/files';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await openModelFile(page, DEPOT_MODEL);
  await page.getByRole('tab', { name: 'Entities' }).click();
});

test('search finds a name as it is typed, in any case', async ({ page }) => {
  await page.getByRole('searchbox').pressSequentially('tür');

  await expect(page.getByRole('status')).toHaveText('1 match');
  await expect(getButton(page, /^HAUSTÜR/)).toBeVisible();
  await expectAccessible(page);
});

test('the filter narrows a search to one storey', async ({ page }) => {
  await page.getByRole('searchbox').fill('wall');
  await getButton(page, 'Filter').click();
  await chooseOption(page, 'Storey', 'Level 2');
  await getButton(page, 'Done').click();

  await expect(getButton(page, /^\w+ wall/)).toHaveText([/^Gable wall/]);
});

test("a record's references can be followed", async ({ page }) => {
  await getButton(page, /IfcElementQuantity/).click();
  await getButton(page, /^Qto_Base/)
    .first()
    .click();
  await getButton(page, /^Quantities #\d+ IfcQuantityArea/).click();

  await expect(page.getByText('AreaValue')).toBeVisible();
  await expect(page.getByText('NetSideArea')).toBeVisible();
  await expectAccessible(page);
});
