import { describe, expect, it } from 'vitest';
import { createStepText } from '../../engine/testing/stepFixtures';
import { createBuildingLines, LEVEL_2, type TestElement } from '../entities/testing/testBuilding';
import { listKindsWithChanges, mayHaveRenewedGuids } from './comparison';
import { compareRevisions, createWalls } from './testing/compareTestModels';

function createWall(overrides: Partial<TestElement> = {}): TestElement[] {
  return [{ name: 'Wall', guid: 'wall', ...overrides }];
}

async function compareValues(oldValue: string, newValue: string) {
  const { listFields } = await compareRevisions(
    createWall({ properties: { Value: oldValue } }),
    createWall({ properties: { Value: newValue } }),
  );
  return listFields('modified');
}

describe('matching by GUID', () => {
  it('lists an element that only B has as added, in natural name order', async () => {
    const result = await compareRevisions(createWalls('W1'), createWalls('W10', 'W1', 'W2'));
    expect(await result.listNames('added')).toEqual(['W2', 'W10']);
  });

  it('lists an element that only A has as removed', async () => {
    const result = await compareRevisions(createWalls('North', 'South'), createWalls('South'));
    expect(await result.listChanges('removed')).toMatchObject([
      { name: 'North', side: 'A', storeyName: 'Level 1' },
    ]);
  });

  it('finds no change in other record numbers and a new owner', async () => {
    const renumberedWalls = createWalls('South', 'North').map((wall) => ({
      ...wall,
      hasOwner: true,
    }));
    const { comparison } = await compareRevisions(createWalls('North', 'South'), renumberedWalls);
    expect(listKindsWithChanges(comparison)).toEqual([]);
  });

  it('tells GUIDs apart by letter case', async () => {
    const { comparison } = await compareRevisions(createWalls('wall'), createWalls('WALL'));
    expect(listKindsWithChanges(comparison)).toEqual(['added', 'removed']);
  });

  it('leaves openings out', async () => {
    const { comparison } = await compareRevisions(
      [],
      createWall({ className: 'IfcOpeningElement' }),
    );
    expect(listKindsWithChanges(comparison)).toEqual([]);
  });

  it('cannot compare an element without a GUID', async () => {
    const { comparison } = await compareRevisions(
      createWall({ guid: '' }),
      createWall({ guid: '' }),
    );
    expect(comparison.counts).toMatchObject({ notComparable: 2, added: 0, removed: 0 });
  });

  it('cannot compare any element whose GUID one of the models repeats', async () => {
    const duplicates = [...createWall(), ...createWall({ name: 'Copy' })];
    const { comparison } = await compareRevisions(duplicates, createWall({ name: 'Renamed' }));
    expect(listKindsWithChanges(comparison)).toEqual(['notComparable']);
    expect(comparison.counts.notComparable).toBe(3);
  });

  it.each([
    { names: ['shared', 'b1', 'b2'], isSuspected: false },
    { names: ['shared', 'b1', 'b2', 'b3'], isSuspected: true },
  ])('suspects renewed GUIDs only under a fifth shared: $names', async ({ names, isSuspected }) => {
    const result = await compareRevisions(createWalls('shared', 'a1', 'a2'), createWalls(...names));
    expect(mayHaveRenewedGuids(result.comparison)).toBe(isSuspected);
  });

  it('records which model is cut short', async () => {
    const stepText = createStepText(createBuildingLines(createWall()));
    const cutText = stepText.slice(0, stepText.lastIndexOf('IFCRELCONTAINED') + 50);
    const { comparison } = await compareRevisions(stepText, cutText);
    expect(comparison.isCutShort).toEqual({ A: false, B: true });
  });
});

