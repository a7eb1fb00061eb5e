import type { Page } from '@playwright/test';

/**
 * Holds the first parse at its first batch of rows, so that a test can act in the middle of it on
 * a machine of any speed. Call it before the page loads.
 */
export async function pauseFirstParse(page: Page) {
  let reportPause!: () => void;
  let resumeParse!: () => void;
  const paused = new Promise<void>((resolve) => (reportPause = resolve));
  const resumed = new Promise<void>((resolve) => (resumeParse = resolve));
  await page.exposeFunction('waitForResume', () => {
    reportPause();
    return resumed;
  });

  await page.addInitScript(`{
    let hasPaused = false;
    window.Worker = class extends Worker {
      resumed = null;
      constructor(url, options) {
        super(url, options);
        this.addEventListener('message', ({ data }) => {
          if (data.type !== 'sendRows' || hasPaused) return;
          hasPaused = true;
          this.resumed = waitForResume();
        });
      }
      async postMessage(message, transfer) {
        await this.resumed;
        super.postMessage(message, transfer);
      }
    };
  }`);
  return { paused, resumeParse };
}
