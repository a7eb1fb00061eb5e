import { HOUSE_IDS, HOUSE_RECORDS } from '../src/database/tree/testing/twoStoreyHouse';
import { containElements, createRoot } from '../src/engine/model/testing/recordLines';
import { createStepText } from '../src/engine/testing/stepFixtures';
import { expectAccessible } from './support/accessibility';
import { openModelFile } from './support/files';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getElementDetail,
  getElementList,
  HOUSE_FILE,
  openStorey,
  PHONE_VIEWPORT,
} from './support/house';

function createHouseWithRafters(rafterCount: number) {
  const ids = Array.from({ length: rafterCount }, (_, index) => 1001 + index);
  const rafters = ids.map((id, index) => createRoot(id, 'IFCMEMBER', `Rafter ${index + 1}`));
  const records = [...HOUSE_RECORDS, ...rafters, containElements(HOUSE_IDS.attic, ...ids)];
  return { name: 'rafters.ifc', content: createStepText(records) };
}

test.describe('on a phone', () => {
  test.use({ viewport: PHONE_VIEWPORT });

  test('Level 1 lists only its own elements, grouped by type', async ({ page }) => {
    await openModelFile(page, HOUSE_FILE);
    await openStorey(page, 'Level 1');
    await expect(getElementList(page)).toMatchAriaSnapshot(`
      - group "Elements":
        - /children: equal
        - button "Doors IfcDoor 1"
        - button "TÜR 100% IfcDoor"
        - button "Furniture IfcFurniture 1"
        - button "Table IfcFurniture"
        - button "Spaces IfcSpace 1"
        - button "101 · Kitchen IfcSpace"
        - button "Stairs IfcStair 1"
        - button "Main stair IfcStair"
        - button "Stair Flights IfcStairFlight 1"
        - button "Lower flight IfcStairFlight"
        - button "Walls IfcWall 2"
        - button "Wall 2 Solid masonry"
        - button "Wall 10 IfcWall"
    `);
    await expectAccessible(page);
  });

  test('an empty storey says "No elements."', async ({ page }) => {
    await openModelFile(page, HOUSE_FILE);
    await openStorey(page, 'Attic');
    await expect(page.getByText('No elements.', { exact: true })).toBeVisible();
  });

  test('a storey of 20,000 rafters scrolls to its end under a sticky header', async ({ page }) => {
    await openModelFile(page, createHouseWithRafters(20_000));
    await openStorey(page, 'Attic');
    const list = getElementList(page);
    await expect(getButton(list, 'Rafter 1 IfcMember')).toBeVisible();
    await list.evaluate((element) => {
      element.scrollTop = element.scrollHeight;
    });
    await expect(getButton(list, 'Rafter 20000 IfcMember')).toBeInViewport();
    await expect(getButton(list, 'Members IfcMember 20,000')).toBeInViewport();
    expect(await list.getByRole('button').count()).toBeLessThan(200);
  });
});

test.describe('on a desktop', () => {
  test.use({ colorScheme: 'dark' });

  test.beforeEach(async ({ page }) => {
    await openModelFile(page, HOUSE_FILE);
    await openStorey(page, 'Level 1');
  });

  test('an element opens beside its list and the outline', async ({ page }) => {
    await getButton(page, /^Wall 2/).click();
    await expect(getElementDetail(page).getByRole('heading', { name: 'Wall 2' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Spatial structure' })).toBeVisible();
    await expectAccessible(page);
  });

  test("a search narrows the storey's list", async ({ page }) => {
    await page.getByRole('searchbox', { name: 'Search this list' }).fill('tür');
    await expect(getElementList(page).getByRole('button')).toHaveText([/Doors/, /TÜR/]);
  });

  test("a type filter narrows the storey's list", async ({ page }) => {
    await getButton(page, 'Filter by Type').click();
    await page.getByRole('radio', { name: 'Walls' }).click();
    await expect(getElementList(page).getByRole('button')).toHaveText([
      /Walls/,
      /Wall 2/,
      /Wall 10/,
    ]);
  });

  test("a group's header collapses its rows", async ({ page }) => {
    await getButton(page, 'Doors IfcDoor 1').click();
    await expect(getButton(page, /^TÜR/)).toHaveCount(0);
  });

  test('an element in no storey is under Unassigned', async ({ page }) => {
    await getButton(page, /^Unassigned/).click();
    await expect(getElementList(page).getByRole('button')).toHaveText([
      /Columns/,
      /Unassigned column/,
    ]);
  });
});
