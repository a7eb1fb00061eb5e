import { expect, type Locator, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { readGlStatistics } from './glMonitor';

export interface PagePoint {
  x: number;
  y: number;
}

/** The pixels of one colour, in page coordinates. */
interface PixelRegion {
  pixelCount: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
  center: PagePoint;
}

export type ColorMatcher = (red: number, green: number, blue: number) => boolean;

export const isSelectionBlue: ColorMatcher = (red, green, blue) =>
  red < 60 && green > red * 2.5 && green < red * 3.6 && blue > green * 1.5;

export function getViewport(page: Page, name = '3D view'): Locator {
  return page.getByRole('application', { name });
}

/** Resolves once `frameCount` display frames have passed. */
export async function waitForDisplayFrames(page: Page, frameCount: number): Promise<void> {
  await page.evaluate(async (count) => {
    for (let index = 0; index < count; index++) await new Promise(requestAnimationFrame);
  }, frameCount);
}

/** Waits until every view has loaded and has stopped drawing. */
async function waitForStillView(page: Page): Promise<void> {
  await expect(page.getByRole('application').first()).toBeVisible();
  await expect(page.locator('[role=application][aria-busy=true]:visible')).toHaveCount(0);
  await expect(async () => {
    const { frameCount } = await readGlStatistics(page);
    await waitForDisplayFrames(page, 4);
    expect((await readGlStatistics(page)).frameCount).toBe(frameCount);
  }).toPass({ intervals: [0] });
}

export async function open3dTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: '3D' }).click();
  await waitForStillView(page);
}

export function findPixelsInPng(
  png: Buffer,
  matchesColor: ColorMatcher,
  origin: PagePoint = { x: 0, y: 0 },
): PixelRegion {
  const { data, width } = PNG.sync.read(png);
  const region = {
    pixelCount: 0,
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  const sum = { x: 0, y: 0 };
  for (let index = 0; index < data.length / 4; index++) {
    if (!matchesColor(data[index * 4], data[index * 4 + 1], data[index * 4 + 2])) continue;
    const x = origin.x + (index % width);
    const y = origin.y + Math.floor(index / width);
    region.pixelCount++;
    region.left = Math.min(region.left, x);
    region.top = Math.min(region.top, y);
    region.right = Math.max(region.right, x);
    region.bottom = Math.max(region.bottom, y);
    sum.x += x;
    sum.y += y;
  }
  return { ...region, center: { x: sum.x / region.pixelCount, y: sum.y / region.pixelCount } };
}

/** Looks for a colour in a screenshot of the still view, with the controls that lie over it. */
export async function findPixels(
  page: Page,
  matchesColor: ColorMatcher,
  viewport: Locator = getViewport(page),
): Promise<PixelRegion> {
  await waitForStillView(page);
  const clip = await viewport.boundingBox();
  if (!clip) throw new Error('The viewport is not visible.');
  return findPixelsInPng(await page.screenshot({ clip, scale: 'css' }), matchesColor, clip);
}

/** A retrying assertion on the number of pixels of one colour. */
export function expectPixelCount(page: Page, matchesColor: ColorMatcher, viewport?: Locator) {
  return expect.poll(async () => (await findPixels(page, matchesColor, viewport)).pixelCount);
}
