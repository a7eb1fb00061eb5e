import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { HOSTILE_NAMES } from '../src/database/entities/testing/hostileNames';
import { expectAccessible } from './support/accessibility';
import {
  createModelFile,
  DEPOT_MODEL,
  getButton,
  openMoreTile,
  SHARED_GUID,
} from './support/depotModel';
import { captureDownload, openModelFile } from './support/files';
import { expect, test } from './support/fixtures';

function readLines(content: Buffer): string[] {
  return new TextDecoder().decode(content).trimEnd().split('\r\n');
}

test('CSV has the four fixed columns and one row for each element', async ({ page }) => {
  await openModelFile(page, DEPOT_MODEL);
  await openMoreTile(page, 'Export');
  await expectAccessible(page);

  const { name, content } = await captureDownload(getButton(page, 'Export CSV'));

  const [header, ...rows] = readLines(content);
  expect(name).toBe('Depot.csv');
  expect(header).toBe('guid,type,name,storey');
  expect(rows.map((row) => row.split(',')[2])).toEqual([
    'HAUSTÜR',
    'Gable wall',
    'North wall',
    'Partition',
  ]);
});

test('search results export alone, with a chosen property', async ({ page }) => {
  await openModelFile(page, DEPOT_MODEL);
  await page.getByRole('tab', { name: 'Entities' }).click();
  await page.getByRole('searchbox').fill('gable');
  await expect(page.getByRole('status')).toHaveText('1 match');
  await getButton(page, 'Export').click();
  await getButton(page, 'Choose Properties').click();
  await page.getByRole('checkbox', { name: 'IsExternal' }).click();
  await getButton(page, 'Done').click();

  const { content } = await captureDownload(getButton(page, 'Export CSV'));

  expect(readLines(content)).toEqual([
    'guid,type,name,storey,Pset_Common.IsExternal',
    `${SHARED_GUID},IfcWallStandardCase,Gable wall,Level 2,true`,
  ]);
});

test('XLSX is a workbook that holds the elements', async ({ page }) => {
  await openModelFile(page, DEPOT_MODEL);
  await openMoreTile(page, 'Export');
  await page.getByRole('radio', { name: 'XLSX' }).click();

  const { content } = await captureDownload(getButton(page, 'Export XLSX'));

  expect(new TextDecoder().decode(unzipSync(content)['xl/worksheets/sheet1.xml'])).toContain(
    'HAUSTÜR',
  );
});

test.describe('the report', () => {
  async function openReport(page: Page): Promise<Page> {
    await openMoreTile(page, 'Export');
    await page.getByRole('radio', { name: /^Report/ }).click();
    const { content } = await captureDownload(getButton(page, 'Export Report'));
    const reportPage = await page.context().newPage();
    await reportPage.setContent(content.toString());
    return reportPage;
  }

  test('shows hostile names as text', async ({ page }) => {
    await openModelFile(
      page,
      createModelFile(
        'Odd.ifc',
        HOSTILE_NAMES.map((name) => ({ name })),
      ),
    );
    const reportPage = await openReport(page);

    for (const name of HOSTILE_NAMES) {
      await expect(reportPage.getByText(name, { exact: true }).first()).toBeVisible();
    }
    await expect(reportPage.locator('script')).toHaveCount(0);
  });

  test('carries its own fonts and picture', async ({ page }) => {
    await openModelFile(page);
    const reportPage = await openReport(page);

    await expect(
      reportPage.getByRole('img', { name: 'A 3D view of the model' }),
    ).not.toHaveJSProperty('naturalWidth', 0);
    expect(await reportPage.content()).not.toMatch(/(src=|href=|url\()"(?!data:)/);
    await expectAccessible(reportPage);
  });
});
