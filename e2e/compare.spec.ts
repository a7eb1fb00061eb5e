import type { Locator, Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { expectAccessible } from './support/accessibility';
import { captureDownload, chooseFiles, openModelFile, SAMPLE_HOUSE_PATH } from './support/files';
import { expect, test } from './support/fixtures';
import { getButton, HOUSE_FILE, PHONE_VIEWPORT } from './support/house';
import {
  expectPixelCount,
  findPixels,
  getViewport,
  isSelectionBlue,
  type ColorMatcher,
} from './support/viewer';

const RENAMED_WALL = 'WC partition, acoustic';
const NAME_CHANGE = `Name changed from WC partition to ${RENAMED_WALL}`;

const isAddedGreen: ColorMatcher = (red, green, blue) =>
  green > 90 && green > red * 3 && green > blue * 2;
const isRemovedRed: ColorMatcher = (red, green, blue) =>
  red > 120 && red > green * 4 && red > blue * 4;
const isModifiedOrange: ColorMatcher = (red, green, blue) =>
  red > 120 && green > red * 0.6 && green < red * 0.72 && blue < red * 0.2;
const isMovedPurple: ColorMatcher = (red, green, blue) =>
  blue > 120 && blue > green * 2.5 && red > green * 1.7;

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function compareSamples(page: Page): Promise<void> {
  await page.goto('/');
  await getButton(page, 'Compare').click();
  await getButton(page, 'Try the Sample Revisions').click();
  await expect(getButton(page, '1 Moved or reshaped')).toBeVisible();
}

function getPane(page: Page, side: 'A' | 'B'): Locator {
  return page.getByRole('region', { name: `Model ${side}` });
}

function getSelectionCard(page: Page): Locator {
  return page.getByRole('region', { name: 'Selected element' });
}

test.describe('on a phone', () => {
  test.use({ viewport: PHONE_VIEWPORT });

  test('two revisions show one element added, removed and renamed', async ({ page }) => {
    await openModelFile(page);
    await page.getByRole('tab', { name: 'More' }).click();
    await getButton(page, /^Compare/).click();
    await chooseFiles(
      getButton(page, 'Open File'),
      'src/assets/samples/sample-house-revision-b.ifc',
    );
    await expect(getButton(page, /^Model B.*revision-b/)).toBeVisible();
    await getButton(page, 'Compare').click();

    await getButton(page, '1 Added').click();
    await expect(getButton(page, /^Pantry/)).toBeVisible();
    await getButton(page, '1 Removed').click();
    await expect(getButton(page, /^Kitchen door/)).toBeVisible();
    await getButton(page, '1 Modified').click();
    await getButton(page, /^WC partition/).click();
    await expect(page.getByLabel(NAME_CHANGE)).toBeVisible();
    await expectAccessible(page);
  });

  test('the 3D view gives each kind of change its colour, until the legend hides it', async ({
    page,
  }) => {
    await compareSamples(page);
    await getButton(page, 'Changes in 3D').click();
    for (const matcher of [isAddedGreen, isRemovedRed, isModifiedOrange, isMovedPurple]) {
      await expectPixelCount(page, matcher).toBeGreaterThan(30);
    }
    await page.getByRole('checkbox', { name: '1 Removed' }).click();
    await expectPixelCount(page, isRemovedRed).toBe(0);
    await expectAccessible(page);
  });

  test('a stored comparison outlives Clear Cache, until it is deleted', async ({ page }) => {
    await compareSamples(page);
    await page.reload();
    await getButton(page, 'Settings').click();
    await getButton(page, 'Clear Cache').click();
    await page
      .getByText(/Cache cleared/i)
      .first()
      .waitFor();
    await page.keyboard.press('Escape');
    await getButton(page, 'Compare').click();
    await getButton(page, /1 Added 1 Removed/).click();

    await getButton(page, 'Export Table').click();
    await page.getByRole('radio', { name: 'CSV' }).click();
    const { content } = await captureDownload(getButton(page, 'Export'));
    expect(content.toString()).toContain(`Name,WC partition,,"${RENAMED_WALL}"`);

    await getButton(page, 'Changes in 3D').click();
    await expectPixelCount(page, isAddedGreen).toBeGreaterThan(30);

    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
    await getButton(page, /^Delete comparison/).click();
    await getButton(page, 'Delete').click();
    await expect(getButton(page, 'Try the Sample Revisions')).toBeVisible();
    await expect(getButton(page, /1 Added 1 Removed/)).toHaveCount(0);
    await expectAccessible(page);
  });

  test('swapping A and B turns the removed door into an added one', async ({ page }) => {
    await compareSamples(page);
    await getButton(page, 'Back').click();
    await getButton(page, 'Swap A and B').click();
    await getButton(page, 'Compare').click();
    await expect(getButton(page, /^Kitchen door.*Added/)).toBeVisible();
  });

  test('a comparison warns of a file that is cut short, and of unshared GUIDs', async ({
    page,
  }) => {
    const houseText = readFileSync(SAMPLE_HOUSE_PATH, 'utf8');
    const cutFile = { name: 'cut.ifc', content: houseText.slice(0, houseText.length / 2) };
    await page.goto('/');
    await getButton(page, 'Compare').click();
    await chooseFiles(getButton(page, 'Open File'), HOUSE_FILE, cutFile);
    await expect(getButton(page, /^Model B.*cut\.ifc/)).toBeVisible();
    await getButton(page, 'Compare').click();
    await expect(page.getByText('cut.ifc is cut short.')).toBeVisible();
    await expect(page.getByText('The exporter may have renewed the GUIDs.')).toBeVisible();
  });
});

test.describe('on a tablet in landscape', () => {
  test.use({ viewport: { width: 1024, height: 720 } });

  test.beforeEach(async ({ page }) => {
    await compareSamples(page);
    await getButton(page, 'Side by Side').click();
  });

  test('a wall selected in A is highlighted in B', async ({ page }) => {
    const [viewportA, viewportB] = ['3D view of A', '3D view of B'].map((name) =>
      getViewport(page, name),
    );
    await expectPixelCount(page, isModifiedOrange, viewportA).toBeGreaterThan(100);
    await expectPixelCount(page, isSelectionBlue, viewportB).toBeLessThan(50);
    const { center } = await findPixels(page, isModifiedOrange, viewportA);
    await page.mouse.click(center.x, center.y);

    await expect(getSelectionCard(page).getByLabel(NAME_CHANGE)).toBeVisible();
    await expectPixelCount(page, isSelectionBlue, viewportB).toBeGreaterThan(100);
    await expectPixelCount(page, isModifiedOrange, viewportB).toBe(0);
    await getPane(page, 'B').getByRole('radio', { name: 'Tree' }).click();
    const selectedRow = getPane(page, 'B').getByRole('button', { pressed: true });
    await expect(selectedRow).toContainText(RENAMED_WALL);
    await expect(selectedRow).toBeInViewport();
    await expectAccessible(page);
  });

  test('turning one view turns the other', async ({ page }) => {
    const findWall = (side: string) =>
      findPixels(page, isModifiedOrange, getViewport(page, `3D view of ${side}`));
    await expect.poll(async () => (await findWall('B')).pixelCount).toBeGreaterThan(100);
    const initialWall = await findWall('B');
    await page.mouse.move(100, 300);
    await page.mouse.down();
    await page.mouse.move(300, 300, { steps: 4 });
    await page.mouse.up();
    const turnedWall = await findWall('B');
    expect(Math.abs(turnedWall.center.x - initialWall.center.x)).toBeGreaterThan(10);
  });

  test('B says that it lacks the door that is selected in the tree of A', async ({ page }) => {
    const paneA = getPane(page, 'A');
    await paneA.getByRole('radio', { name: 'Tree' }).click();
    await getButton(paneA, /^Level 1/).click();
    await getButton(paneA, /^Doors/).click();
    await getButton(paneA, 'Kitchen door Removed').click();
    await expect(getPane(page, 'B').getByText('Kitchen door is not in model B.')).toBeVisible();
  });
});
