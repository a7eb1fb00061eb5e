import type { Page } from '@playwright/test';
import { createServicesText } from '../src/viewer/testing/pavilion';
import { expectAccessible } from './support/accessibility';
import { captureDownload, pickModelFiles } from './support/files';
import { expect } from './support/fixtures';
import {
  getSelectionPanel,
  INPUT_DEVICES,
  isRoofGreen,
  isWallRed,
  openPavilion,
  test,
} from './support/pavilionTest';
import { dragPointer, getCenter, offsetPoint } from './support/pointers';
import {
  expectPixelCount,
  findPixels,
  findPixelsInPng,
  open3dTab,
  type ColorMatcher,
} from './support/viewer';

const isCutFace: ColorMatcher = (red, green, blue) =>
  red === 0x39 && green === 0x43 && blue === 0x4f;
const isDuctMagenta: ColorMatcher = (red, green, blue) => red > 140 && green < 20 && blue > 140;
const isFadedGreen: ColorMatcher = (red, green) => green - red > 80;
const isMeasureBlue: ColorMatcher = (red, green, blue) =>
  red === 0x11 && green === 0x5b && blue === 0xa1;
const isTextColor: ColorMatcher = (red, green, blue) =>
  red === 0x3c && green === 0x3c && blue === 0x3c;
/** The legend's first colour, in any shade. */
const isAmber: ColorMatcher = (red, green, blue) =>
  red > 140 && Math.abs(green / red - 0.73) < 0.02 && Math.abs(blue / red - 0.215) < 0.02;

async function expectMeasurement(page: Page, lengths: Record<string, string>) {
  for (const [name, length] of Object.entries(lengths)) {
    await expect(page.getByRole('status', { name })).toHaveText(name + length);
  }
}

async function startMeasuringFromFront(activate: (name: string) => Promise<unknown>) {
  for (const name of ['View', 'Front', 'Measure']) await activate(name);
}

async function sharePicture(page: Page) {
  return captureDownload(page.getByRole('button', { name: 'Share Picture' }));
}

for (const [device, options] of Object.entries(INPUT_DEVICES)) {
  test.describe(`by ${device}`, () => {
    test.use(options);
    test.beforeEach(({ page }) => openPavilion(page));

    test('a section fills its cut faces, and follows its handle', async ({
      page,
      pointer,
      activate,
    }) => {
      await activate('Section');
      await activate('Top', 'radio');
      await expectPixelCount(page, isRoofGreen).toBe(0);
      const cut = await findPixels(page, isCutFace);
      expect(cut.pixelCount).toBeGreaterThan(500);

      const handle = await getCenter(page.getByRole('img', { name: 'Section plane 1' }));
      await dragPointer(pointer, handle, offsetPoint(handle, 0, 24));
      expect((await findPixels(page, isCutFace)).top - cut.top).toBeGreaterThan(15);
      await expectAccessible(page);
    });

    test('a tapped face gives the section its direction', async ({ page, pointer, activate }) => {
      await activate('Section');
      const roof = await findPixels(page, isRoofGreen);
      await pointer.tap({ x: roof.center.x - (roof.right - roof.left) / 4, y: roof.top + 8 });
      await expect(page.getByRole('radio', { name: 'Top' })).toBeChecked();
    });

    test('a plan cuts the walls from above, and names the room with its area', async ({
      page,
      activate,
    }) => {
      await activate('Plan');
      await expect(page.getByText('Hall', { exact: true })).toBeVisible();
      await expect(page.getByText('40.00 m²')).toBeVisible();

      const { left, right, top, bottom, pixelCount } = await findPixels(page, isCutFace);
      const label = await getCenter(page.getByText('Hall', { exact: true }));
      expect(Math.abs(label.y - (top + bottom) / 2)).toBeLessThan(20);
      const pixelsPerMetre = (right - left) / 8;
      expect((bottom - top) / (right - left)).toBeCloseTo(6 / 8, 1);
      expect(pixelCount / pixelsPerMetre ** 2 / ((6 + 8) * 0.5)).toBeGreaterThan(0.8);
      await expectAccessible(page);
    });

    test("a wall's diagonal is measured between its snapped corners", async ({
      page,
      pointer,
      activate,
    }) => {
      await startMeasuringFromFront(activate);
      const wall = await findPixels(page, isWallRed);

      await pointer.tap({ x: wall.left + 5, y: wall.top + 5 });
      await pointer.press({ x: wall.right - 5, y: wall.bottom - 5 });
      await expect(page.getByRole('img', { name: 'Magnifier' })).toBeVisible();
      await pointer.release();
      await expectMeasurement(page, { Distance: '6.708 m', Horizontal: '6 m', Vertical: '3 m' });

      const end = await getCenter(page.getByRole('img', { name: 'Point 2: Corner' }));
      await dragPointer(pointer, end, { x: wall.right - 4, y: wall.top + 4 });
      await expectMeasurement(page, { Distance: '6 m', Horizontal: '6 m', Vertical: '0 m' });
      await expectAccessible(page);
    });

    test('a property colours the walls, and its legend filters them', async ({
      page,
      activate,
    }) => {
      await activate('Colour');
      await activate('Property', 'radio');
      await activate('FireRating', 'radio');
      await activate('Show only EI30');
      await activate('Done');
      await expectPixelCount(page, isAmber).toBeGreaterThan(2000);

      await activate('Colour');
      await expectAccessible(page);
      await activate(/EI30/, 'checkbox');
      await activate('Done');
      await expectPixelCount(page, isAmber).toBe(0);
    });

    test('a second model joins the view, and a pick names its own element', async ({
      page,
      pointer,
      activate,
    }) => {
      await activate('Back');
      await pickModelFiles(page, { name: 'services.ifc', content: createServicesText() });
      await open3dTab(page);
      await activate('Layers');
      await activate('Models', 'radio');
      await activate('pavilion.ifc', 'checkbox');
      await expect(page.getByRole('checkbox', { name: 'pavilion.ifc' })).toBeChecked();
      await activate('Done');

      const wall = await findPixels(page, isWallRed);
      expect((await findPixels(page, isDuctMagenta)).center.x).toBeGreaterThan(wall.right);
      await pointer.tap(wall.center);
      await expect(getSelectionPanel(page)).toContainText('Front wall');
      await expect(getSelectionPanel(page)).toContainText('pavilion.ifc');
    });

    test('a shared picture shows what the view shows', async ({ page }) => {
      const wall = await findPixels(page, isWallRed);
      const picture = await sharePicture(page);
      expect(picture.name).toBe('pavilion.png');
      expect(findPixelsInPng(picture.content, isWallRed).pixelCount).toBe(wall.pixelCount);
    });
  });
}