describe('a modified element', () => {
  it('gives its old and new name, type and storey, and then its properties', async () => {
    const { listFields } = await compareRevisions(
      createWall({ properties: { FireRating: "IFCLABEL('EI30')", Finish: "IFCLABEL('Paint')" } }),
      createWall({
        name: 'Pier',
        className: 'IfcColumn',
        storeyId: LEVEL_2,
        properties: { Finish: "IFCLABEL('Paint')", FireRating: "IFCLABEL('EI60')" },
      }),
    );
    expect(await listFields('modified')).toEqual([
      ['name', 'Wall', 'Pier'],
      ['type', 'IfcWall', 'IfcColumn'],
      ['storey', 'Level 1', 'Level 2'],
      ['FireRating', 'EI30', 'EI60'],
    ]);
  });

  it('gives the properties of a set that only one model has', async () => {
    const { listFields } = await compareRevisions(
      createWall({ properties: { IsExternal: 'IFCBOOLEAN(.F.)' } }),
      createWall({ quantities: { NetVolume: 2.5 } }),
    );
    expect(await listFields('modified')).toEqual([
      ['IsExternal', false, null],
      ['NetVolume', null, 2.5],
    ]);
  });

  it('finds no change in a set that a new set only displaces', async () => {
    const quantities = { NetVolume: 2 };
    const { listFields } = await compareRevisions(
      createWall({ quantities }),
      createWall({ quantities, properties: { Finish: "IFCLABEL('Paint')" } }),
    );
    expect(await listFields('modified')).toEqual([['Finish', null, 'Paint']]);
  });

  it('gives the change of a shared set for each element that has it', async () => {
    const rateWalls = (rating: string) =>
      createWalls('North', 'South').map((wall) => ({ ...wall, properties: { Rating: rating } }));
    const result = await compareRevisions(rateWalls('IFCINTEGER(1)'), rateWalls('IFCINTEGER(2)'));
    expect(await result.listFields('modified')).toEqual([
      ['Rating', 1, 2],
      ['Rating', 1, 2],
    ]);
  });

  it.each([
    ['IFCBOOLEAN(.T.)', 'IFCBOOLEAN(.F.)', true, false],
    ['IFCBOOLEAN(.T.)', 'IFCINTEGER(1)', true, 1],
    ["IFCLABEL('3')", 'IFCINTEGER(3)', '3', 3],
    ["IFCLABEL('oak')", "IFCLABEL('Oak')", 'oak', 'Oak'],
    ['IFCLENGTHMEASURE(3000.)', 'IFCLENGTHMEASURE(3000.006)', 3000, 3000.006],
    ['IFCREAL(2.E-12)', 'IFCREAL(3.E-12)', 2e-12, 3e-12],
    ['IFCINTEGER(12345678)', 'IFCINTEGER(12345679)', 12345678, 12345679],
    ['IFCTIMESTAMP(1700000000)', 'IFCTIMESTAMP(1700000001)', 1700000000, 1700000001],
    ['$', 'IFCINTEGER(0)', null, 0],
    ["(IFCLABEL('a'),IFCLABEL('b'))", "(IFCLABEL('a'),IFCLABEL('c'))", 'a, b', 'a, c'],
  ])('finds a change from %s to %s', async (oldStep, newStep, oldValue, newValue) => {
    expect(await compareValues(oldStep, newStep)).toEqual([['Value', oldValue, newValue]]);
  });

  it.each([
    ['IFCLENGTHMEASURE(3000.)', 'IFCLENGTHMEASURE(3000.002)'],
    ['IFCLENGTHMEASURE(5000000.)', 'IFCLENGTHMEASURE(5000001.)'],
    ['IFCLENGTHMEASURE(0.)', 'IFCLENGTHMEASURE(-2.1E-13)'],
    ["IFCLABEL('B\\X\\E9ton')", "IFCTEXT('B\\X2\\00E9\\X0\\ton')"],
    ['$', "IFCLABEL('')"],
  ])('finds no change from %s to %s', async (oldStep, newStep) => {
    expect(await compareValues(oldStep, newStep)).toEqual([]);
  });

  it('finds no change when the project goes from millimetres to metres', async () => {
    const createLines = (height: number) =>
      createBuildingLines(
        createWall({
          properties: {
            Height: `IFCLENGTHMEASURE(${height})`,
            Courses: `(IFCLENGTHMEASURE(${height / 2}),IFCLENGTHMEASURE(${height / 4}))`,
          },
        }),
      );
    const inMetres = createLines(2.700001).replace('.MILLI.', '$');
    const { comparison } = await compareRevisions(createLines(2700), inMetres);
    expect(listKindsWithChanges(comparison)).toEqual([]);
  });
});
