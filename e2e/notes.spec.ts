import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import {
  createBcf21Files,
  FULL_BCF_30_FILES,
  zipFiles,
} from '../src/engine/bcf/testing/bcfFixtures';
import { CLIENT_HOUSE_TEXT, CLIENT_IDS_TEXT } from '../src/engine/ids/testing/clientHouse';
import { createPavilionText } from '../src/viewer/testing/pavilion';
import { expectAccessible } from './support/accessibility';
import { DEPOT_MODEL, openMoreTile } from './support/depotModel';
import { captureDownload, chooseFiles, dropFiles, openModelFile } from './support/files';
import { expect } from './support/fixtures';
import { getButton, HOUSE_FILE, openStorey } from './support/house';
import {
  getSelectionPanel,
  INPUT_DEVICES,
  isRoofGreen,
  isWallRed,
  openPavilion,
  test,
} from './support/pavilionTest';
import { dragPointer, offsetPoint } from './support/pointers';
import { findPixels, findPixelsInPng, isSelectionBlue } from './support/viewer';

const OFFICE_BCF = { name: 'office.bcf', content: zipFiles(createBcf21Files()) };

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

function getNoteDetail(page: Page) {
  return page.getByRole('region', { name: 'Note', exact: true });
}

async function fillFirstNote(page: Page, title: string) {
  await getField(page, 'Title').fill(title);
  await getField(page, 'Your name or email').fill('site@example.com');
}

async function openOfficeNotes(page: Page) {
  await openModelFile(page, HOUSE_FILE);
  await dropFiles(page, OFFICE_BCF);
  await expect(getNoteDetail(page)).toContainText('How wide is it?');
}

async function chooseElement(page: Page, name: RegExp) {
  await getButton(page, 'Choose Elements').click();
  await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Done').click();
}

async function chooseStatus(page: Page, status: string) {
  await getButton(page, /^Status/).click();
  await page.getByRole('radio', { name: status }).click();
  await expect(getButton(page, `Status: ${status}`)).toBeVisible();
}

for (const [device, options] of Object.entries(INPUT_DEVICES)) {
  test.describe(`by ${device}`, () => {
    test.use(options);

    test('a note from 3D returns to its view after a restart', async ({
      page,
      pointer,
      activate,
    }) => {
      await openPavilion(page);
      const { center } = await findPixels(page, isWallRed);
      await dragPointer(pointer, center, offsetPoint(center, 50, 0));
      await pointer.tap((await findPixels(page, isWallRed)).center);
      await expect(getSelectionPanel(page)).toContainText('Front wall');
      const expectedRoof = await findPixels(page, isRoofGreen);
      await activate('Add Note');
      await fillFirstNote(page, 'Damp patch');
      await expectAccessible(page);
      await activate('Save');
      await expect(page.getByText('Note saved')).toBeVisible();

      await page.reload();
      await activate(/^pavilion\.ifc/);
      await openMoreTile(page, 'Notes');
      await activate(/^Damp patch/);
      await expect(getNoteDetail(page)).toContainText('Front wall');
      await expectAccessible(page);
      await activate('Show in 3D');

      await expect(getSelectionPanel(page)).toContainText('Front wall');
      await expect(async () => {
        const roof = await findPixels(page, isRoofGreen);
        expect(roof.center.x).toBeCloseTo(expectedRoof.center.x, 0);
        expect(roof.center.y).toBeCloseTo(expectedRoof.center.y, 0);
      }).toPass({ timeout: 20_000 });
    });
  });
}

test('a note from Element Detail exports its wall, a camera and a snapshot', async ({ page }) => {
  await openModelFile(page, { name: 'pavilion.ifc', content: createPavilionText() });
  await openStorey(page, 'Ground');
  await getButton(page, /^Back wall/).click();
  await getButton(page, 'Add Note').click();
  await fillFirstNote(page, 'Too low');
  await getButton(page, 'Save').click();
  await openMoreTile(page, 'Notes');

  const { name, content } = await captureDownload(getButton(page, 'Export 1 note as BCF'));
  const entries = Object.entries(unzipSync(content));
  const readEntry = (fileName: string) =>
    Buffer.from(entries.find(([path]) => path.endsWith(fileName))?.[1] ?? []);
  expect(name).toBe('pavilion - Notes.bcf');
  expect(readEntry('markup.bcf').toString()).toContain('<CreationAuthor>site@example.com<');
  expect(readEntry('viewpoint.bcfv').toString()).toMatch(
    /<Selection>\s<Component IfcGuid[^]+<PerspectiveCamera>/,
  );
  expect(findPixelsInPng(readEntry('snapshot.png'), isSelectionBlue).pixelCount).toBeGreaterThan(
    1000,
  );
});

