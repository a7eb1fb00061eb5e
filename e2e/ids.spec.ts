import type { Page } from '@playwright/test';
import { CLIENT_HOUSE_TEXT, CLIENT_IDS_TEXT } from '../src/engine/ids/testing/clientHouse';
import { createWallsText } from '../src/engine/testing/wallsText';
import { expectAccessible } from './support/accessibility';
import { getButton, openMoreTile } from './support/depotModel';
import {
  captureDownload,
  chooseFiles,
  dropFiles,
  openModelFile,
  type TestFile,
} from './support/files';
import { expect, test } from './support/fixtures';
import { PHONE_VIEWPORT } from './support/house';

const HOUSE = { name: 'House.ifc', content: CLIENT_HOUSE_TEXT };
const CLIENT_IDS = { name: 'client.ids', content: CLIENT_IDS_TEXT };

function getCard(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

async function importIds(page: Page, idsFile: TestFile = CLIENT_IDS, modelFile = HOUSE) {
  await openModelFile(page, modelFile);
  await openMoreTile(page, 'IDS');
  await chooseFiles(getButton(page, 'Import IDS'), idsFile);
}

test('an IDS that requires classified walls fails, and lists every wall', async ({ page }) => {
  await importIds(page);

  await expect(
    getCard(page, 'Walls are specified').getByText('Fail', { exact: true }),
  ).toBeVisible();
  await expect(getButton(page, /must be assigned.*No classification/)).toHaveText([
    /^Gable/,
    /^Wall 2/,
    /^Wall 10/,
  ]);
  await expectAccessible(page);
});

test('a specification says what it left unchecked', async ({ page }) => {
  await importIds(page);

  await expect(page.getByText("doesn't name IfcWallStandardCase (1)")).toBeVisible();
  await getButton(page, '1 Skipped').click();
  await expect(getCard(page, 'Storeys are named')).toBeHidden();
  await getButton(page, /^The site is surveyed/).click();
  await expect(page.getByText('Skipped <survey> on line 14')).toBeVisible();
});

test('on a phone, a requirement narrows the failures and a failure opens its element', async ({
  page,
}) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await importIds(page);

  await getButton(page, /^Walls are specified/).click();
  await getButton(page, /^A material must be assigned/).click();
  await expect(getButton(page, /Found/)).toHaveText([/^Gable/, /^Wall 10/]);
  await expectAccessible(page);
  await getButton(page, /^Gable/).click();
  await expect(page.getByText('guid-12')).toBeVisible();
});

test('the search shortcut finds a wall among hundreds of failures', async ({ page }) => {
  await importIds(page, CLIENT_IDS, { ...HOUSE, content: createWallsText(500) });
  await getCard(page, 'Wall 9').scrollIntoViewIfNeeded();

  await page.keyboard.press('/');
  await page.keyboard.type('wall 499');
  await expect(getButton(page, /Found/)).toHaveText([/^Wall 499/]);
});

test('a malformed IDS gives its line and reason, and is not kept', async ({ page }) => {
  await importIds(page, {
    ...CLIENT_IDS,
    content: CLIENT_IDS_TEXT.replaceAll('system>', 'sytem>'),
  });

  await expect(page.getByRole('alert')).toContainText(
    "Line 6: <sytem> isn't allowed in <classification>.",
  );
  await expect(page.getByText('No IDS files yet.')).toBeVisible();
  await expectAccessible(page);
});

test('an IDS dropped on the Library is kept, and runs on a later model with one tap', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText('No models yet.')).toBeVisible();
  await dropFiles(page, CLIENT_IDS);
  await expect(page.getByText('client.ids is in your IDS files.')).toBeVisible();

  await openModelFile(page, HOUSE);
  await openMoreTile(page, 'IDS');
  await getButton(page, 'Run').click();
  await expect(getButton(page, '1 Fail')).toBeVisible();
});

test('results stay when their IDS file is removed', async ({ page }) => {
  await importIds(page);
  await expect(getButton(page, '1 Fail')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'View Results')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Remove Client requirements').click();
  await getButton(page, 'Remove').click();
  await getButton(page, /^Client requirements/).click();
  await expect(getCard(page, 'Gable')).toBeVisible();
});

test('failures export as a table', async ({ page }) => {
  await importIds(page);

  await getButton(page, 'Export Failures').click();
  await page.getByRole('radio', { name: 'CSV' }).click();
  const { content } = await captureDownload(getButton(page, 'Export'));
  expect(content.toString()).toContain(
    'Walls are specified,A material must be assigned,No material,guid-12,IfcWall,Gable,Level 1,12',
  );
});

test("the sample's failures show in 3D", async ({ page }) => {
  await openModelFile(page);
  await openMoreTile(page, 'IDS');
  await getButton(page, 'Try the Sample').click();

  await getButton(page, 'Show in 3D').click();
  await expect(page.getByText(/Failed: Doors have a fire rating/)).toBeVisible();
});

test('the results of a model that is cut short say so', async ({ page }) => {
  await importIds(page, CLIENT_IDS, { ...HOUSE, content: CLIENT_HOUSE_TEXT.slice(0, -60) });

  await expect(getCard(page, 'Specifications').getByText('House.ifc is cut short.')).toBeVisible();
});
