import type { Page } from '@playwright/test';

/** Ends the page's process at once, as the system does when memory runs out. */
export async function crashPage(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  // The command gets no reply, since the process that would send it is gone.
  await Promise.any([page.waitForEvent('crash'), session.send('Page.crash')]);
}