test('a note from Audit has the elements at fault, and asks before it is discarded', async ({
  page,
}) => {
  await openModelFile(page, DEPOT_MODEL);
  await openMoreTile(page, 'Audit');
  await page.getByRole('group', { name: 'Duplicate GUID' }).getByRole('button').click();
  await getButton(page, 'Add Note').click();
  await expect(getButton(page, /^(Gable|North) wall/)).toHaveCount(2);

  await getField(page, 'Description').fill('Export again');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep Working').click();
  await expect(getField(page, 'Description')).toHaveValue('Export again');
});

test('a note from an IDS failure says what was required and found', async ({ page }) => {
  await openModelFile(page, { name: 'House.ifc', content: CLIENT_HOUSE_TEXT });
  await openMoreTile(page, 'IDS');
  await chooseFiles(getButton(page, 'Import IDS'), {
    name: 'client.ids',
    content: CLIENT_IDS_TEXT,
  });
  await getButton(page, 'Add a note on Gable').click();
  await expect(getField(page, 'Description')).toHaveValue(
    /^Required: .+\nFound: No classification/,
  );
});

test('a first note needs a title and an author, and takes chosen elements', async ({ page }) => {
  await openModelFile(page, HOUSE_FILE);
  await openMoreTile(page, 'Notes');
  await getButton(page, 'Add Note').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText(/^Enter (a title|your name)/)).toHaveCount(2);

  await fillFirstNote(page, 'Check length');
  await chooseElement(page, /^Wall 2/);
  await getButton(page, 'Save').click();
  await expect(getNoteDetail(page)).toContainText('Wall 2');
});

test('the keyboard focus returns to Choose Elements after a choice', async ({ page }) => {
  await openModelFile(page, HOUSE_FILE);
  await openMoreTile(page, 'Notes');
  await getButton(page, 'Add Note').click();
  await chooseElement(page, /^Wall 2/);
  await expect(getButton(page, /^Wall 2/)).toBeVisible();
  await expect(getButton(page, 'Choose Elements')).toBeFocused();
});

test('an import keeps a local status and comment, and offers the file’s status', async ({
  page,
}) => {
  await openOfficeNotes(page);
  await chooseStatus(page, 'Resolved');
  await getField(page, 'Comment').fill('2 mm');
  await getField(page, 'Your name or email').fill('site@example.com');
  await getButton(page, 'Add Comment').click();
  await expect(getButton(page, /^Cracked wall/)).toContainText('2 comments');

  const reply = createBcf21Files();
  for (const name of Object.keys(reply)) reply[name] = reply[name].replace('"Open"', '"Closed"');
  await chooseFiles(getButton(page, 'Import BCF'), { name: 'reply.bcf', content: zipFiles(reply) });
  await expect(getButton(page, /^Cracked wall/)).toContainText(
    /Resolved.*Needs review.*2 comments/,
  );
  await getButton(page, 'Use Theirs').click();
  await expect(getButton(page, 'Status: Closed')).toBeVisible();
});

test('a file that is cut short is refused with its cause', async ({ page }) => {
  await openOfficeNotes(page);
  await dropFiles(page, {
    name: 'broken.bcf',
    content: zipFiles(FULL_BCF_30_FILES).subarray(0, 900),
  });
  await expect(page.getByText('It is not a zip, or it is cut short.')).toBeVisible();
  await expect(getButton(page, /^Cracked wall/)).toBeVisible();
});

test('a deleted note leaves the list', async ({ page }) => {
  await openOfficeNotes(page);
  await getButton(page, 'Delete Note').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No notes yet.')).toBeVisible();
});

test('removing a model that has notes asks first', async ({ page }) => {
  await openOfficeNotes(page);
  await page.reload();
  await getButton(page, 'Remove house.ifc').click();
  await expect(page.getByRole('dialog')).toContainText('house.ifc has 1 note');
});
