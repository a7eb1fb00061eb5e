import { expectAccessible } from './support/accessibility';
import { chooseOption, DEPOT_MODEL, getButton, openMoreTile } from './support/depotModel';
import { captureDownload, openModelFile } from './support/files';
import { expect, test } from './support/fixtures';

test('the wall row follows the basis and the storey, and opens its walls', async ({ page }) => {
  await openModelFile(page, DEPOT_MODEL);
  await openMoreTile(page, 'Quantities');
  const wallRow = getButton(page, /^Walls,/);
  await expect(wallRow).toHaveAccessibleName(
    'Walls, Count 3, Area 15.00 m², Volume 2.00 m³, 1 with no data',
  );
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Gross' }).click();
  await expect(wallRow).toContainText('17.00 m²');
  await chooseOption(page, 'Storey', 'Level 2');
  await expect(wallRow).toHaveAccessibleName(/Count 1, Area 5.00 m²/);

  await wallRow.click();
  await expect(getButton(page, /^\w+ wall/)).toHaveText([/^Gable wall/]);
});

test('measured volumes get a column of their own, which is exported too', async ({ page }) => {
  await openModelFile(page);
  await openMoreTile(page, 'Quantities');
  await getButton(page, 'Measure Volumes from Shapes').click();
  await expect(getButton(page, /^Walls,/)).toHaveAccessibleName(/Measured volume [\d.]+ m³/);

  await getButton(page, 'Export Table').click();
  const { content } = await captureDownload(getButton(page.getByRole('dialog'), 'Export'));
  expect(content.toString()).toMatch(/^IfcWall,All storeys,.*,m³,\d+ of \d+ shapes$/m);
});
