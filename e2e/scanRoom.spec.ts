import { expectAccessible } from './support/accessibility';
import { devTest as test } from './support/devBuild';
import { expect } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Scan Room' }).click();
});

test.describe('with camera permission', () => {
  test.use({ permissions: ['camera'] });

  test('a finished scan is saved to the Library and opened', async ({ page }) => {
    await expect(page.getByRole('group', { name: '1 Window' })).toBeVisible();
    await expect
      .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.videoWidth))
      .toBeGreaterThan(0);
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Finish' }).click();
    for (const name of ['4 Walls', '1 Door', '1 Window', '1 Space']) {
      await expect(page.getByRole('button', { name })).toBeVisible();
    }
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: /^Remove Scanned room/ }).click();
    await expect(page.getByText('no other copy exists')).toBeVisible();
  });

  test('a cancelled scan saves nothing', async ({ page }) => {
    await expect(page.getByRole('group', { name: '4 Walls' })).toBeVisible();
    await page.getByRole('button', { name: 'Cancel' }).click();
    await page.getByRole('button', { name: 'Discard' }).click();
    await expect(page.getByText('No models yet.')).toBeVisible();
  });
});

test('a refused camera permission shows the Settings link', async ({ page }) => {
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});
