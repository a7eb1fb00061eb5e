import type { Page } from '@playwright/test';
import { createServicesText, createShapelessText } from '../src/viewer/testing/pavilion';
import { expectAccessible } from './support/accessibility';
import { openModelFile } from './support/files';
import { expect } from './support/fixtures';
import { readGlStatistics } from './support/glMonitor';
import {
  getSelectionPanel,
  INPUT_DEVICES,
  isRoofGreen,
  isWallRed,
  openPavilion,
  test,
} from './support/pavilionTest';
import {
  createMousePointer,
  dragFingers,
  dragPointer,
  getCenter,
  offsetPoint,
} from './support/pointers';
import {
  expectPixelCount,
  findPixels,
  getViewport,
  isSelectionBlue,
  open3dTab,
  waitForDisplayFrames,
  type PagePoint,
} from './support/viewer';

function spreadFingers(center: PagePoint, radius: number): PagePoint[] {
  return [offsetPoint(center, -radius, 0), offsetPoint(center, radius, 0)];
}

async function zoomIn(page: Page, hasTouch: boolean, point: PagePoint) {
  if (hasTouch) return dragFingers(page, spreadFingers(point, 30), spreadFingers(point, 75));
  await page.mouse.move(point.x, point.y);
  await page.mouse.wheel(0, -200);
}

function panDown(page: Page, hasTouch: boolean, start: PagePoint) {
  const end = offsetPoint(start, 0, 90);
  return hasTouch
    ? dragFingers(page, spreadFingers(start, 60), spreadFingers(end, 60))
    : dragPointer(createMousePointer(page, 'right'), start, end);
}

for (const [device, options] of Object.entries(INPUT_DEVICES)) {
  test.describe(`by ${device}`, () => {
    test.use(options);
    test.beforeEach(({ page }) => openPavilion(page));

    test('a picked wall is highlighted, named, and leads to its detail', async ({
      page,
      pointer,
      activate,
    }) => {
      const wall = await findPixels(page, isWallRed);
      await pointer.tap(wall.center);

      await expect(getSelectionPanel(page)).toContainText('Front wall');
      await expect(getSelectionPanel(page)).toContainText('IfcWall');
      await expectPixelCount(page, isSelectionBlue).toBeGreaterThan(wall.pixelCount * 0.9);
      await expectAccessible(page);
      await activate('Details');
      await expect(page.getByText('EI60').filter({ visible: true })).toBeVisible();
    });

    test('a drag turns the building, and Reset View turns it back', async ({
      page,
      pointer,
      activate,
    }) => {
      const wall = await findPixels(page, isWallRed);
      await dragPointer(pointer, wall.center, offsetPoint(wall.center, -100, 0));
      await expectPixelCount(page, isWallRed).toBeLessThan(wall.pixelCount * 0.8);

      await activate('Reset View');
      expect(await findPixels(page, isWallRed)).toEqual(wall);
    });

    test('a zoom enlarges the wall where it is', async ({ page, hasTouch }) => {
      const before = await findPixels(page, isWallRed);
      await zoomIn(page, hasTouch, before.center);

      await expectPixelCount(page, isWallRed).toBeGreaterThan(before.pixelCount * 1.5);
      const { center } = await findPixels(page, isWallRed);
      expect(Math.hypot(center.x - before.center.x, center.y - before.center.y)).toBeLessThan(20);
    });

    test('a pan moves the wall along with the pointer', async ({ page, hasTouch }) => {
      const before = await findPixels(page, isWallRed);
      await panDown(page, hasTouch, before.center);

      const { center } = await findPixels(page, isWallRed);
      expect(Math.hypot(center.x - before.center.x, center.y - before.center.y - 90)).toBeLessThan(
        25,
      );
    });
  });
}

