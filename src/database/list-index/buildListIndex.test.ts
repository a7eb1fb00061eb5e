import { describe, expect, it } from 'vitest';
import { createSearchSet } from '../entities/entitiesDao';
import { LEVEL_2, openTestBuilding, type TestElement } from '../entities/testing/testBuilding';
import { listEntityGroups, listGroupRows } from '../entity-set/entitySetDao';
import { createAllElementsSet } from '../overview/overviewDao';
import { DEFAULT_QUANTITY_FILTER, listQuantityRows } from '../quantities/quantitiesDao';
import { runQuery } from '../query/queryDao';
import type { QueryOperator } from '../query/queryRow';
import { createStoreySet } from '../tree/treeDao';

/** They fill three blocks and a part of a fourth. */
const WALL_NUMBERS = Array.from({ length: 100 }, (_, index) => 100 - index);

/** Two property sets are shared, and each quantity set has one owner. Both hold a NetArea. */
function createWall(wallNumber: number): TestElement {
  return {
    name: `Basic Wall:${wallNumber}`,
    storeyId: wallNumber % 5 === 0 ? LEVEL_2 : undefined,
    properties: {
      IsExternal: wallNumber % 2 === 0 ? 'IFCBOOLEAN(.T.)' : 'IFCBOOLEAN(.F.)',
      NetArea: 'IFCAREAMEASURE(0.5)',
    },
    quantities: wallNumber % 4 === 0 ? { NetArea: wallNumber, NetVolume: 1 } : undefined,
  };
}

const DOOR_NAMES = [
  'Door 36" x 84"',
  'Door [A]',
  'Door *',
  'Door \\ left',
  'Door ?',
  'Door\0rear',
  'Door 🚪',
  'Door 🪟',
];

const { cache, modelId, summary, listNames } = await openTestBuilding([
  ...WALL_NUMBERS.map(createWall),
  ...DOOR_NAMES.map((name) => ({ name, className: 'IfcDoor' })),
]);

function listWallNames(isIncluded: (wallNumber: number) => boolean): string[] {
  return WALL_NUMBERS.filter(isIncluded).map((wallNumber) => `Basic Wall:${wallNumber}`);
}

function searchNames(text: string) {
  return listNames(createSearchSet(modelId, { text, groupClass: null, storey: 'all' }));
}

async function queryWallNames(...conditions: [string, QueryOperator, string?][]) {
  const rows = conditions.map(([propName, operator, value = '']) => ({
    type: 'IfcWall',
    propName,
    operator,
    value,
  }));
  return listNames(await runQuery(cache, modelId, summary.classCounts, rows));
}

describe('a list of more walls than fit one block', () => {
  it('counts the elements of each class', async () => {
    expect(await listEntityGroups(cache, createAllElementsSet(modelId))).toMatchObject([
      { className: 'IfcDoor', entityCount: 8 },
      { className: 'IfcWall', entityCount: 100 },
    ]);
  });

  it('keeps natural name order across the end of a block', async () => {
    const [, walls] = await listEntityGroups(cache, createAllElementsSet(modelId));
    expect(await listGroupRows(cache, modelId, [walls], 31, 33)).toMatchObject([
      { name: 'Basic Wall:32' },
      { name: 'Basic Wall:33' },
    ]);
  });

  it('separates the storeys that share a block', async () => {
    expect(await listNames(createStoreySet(modelId, LEVEL_2))).toEqual(
      listWallNames((wallNumber) => wallNumber % 5 === 0),
    );
  });

  it('totals the walls with quantities, and counts the others as no data', async () => {
    expect(await listQuantityRows(cache, modelId, DEFAULT_QUANTITY_FILTER)).toContainEqual(
      expect.objectContaining({ type: 'IfcWall', count: 100, noData: 75, area: 1300, volume: 25 }),
    );
  });
});

describe('a search', () => {
  it('finds every wall by the start that their names share', async () => {
    expect(await searchNames('basic')).toEqual(listWallNames(() => true));
  });

  it('finds text that runs past the start that the names share', async () => {
    expect(await searchNames('wall:32')).toEqual(['Basic Wall:32']);
  });

  it.each(['" x', '[', '*', '\\', '?', '🚪'])('takes %s as plain text', async (text) => {
    expect(await searchNames(text)).toEqual(DOOR_NAMES.filter((name) => name.includes(text)));
  });

  it('finds text after a NUL in a name', async () => {
    expect(await searchNames('rear')).toHaveLength(1);
  });

  it('finds a GUID that an exporter wrote with letters outside ASCII', async () => {
    const building = await openTestBuilding([{ name: 'Door', guid: 'TÜR-01' }]);
    const search = { text: 'tür-01', groupClass: null, storey: 'all' } as const;
    expect(await building.listNames(createSearchSet(building.modelId, search))).toEqual(['Door']);
  });

  it('does not match the separator between two stored names', async () => {
    expect(await searchNames(',')).toEqual([]);
  });

  it('finds nothing for a pasted text of 60,000 characters', async () => {
    expect(await searchNames('x'.repeat(60_000))).toEqual([]);
  });
});

describe('a query', () => {
  it('finds every owner of a shared set', async () => {
    expect(await queryWallNames(['IsExternal', 'equals', 'true'])).toEqual(
      listWallNames((wallNumber) => wallNumber % 2 === 0),
    );
  });

  it('finds the only owner of a set', async () => {
    expect(await queryWallNames(['NetArea', 'equals', '64'])).toEqual(['Basic Wall:64']);
  });

  it('lists once a wall that has the property in two sets', async () => {
    expect(await queryWallNames(['NetArea', 'exists'])).toEqual(listWallNames(() => true));
  });

  it('finds a serial number with more digits than a double holds', async () => {
    const value = '1234567890123456789';
    const building = await openTestBuilding([
      { name: 'Pump', properties: { Serial: `IFCINTEGER(${value})` } },
    ]);
    const rows = [{ type: '', propName: 'Serial', operator: 'equals' as const, value }];
    const matches = await runQuery(building.cache, building.modelId, [], rows);
    expect(await building.listNames(matches)).toEqual(['Pump']);
  });

  it('applies a missing property, a range and "is not" together', async () => {
    const names = await queryWallNames(
      ['NetVolume', 'isMissing'],
      ['NetArea', 'lt', '1'],
      ['IsExternal', 'isNot', 'false'],
    );
    expect(names).toEqual(listWallNames((wallNumber) => wallNumber % 4 === 2));
  });
});

it.each(['block_sets', 'set_owners'])('leaves no row in the staging table %s', async (table) => {
  expect(await cache.getAllAsync(`SELECT * FROM ${table}`, [])).toEqual([]);
});