test.describe('a plan', () => {
  test.use(INPUT_DEVICES.touch);
  test.beforeEach(({ page }) => openPavilion(page));

  test('opens from the Tree with one tap', async ({ page, activate }) => {
    await page.getByRole('tab', { name: 'Tree' }).tap();
    await activate(/plan.*Upper/i);
    await expect(page.getByRole('button', { name: 'Clear Plan: Upper' })).toBeVisible();
    const { left, right, top, bottom } = await findPixels(page, isFadedGreen);
    expect((right - left) / (bottom - top)).toBeCloseTo(4 / 3, 1);
  });

  test('picks a wall by its cut face', async ({ page, pointer, activate }) => {
    await activate('Plan');
    await expectPixelCount(page, isCutFace).toBeGreaterThan(0);
    const cut = await findPixels(page, isCutFace);
    await pointer.tap({ x: cut.center.x, y: cut.top + 6 });
    await expect(getSelectionPanel(page)).toContainText('Back wall');
  });
});

test.describe('a shared picture on a dense screen', () => {
  test.use({ ...INPUT_DEVICES.touch, deviceScaleFactor: 2 });
  test.beforeEach(({ page }) => openPavilion(page));

  test('of a plan names the room at its centre', async ({ page, activate }) => {
    await activate('Plan');
    await expect(page.getByText('Hall', { exact: true })).toBeVisible();

    const { content } = await sharePicture(page);
    const { top, bottom } = findPixelsInPng(content, isCutFace);
    const label = findPixelsInPng(content, isTextColor);
    expect(Math.abs(label.center.y - (top + bottom) / 2)).toBeLessThan(40);
  });

  test('shows the measured line between the corners of the wall', async ({
    page,
    pointer,
    activate,
  }) => {
    await startMeasuringFromFront(activate);
    const wall = await findPixels(page, isWallRed);
    await pointer.tap({ x: wall.left + 5, y: wall.top + 5 });
    await pointer.tap({ x: wall.right - 5, y: wall.top + 5 });
    await expectMeasurement(page, { Distance: '6 m' });

    const line = findPixelsInPng((await sharePicture(page)).content, isMeasureBlue);
    expect(Math.abs(line.left / 2 - wall.left)).toBeLessThan(10);
    expect(Math.abs(line.right / 2 - wall.right)).toBeLessThan(10);
  });
});
