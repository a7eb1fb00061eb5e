import type { Locator, Page } from '@playwright/test';
import {
  createBuildingLines,
  LEVEL_2,
  type TestElement,
} from '../../src/database/entities/testing/testBuilding';
import { createStepText } from '../../src/engine/testing/stepFixtures';
import type { TestFile } from './files';

export const SHARED_GUID = '2Twinaaaaaaaaaaaaaaaaa';

const EXTERNAL = { IsExternal: 'IFCBOOLEAN(.T.)' };

export function createModelFile(name: string, elements: TestElement[]): TestFile {
  return { name, content: createStepText(createBuildingLines(elements)) };
}

/** Two external walls that share a GUID, an internal wall and an external door. */
export const DEPOT_MODEL = createModelFile('Depot.ifc', [
  {
    name: 'North wall',
    guid: SHARED_GUID,
    properties: EXTERNAL,
    quantities: { NetSideArea: 10, GrossSideArea: 12, NetVolume: 2 },
  },
  {
    name: 'Gable wall',
    className: 'IfcWallStandardCase',
    guid: SHARED_GUID,
    storeyId: LEVEL_2,
    properties: EXTERNAL,
    quantities: { GrossSideArea: 5 },
  },
  {
    name: 'Partition',
    properties: { IsExternal: 'IFCBOOLEAN(.F.)', Width: 'IFCLENGTHMEASURE(100.)' },
  },
  { name: 'HAUSTÜR', className: 'IfcDoor', properties: EXTERNAL },
]);

/** A string matches the whole name. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function openMoreTile(page: Page, label: string): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, new RegExp(`^${label}`)).click();
}

export async function chooseOption(
  page: Page,
  selectLabel: string,
  optionName: string | RegExp,
): Promise<void> {
  await getButton(page, new RegExp(`^${selectLabel}:`)).click();
  await page
    .getByRole('dialog', { name: selectLabel })
    .getByRole('radio', { name: optionName, exact: true })
    .click();
}
