import { getOverviewTab, openModelFile, SAMPLE_HOUSE_PATH } from './support/files';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getElementDetail,
  getElementList,
  HOUSE_FILE,
  openStorey,
} from './support/house';

test.beforeEach(({ page }) => openModelFile(page, HOUSE_FILE));

test('a digit switches tabs, and Tab then skips the hidden one', async ({ page }) => {
  await page.keyboard.press('2');
  await expect(page.getByRole('heading', { name: 'Tree' })).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).press('Tab');
  await expect(getButton(page, 'Back')).toBeFocused();
});

test('a slash focuses the search', async ({ page }) => {
  await openStorey(page, 'Level 1');
  await expect(getElementList(page)).toBeVisible();
  await page.keyboard.press('/');
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('Escape closes a dialog first, and then goes back', async ({ page }) => {
  await openStorey(page, 'Level 1');
  await getButton(page, 'Filter by Type').press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getOverviewTab(page)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test.describe('beside a detail pane', () => {
  test.beforeEach(async ({ page }) => {
    await openStorey(page, 'Level 1');
    await getButton(page, /^Wall 2/).press('Enter');
    await expect(getButton(getElementDetail(page), 'Show in 3D')).toBeVisible();
    await page.keyboard.press('ArrowRight');
    await page.keyboard.press('Tab');
  });

  test('the right arrow skips the rest of the list', async ({ page }) => {
    await expect(getButton(getElementDetail(page), 'Show in 3D')).toBeFocused();
  });

  test('the left arrow returns to the row', async ({ page }) => {
    await page.keyboard.press('ArrowLeft');
    await expect(getButton(page, /^Wall 2/)).toBeFocused();
  });
});

test('Space chooses an option', async ({ page }) => {
  await page.keyboard.press('Control+,');
  const option = page.getByRole('radio', { name: 'JSON' });
  await option.press('Space');
  await expect(option).toBeChecked();
});

test('Ctrl+O opens another model over the open one', async ({ page }) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.keyboard.press('Control+o'),
  ]);
  await chooser.setFiles(SAMPLE_HOUSE_PATH);
  await expect(page.getByRole('group', { name: 'Sample House', exact: true })).toBeVisible();
});
