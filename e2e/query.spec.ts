import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { chooseOption, createModelFile, DEPOT_MODEL, getButton } from './support/depotModel';
import { openModelFile } from './support/files';
import { expect, test } from './support/fixtures';

async function openQueryBuilder(page: Page, model = DEPOT_MODEL): Promise<void> {
  await openModelFile(page, model);
  await page.getByRole('tab', { name: 'Entities' }).click();
  await getButton(page, 'Query').click();
}

async function enterExternalWallsQuery(page: Page): Promise<void> {
  await chooseOption(page, 'Type', /^Walls/);
  await page.getByRole('textbox', { name: 'Property' }).fill('isext');
  await getButton(page, 'IsExternal').click();
  await page.getByRole('textbox', { name: 'Value' }).fill('true');
}

test('a query counts the external walls, and each result opens its detail', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await openQueryBuilder(page);
  await enterExternalWallsQuery(page);
  await getButton(page, 'Run').click();

  await expect(page.getByRole('status')).toHaveText('2 elements');
  for (const name of ['North wall', 'Gable wall']) {
    await getButton(page, new RegExp(`^${name}`)).click();
    await expect(page.getByRole('heading', { name }).first()).toBeVisible();
    await expect(page.getByText('Pset_Common')).toBeVisible();
    await getButton(page, 'Back').click();
  }
});

test('"> abc" gives an inline error and no results', async ({ page }) => {
  await openQueryBuilder(page);
  await enterExternalWallsQuery(page);
  await getButton(page, 'Run').click();
  await expect(getButton(page, /^North wall/)).toBeVisible();

  await chooseOption(page, 'Operator', '>');
  await page.getByRole('textbox', { name: 'Value' }).fill('abc');
  await getButton(page, 'Run').click();

  await expect(page.getByRole('alert')).toHaveText('Enter a number, such as 2.5.');
  await expect(getButton(page, /^North wall/)).toBeHidden();
  await expectAccessible(page);
});

test('a saved query runs on another model, and can be renamed and deleted', async ({ page }) => {
  const dialog = page.getByRole('dialog');
  await openQueryBuilder(page);
  await enterExternalWallsQuery(page);
  await getButton(page, 'Save').click();
  await dialog.getByRole('textbox').fill('External walls');
  await getButton(dialog, 'Save').click();
  await expect(getButton(page, /^External walls/)).toBeVisible();

  const shedWall = { name: 'Shed wall', properties: { IsExternal: 'IFCBOOLEAN(.T.)' } };
  await openQueryBuilder(page, createModelFile('Shed.ifc', [shedWall]));
  await getButton(page, /^External walls/).click();
  await expect(getButton(page, /^Shed wall/)).toBeVisible();

  await getButton(page, 'Rename External walls').click();
  await dialog.getByRole('textbox').fill('Envelope');
  await getButton(dialog, 'Save').click();
  await getButton(page, 'Delete Envelope').click();
  await getButton(dialog, 'Delete').click();
  await expect(page.getByText('Save a query to run it again on any model.')).toBeVisible();
});
