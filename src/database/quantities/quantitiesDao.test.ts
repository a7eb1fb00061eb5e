import { describe, expect, it } from 'vitest';
import type { MeshFileSummary } from '../../engine/mesh/meshChunk';
import {
  getTestElementId,
  LEVEL_2,
  openTestBuilding,
  SQUARE_FOOT,
  type TestElement,
} from '../entities/testing/testBuilding';
import { insertShapeRows, saveGeometryCache } from '../viewer/shapeDao';
import {
  createNoDataSet,
  createQuantityRowSet,
  DEFAULT_QUANTITY_FILTER,
  listQuantityRows,
  type QuantityFilter,
} from './quantitiesDao';

const FACADE: TestElement = {
  name: 'Facade',
  quantities: {
    GrossSideArea: 12,
    NetSideArea: 10,
    GrossFootprintArea: 0.8,
    GrossVolume: 2.5,
    NetVolume: 2,
  },
};
const GABLE: TestElement = {
  name: 'Gable',
  className: 'IfcWallStandardCase',
  storeyId: LEVEL_2,
  quantities: { GrossSideArea: 5 },
};
const IMPORTED: TestElement = {
  name: 'Imported',
  quantities: { NetSideArea: 100 },
  areaUnit: SQUARE_FOOT,
};
const PARAPET: TestElement = { name: 'Parapet' };

async function listRows(elements: TestElement[], filter?: Partial<QuantityFilter>) {
  const { cache, modelId } = await openTestBuilding(elements);
  return listQuantityRows(cache, modelId, { ...DEFAULT_QUANTITY_FILTER, ...filter });
}

describe('declared quantities', () => {
  it('take one area and one volume from each wall, net before gross', async () => {
    expect(await listRows([FACADE, GABLE])).toMatchObject([
      { type: 'IfcWall', count: 2, area: 15, areaUnit: 'm²', volume: 2, volumeUnit: 'm³' },
    ]);
  });

  it('put the gross names first on the gross basis', async () => {
    expect(await listRows([FACADE, GABLE], { basis: 'gross' })).toMatchObject([
      { area: 17, volume: 2.5 },
    ]);
  });

  it('say which names fed a row', async () => {
    expect(await listRows([FACADE, GABLE])).toMatchObject([
      { areaNames: ['NetSideArea', 'GrossSideArea'], volumeNames: ['NetVolume'] },
    ]);
  });

  it('give square feet a row apart from square metres', async () => {
    expect(await listRows([FACADE, IMPORTED])).toMatchObject([
      { count: 1, area: 10, areaUnit: 'm²' },
      { count: 1, area: 100, areaUnit: 'ft²', volume: null },
    ]);
  });

  it('count a wall with neither value under no data', async () => {
    expect(await listRows([FACADE, GABLE, PARAPET])).toMatchObject([{ count: 3, noData: 1 }]);
  });

  it('narrow to one storey', async () => {
    expect(await listRows([FACADE, GABLE], { storey: LEVEL_2 })).toMatchObject([
      { count: 1, area: 5 },
    ]);
  });

  it('do not sum both a wall and the walls that it is made of', async () => {
    const leaf = { name: 'Leaf', partOf: 'Facade', quantities: { NetSideArea: 10, NetVolume: 1 } };
    expect(await listRows([FACADE, leaf])).toMatchObject([{ count: 2, area: 10, volume: 2 }]);
  });
});

describe('the elements behind the figures', () => {
  it('are those that each row counts', async () => {
    const { cache, modelId, listNames } = await openTestBuilding([
      FACADE,
      GABLE,
      IMPORTED,
      PARAPET,
    ]);
    const rows = await listQuantityRows(cache, modelId, DEFAULT_QUANTITY_FILTER);
    const entitySets = rows.map((row) =>
      createQuantityRowSet(modelId, DEFAULT_QUANTITY_FILTER, row),
    );
    expect(await Promise.all(entitySets.map(listNames))).toEqual([
      ['Facade', 'Gable', 'Parapet'],
      ['Imported'],
    ]);
  });

  it('are those with neither value for no data', async () => {
    const { modelId, listNames } = await openTestBuilding([FACADE, GABLE, PARAPET]);
    expect(await listNames(createNoDataSet(modelId, DEFAULT_QUANTITY_FILTER))).toEqual(['Parapet']);
  });
});

interface TestShape {
  volume: number;
  isClosed?: boolean;
  problem?: string;
}

async function measureRows(
  elements: (TestElement & { shape?: TestShape })[],
  isBuildComplete = true,
) {
  const { cache, modelId } = await openTestBuilding(elements);
  const bounds = [0, 0, 0, 1, 1, 1];
  const shapeRows = elements.flatMap(({ shape }, index) => {
    if (!shape) return [];
    const { volume, isClosed = true, problem = null } = shape;
    return [[getTestElementId(index), ...bounds, volume, 6, Number(isClosed), 12, problem]];
  });
  await insertShapeRows(cache, modelId, JSON.stringify(shapeRows));
  if (isBuildComplete) {
    await saveGeometryCache(cache, modelId, { meshPath: '', summary: {} as MeshFileSummary });
  }
  return listQuantityRows(cache, modelId, DEFAULT_QUANTITY_FILTER);
}

describe('measured volumes', () => {
  it('never enter the declared total', async () => {
    const rows = await measureRows([
      { ...FACADE, shape: { volume: 3 } },
      { ...PARAPET, shape: { volume: 1 } },
    ]);
    expect(rows).toMatchObject([{ volume: 2, noData: 1, measuredVolume: 4, measuredCount: 2 }]);
  });

  it.each([
    ['is open', { volume: 1, isClosed: false }],
    ['has uncut openings', { volume: 1, problem: 'uncut' }],
  ])('leave out a shape that %s', async (_description, shape) => {
    expect(await measureRows([{ ...PARAPET, shape }])).toMatchObject([{ measuredVolume: null }]);
  });

  it('leave out the parts of a measured whole, at any depth', async () => {
    const rows = await measureRows([
      { name: 'Whole', shape: { volume: 3 } },
      { name: 'Leaf', partOf: 'Whole' },
      { name: 'Panel', partOf: 'Leaf', shape: { volume: 1 } },
    ]);
    expect(rows).toMatchObject([{ measuredVolume: 3 }]);
  });

  it('sum the parts of a whole that has no shape', async () => {
    const rows = await measureRows([
      { name: 'Whole' },
      { name: 'Leaf', partOf: 'Whole', shape: { volume: 1 } },
    ]);
    expect(rows).toMatchObject([{ measuredVolume: 1 }]);
  });

  it('are withheld while shapes are still being built', async () => {
    const rows = await measureRows([{ ...PARAPET, shape: { volume: 1 } }], false);
    expect(rows).toMatchObject([{ measuredVolume: null }]);
  });
});