test.describe('on a phone', () => {
  test.use(INPUT_DEVICES.touch);
  test.beforeEach(({ page }) => openPavilion(page));

  test('an unticked storey is not drawn', async ({ page, activate }) => {
    await activate('Layers');
    await expectPixelCount(page, isRoofGreen).toBeGreaterThan(0);
    await activate(/Upper/, 'checkbox');
    await expectPixelCount(page, isRoofGreen).toBe(0);
    await expectAccessible(page);
  });

  test('one type can be shown alone', async ({ page, activate }) => {
    await activate('Layers');
    await activate('Types', 'radio');
    await activate('Show only Walls');
    await expectPixelCount(page, isRoofGreen).toBe(0);
    await expectPixelCount(page, isWallRed).toBeGreaterThan(0);
  });

  test('a hidden wall returns when its chip is cleared', async ({ page, pointer, activate }) => {
    const wall = await findPixels(page, isWallRed);
    await pointer.tap(wall.center);
    await activate('Hide');
    await expectPixelCount(page, isWallRed).toBe(0);
    await activate('Clear 1 hidden');
    await expectPixelCount(page, isWallRed).toBe(wall.pixelCount);
  });

  test('swiping the sheet right off the screen clears the selection', async ({ page, pointer }) => {
    const wall = await findPixels(page, isWallRed);
    await pointer.tap(wall.center);
    const name = getSelectionPanel(page).getByText('Front wall');
    await name.hover();
    const start = await getCenter(name);
    await dragPointer(pointer, start, offsetPoint(start, 0, 300));
    await expectPixelCount(page, isWallRed).toBe(wall.pixelCount);
  });

  test('an isolated wall is drawn alone, and framed', async ({ page, pointer, activate }) => {
    const wall = await findPixels(page, isWallRed);
    await pointer.tap(wall.center);
    await activate('Isolate');
    await expectPixelCount(page, isRoofGreen).toBe(0);
    await expectPixelCount(page, isWallRed).toBeGreaterThan(wall.pixelCount * 1.5);
  });

  test('Show in 3D highlights an element in a ghost of the building', async ({
    page,
    pointer,
    activate,
  }) => {
    await pointer.tap((await findPixels(page, isRoofGreen)).center);
    await activate('Details');
    await activate('Show in 3D');
    await expect(getSelectionPanel(page)).toContainText('Roof panel');
    await expectPixelCount(page, isWallRed).toBe(0);
    await expectPixelCount(page, isSelectionBlue).toBeGreaterThan(5000);
  });

  test('the model is drawn again after the GL context is lost', async ({ page }) => {
    const wall = await findPixels(page, isWallRed);
    await page.locator('canvas').evaluate(async (canvas: HTMLCanvasElement) => {
      const waitForEvent = (type: string) =>
        new Promise((resolve) => canvas.addEventListener(type, () => setTimeout(resolve, 100)));
      const extension = canvas.getContext('webgl2')?.getExtension('WEBGL_lose_context');
      extension?.loseContext();
      await waitForEvent('webglcontextlost');
      extension?.restoreContext();
      await waitForEvent('webglcontextrestored');
    });
    await expectPixelCount(page, isWallRed).toBe(wall.pixelCount);
  });
});

test.describe('on a desktop', () => {
  test.use(INPUT_DEVICES.mouse);

  test('a double click frames the element', async ({ page, activate }) => {
    await openPavilion(page);
    await getViewport(page).press('-');
    await getViewport(page).press('-');
    const roof = await findPixels(page, isRoofGreen);
    await page.mouse.dblclick(roof.center.x, roof.center.y);
    await activate('Clear Selection');
    await expectPixelCount(page, isRoofGreen).toBeGreaterThan(roof.pixelCount * 2);
  });

  test('the keyboard alone picks the element at the centre', async ({ page }) => {
    await openPavilion(page);
    await getViewport(page).press('Shift+ArrowUp');
    await getViewport(page).press('Enter');
    await expect(getSelectionPanel(page)).toContainText('Front wall');
    await page.keyboard.press('Escape');
    await expect(getSelectionPanel(page)).toBeHidden();
  });

  test('a whole house takes a few draw calls, and no frame while nothing changes', async ({
    page,
  }) => {
    await openModelFile(page);
    await open3dTab(page);
    const statistics = await readGlStatistics(page);
    expect(statistics.drawCallCount).toBeGreaterThan(1);
    expect(statistics.drawCallCount).toBeLessThan(20);

    await getViewport(page).hover();
    await waitForDisplayFrames(page, 30);
    expect(await readGlStatistics(page)).toEqual(statistics);
  });

  test('the model is drawn on a context with no canvas, as on a phone', async ({ page }) => {
    await page.addInitScript(() =>
      Reflect.deleteProperty(WebGL2RenderingContext.prototype, 'canvas'),
    );
    await openPavilion(page);
    await expectPixelCount(page, isWallRed).toBeGreaterThan(10_000);
  });

  test('a shape that cannot be built is counted and listed', async ({ page, activate }) => {
    await openModelFile(page, { name: 'services.ifc', content: createServicesText() });
    await open3dTab(page);
    await activate('1 shape missing');
    await expect(page.getByRole('dialog')).toContainText('Flat bend');
    await expectAccessible(page);
  });

  test('a model without shapes says so', async ({ page }) => {
    await openModelFile(page, { name: 'schedule.ifc', content: createShapelessText() });
    await open3dTab(page);
    await expect(page.getByText('This model has no shapes to draw.')).toBeVisible();
  });
});

test.describe('on a phone in landscape', () => {
  test.use({ viewport: { width: 740, height: 360 }, hasTouch: true });

  test('the building stays in view after a pick', async ({ page, pointer }) => {
    await openPavilion(page);
    await pointer.tap((await findPixels(page, isWallRed)).center);
    await expect(getSelectionPanel(page)).toBeVisible();
    await expectPixelCount(page, isRoofGreen).toBeGreaterThan(500);
  });
});

test.describe('on a tablet in portrait', () => {
  test.use({ viewport: { width: 768, height: 1024 }, hasTouch: true });

  test('the side panel covers no part of the building', async ({ page, pointer }) => {
    await openPavilion(page);
    const roof = await findPixels(page, isRoofGreen);
    await pointer.tap((await findPixels(page, isWallRed)).center);
    await expect(getSelectionPanel(page)).toBeVisible();
    expect((await findPixels(page, isRoofGreen)).right).toBe(roof.right);
  });
});
