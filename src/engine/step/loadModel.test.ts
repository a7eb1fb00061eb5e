import { describe, expect, it } from 'vitest';
import { MAX_MODEL_BYTES, MAX_NESTING_DEPTH } from '../limits';
import { MemoryJobContext } from '../testing/memoryJobContext';
import { createStepText, requireRecord } from '../testing/stepFixtures';
import { fetchRecord } from './fetchRecords';
import { loadModel, type LoadOptions } from './loadModel';

async function loadText(text: string, options?: LoadOptions) {
  const context = new MemoryJobContext();
  const file = context.addFile('model.ifc', text);
  return { context, file, model: await loadModel(file, context, options) };
}

function createPlacementChain(length: number): string {
  return createStepText(
    Array.from(
      { length },
      (_, index) => `#${index + 1}=IFCLOCALPLACEMENT(${index ? `#${index}` : '$'},$);`,
    ),
  );
}

function createNestedLists(depth: number): string {
  return createStepText(`#1=IFCWALL(${'('.repeat(depth)}${')'.repeat(depth)});`);
}

describe('loading a model', () => {
  it('reads a point list that spans several ranges, reading each byte once', async () => {
    const points = Array(200_000).fill('(1.5,2.5,3.5)').join(',');
    const { model, context, file } = await loadText(
      createStepText(`#1=IFCCARTESIANPOINTLIST3D((${points}));`),
    );
    expect(requireRecord(model, 1).getNumbers('CoordList')).toHaveLength(600_000);
    expect(context.readByteCount).toBe(file.sizeBytes);
  });

  it('reports progress that rises to 1', async () => {
    const { context } = await loadText(createStepText(`#1=IFCWALL();${' '.repeat(3_000_000)}`));
    expect(context.progressFractions[0]).toBeLessThan(0.5);
    expect(context.progressFractions.at(-1)).toBe(1);
  });

  it('finds the one missing face of a shell with many thousands', async () => {
    const faceIds = Array.from({ length: 20_000 }, (_, index) => `#${index + 3}`);
    const faces = faceIds.slice(0, -1).map((id) => `${id}=IFCFACE(());`);
    const { model } = await loadText(
      createStepText(['#1=IFCOPENSHELL(());', `#2=IFCOPENSHELL((${faceIds}));`, ...faces]),
    );
    expect(model.problems).toEqual([{ kind: 'missingRecords', count: 1, examples: ['#20002'] }]);
  });

  it.each([
    ['lists', createNestedLists(MAX_NESTING_DEPTH)],
    ['placements', createPlacementChain(MAX_NESTING_DEPTH)],
  ])('accepts %s at the nesting limit', async (_, text) => {
    expect((await loadText(text)).model.problems).toEqual([]);
  });

  it.each([
    ['an empty file', '', 'empty'],
    ['notes', 'Call the engineer.', "doesn't start like"],
    [
      'a mechanical part',
      createStepText('#1=PRODUCT();', 'AUTOMOTIVE_DESIGN'),
      'AUTOMOTIVE_DESIGN',
    ],
    ['a header with no schema', createStepText('#1=IFCWALL();', ''), 'name a schema'],
    ['a header with no records', createStepText(''), 'no records'],
    ['lists past the nesting limit', createNestedLists(MAX_NESTING_DEPTH + 1), 'lists are nested'],
    [
      'placements past the nesting limit',
      createPlacementChain(MAX_NESTING_DEPTH + 1),
      'placements are nested',
    ],
  ])('refuses %s and names the cause', async (_, text, expectedCause) => {
    await expect(loadText(text)).rejects.toMatchObject({
      message: "This file isn't a readable IFC model.",
      detail: expect.stringContaining(expectedCause),
    });
  });

  it('refuses a file above the size limit without reading it', async () => {
    const file = { path: 'absent.ifc', sizeBytes: MAX_MODEL_BYTES + 1 };
    await expect(loadModel(file, new MemoryJobContext())).rejects.toMatchObject({
      detail: 'It is larger than 2 GB.',
    });
  });
});

describe('loading a model without its geometry', () => {
  const text = createStepText([
    '#1=IFCCARTESIANPOINT((0.,0.,3.));',
    '#2=IFCCARTESIANPOINT((nan,0.,0.));',
    '#3=IFCPOLYLINE((#1,#9));',
    "#4=IFCWALL('a',$,'North');",
  ]);

  it('keeps walls in memory and only counts points', async () => {
    const { model } = await loadText(text, { skipGeometry: true });
    expect([
      model.recordCount,
      model.getRecord(1),
      requireRecord(model, 4).getString('Name'),
    ]).toEqual([4, null, 'North']);
  });

  it('keeps a geometry class that the caller requires', async () => {
    const { model } = await loadText(text, {
      skipGeometry: true,
      isClassRequired: (ifcClass) => ifcClass.isA('IfcCurve'),
    });
    expect(model.listIds('IfcRepresentationItem')).toEqual([3]);
  });

  it('still finds the problems of its geometry', async () => {
    const { model } = await loadText(text, { skipGeometry: true });
    expect(model.problems.map(({ kind }) => kind)).toEqual(['invalidNumbers', 'missingRecords']);
  });

  it('can fetch a point from the file', async () => {
    const { model, file, context } = await loadText(text, { skipGeometry: true });
    expect((await fetchRecord(model, 1, file, context))?.getNumbers('Coordinates')).toEqual([
      0, 0, 3,
    ]);
  });
});
