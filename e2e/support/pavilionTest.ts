import type { Locator, Page } from '@playwright/test';
import { createPavilionText } from '../../src/viewer/testing/pavilion';
import { openModelFile } from './files';
import { test as appTest } from './fixtures';
import { createMousePointer, createTouchPointer, type Pointer } from './pointers';
import { open3dTab, type ColorMatcher } from './viewer';

export const INPUT_DEVICES = {
  touch: { viewport: { width: 360, height: 740 }, hasTouch: true },
  mouse: { viewport: { width: 960, height: 640 }, hasTouch: false },
};

export const isWallRed: ColorMatcher = (red, green, blue) => red > 140 && green < 20 && blue < 20;
export const isRoofGreen: ColorMatcher = (red, green, blue) => red < 20 && green > 140 && blue < 20;

interface PavilionFixtures {
  pointer: Pointer;
  /** Taps or clicks the control with exactly this name. */
  activate: (name: string | RegExp, role?: 'button' | 'radio' | 'checkbox') => Promise<unknown>;
}

/** With reduced motion the camera jumps, which spares a software renderer many frames. */
export const test = appTest.extend<PavilionFixtures>({
  contextOptions: { reducedMotion: 'reduce' },
  pointer: async ({ page, hasTouch }, provide) =>
    provide(hasTouch ? await createTouchPointer(page) : createMousePointer(page)),
  activate: ({ page, pointer }, provide) =>
    provide((name, role = 'button') =>
      pointer.activate(page.getByRole(role, { name, exact: true })),
    ),
});

export async function openPavilion(page: Page): Promise<void> {
  await openModelFile(page, { name: 'pavilion.ifc', content: createPavilionText() });
  await open3dTab(page);
}

export function getSelectionPanel(page: Page): Locator {
  return page.getByRole('region', { name: 'Selected element' });
}
