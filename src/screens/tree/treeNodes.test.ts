import { expect, it } from 'vitest';
import { openTestModel } from '../../database/testing/openTestModel';
import { HOUSE_RECORDS } from '../../database/tree/testing/twoStoreyHouse';
import {
  aggregateParts,
  containElements,
  createProject,
  createRoot,
} from '../../engine/model/testing/recordLines';
import { listOutlineRows } from './listOutlineRows';
import { loadRootNodes } from './treeNodes';

/** Toggles the rows with `toggledTitles` in turn, and returns the outline as indented lines. */
async function printOutline(records: string[], toggledTitles: string[] = [], schema?: string) {
  const { databases, modelId } = await openTestModel(records, { schema });
  const rootNodes = await loadRootNodes(databases.cache, modelId);
  const toggledPaths = new Set<string>();
  let rows = await listOutlineRows(rootNodes, toggledPaths);
  for (const title of toggledTitles) {
    toggledPaths.add(rows.find(({ node }) => node.title === title)!.path);
    rows = await listOutlineRows(rootNodes, toggledPaths);
  }
  return rows.map(
    ({ depth, node: { title, elementCount } }) =>
      ' '.repeat(depth) + title + (elementCount === undefined ? '' : ` (${elementCount})`),
  );
}

it('a house starts expanded down to its storeys', async () => {
  expect(await printOutline(HOUSE_RECORDS)).toEqual([
    'House · House on the hill',
    ' Plot',
    '  Main house',
    '   Level 1 (7)',
    '   Level 2 (1)',
    '   Attic (0)',
    'Unassigned (1)',
  ]);
});

it('a collapsed site hides its building', async () => {
  expect(await printOutline(HOUSE_RECORDS, ['Plot'])).toEqual([
    'House · House on the hill',
    ' Plot',
    'Unassigned (1)',
  ]);
});

it('a storey expands down to the flight of its stair', async () => {
  const outline = await printOutline(HOUSE_RECORDS, ['Level 1', 'Stairs', 'Main stair']);
  expect(outline.slice(6, 10)).toEqual([
    '    Stairs (1)',
    '     Main stair',
    '      Stair Flights (1)',
    '       Lower flight',
  ]);
});

it('a bridge shows its parts with their elements', async () => {
  const records = [
    ...createProject(),
    createRoot(10, 'IFCBRIDGE', 'Viaduct'),
    createRoot(11, 'IFCBRIDGEPART', 'Deck'),
    createRoot(12, 'IFCBEAM', 'Girder'),
    aggregateParts(1, 10),
    aggregateParts(10, 11),
    containElements(11, 12),
  ];
  expect((await printOutline(records, [], 'IFC4X3')).slice(1)).toEqual([' Viaduct', '  Deck (1)']);
});

it('a storey that no building aggregates is a root', async () => {
  const records = [...createProject(), createRoot(10, 'IFCBUILDINGSTOREY', 'Mezzanine')];
  expect(await printOutline(records)).toContain('Mezzanine (0)');
});

it('a group of 60 piles shows 50 and leads to the whole list', async () => {
  const piles = Array.from({ length: 60 }, (_, index) =>
    createRoot(index + 1, 'IFCPILE', `Pile ${index + 1}`),
  );
  const outline = await printOutline(piles, ['Unassigned', 'Piles']);
  expect(outline.slice(-2)).toEqual(['  Pile 50', '  Show All 60']);
});
