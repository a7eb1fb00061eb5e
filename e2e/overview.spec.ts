import { createWallsText } from '../src/engine/testing/wallsText';
import { expectAccessible } from './support/accessibility';
import { openModelFile } from './support/files';
import { expect, test } from './support/fixtures';
import { getButton, getElementList, HOUSE_FILE } from './support/house';

test('Overview shows the project and its file header', async ({ page }) => {
  await openModelFile(page, HOUSE_FILE);
  const project = page.getByRole('group', { name: 'House · House on the hill' });
  await expect(project).toContainText('Test CAD');
  await expect(project).toContainText('6 May 2024, 07:08');
  await expectAccessible(page);
});

test('the Walls tile opens every wall, standard cases included', async ({ page }) => {
  await openModelFile(page, HOUSE_FILE);
  await getButton(page, '3 Walls').click();
  await expect(getElementList(page).getByRole('button')).toContainText([
    'Walls',
    'Upper wall',
    'Wall 2',
    'Wall 10',
  ]);
});

test('a material opens the elements that use it', async ({ page }) => {
  await openModelFile(page, HOUSE_FILE);
  await getButton(page, 'Brick: 1 element').click();
  await expect(getElementList(page).getByRole('button')).toHaveText([/Walls/, /Wall 2/]);
});

test('a file that is cut short opens, and Overview says so', async ({ page }) => {
  await openModelFile(page, { name: 'cut.ifc', content: createWallsText(20).slice(0, -60) });
  await expect(page.getByText('File problems')).toBeVisible();
  await expect(page.getByRole('main')).toContainText('cut short');
});
