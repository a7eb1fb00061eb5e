import type { Locator, Page } from '@playwright/test';
import { HOUSE_RECORDS } from '../../src/database/tree/testing/twoStoreyHouse';
import { createStepText } from '../../src/engine/testing/stepFixtures';
import type { TestFile } from './files';

export const HOUSE_FILE: TestFile = { name: 'house.ifc', content: createStepText(HOUSE_RECORDS) };

export const PHONE_VIEWPORT = { width: 360, height: 740 };

/** A string matches the whole accessible name. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getElementList(page: Page): Locator {
  return page.getByRole('group', { name: 'Elements', exact: true });
}

export function getElementDetail(page: Page): Locator {
  return page.getByRole('region', { name: 'Element Detail' });
}

export async function openStorey(page: Page, storeyName: string): Promise<void> {
  await page.getByRole('tab', { name: 'Tree' }).click();
  await getButton(page, new RegExp(`^${storeyName} Storey`)).click();
}
