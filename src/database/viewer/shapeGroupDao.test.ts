import { beforeAll, expect, test } from 'vitest';
import { createPavilionText, createWallsWithSetsText } from '../../viewer/testing/pavilion';
import { listColorProperties, listShapeGroups, type Grouping } from './shapeGroupDao';
import { openMeshedModel, type MeshedModel } from './testing/openMeshedModel';

let model: MeshedModel;
beforeAll(async () => {
  model = await openMeshedModel(createPavilionText());
});

async function groupNames(grouping: Grouping, { cache, modelId, getNames } = model) {
  const groups = await listShapeGroups(cache, modelId, grouping);
  return new Map(groups.map(({ value, ids }) => [value, getNames(ids)]));
}

test('a type whose elements have no shape gets no group', async () => {
  const types = [...(await groupNames({ kind: 'type' })).keys()];
  expect(types).toEqual(['IfcPlate', 'IfcSlab', 'IfcSpace', 'IfcWall']);
});

test('a part is in the storey of its whole', async () => {
  expect((await groupNames({ kind: 'storey' })).get('Upper')).toEqual(['Roof panel']);
});

test('a layered wall takes the material of its thickest layer', async () => {
  expect([...(await groupNames({ kind: 'material' })).keys()]).toEqual(['Brick', null]);
});

test('elements that lack the property form a group of their own', async () => {
  expect(await groupNames({ kind: 'property', name: 'isexternal' })).toEqual(
    new Map([
      [true, ['Front wall']],
      [false, ['Back wall']],
      [null, ['101', 'Floor', 'Roof panel']],
    ]),
  );
});

test('walls with a property in two sets all take it from the first set by name', async () => {
  const walls = await openMeshedModel(
    createWallsWithSetsText([
      { name: 'North', sets: { Outside: { Finish: 'Ash' }, Inside: { Finish: 'Oak' } } },
      { name: 'South', sets: { Outside: { Finish: 'Oak' }, Inside: { Finish: 'Ash' } } },
      { name: 'West', sets: { Outside: { Finish: 'Ash' }, Inside: { Finish: 'Oak' } } },
    ]),
  );
  expect(await groupNames({ kind: 'property', name: 'Finish' }, walls)).toEqual(
    new Map([
      ['Oak', ['North', 'West']],
      ['Ash', ['South']],
    ]),
  );
});

test('properties and quantities can both colour the model', async () => {
  expect(await listColorProperties(model.cache, [model.modelId])).toEqual(
    expect.arrayContaining(['FireRating', 'NetFloorArea']),
  );
});
