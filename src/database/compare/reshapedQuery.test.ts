import { describe, expect, it } from 'vitest';
import { IfcWriter } from '../../engine/writer/ifcWriter';
import { createRectangle, type PlanPoint } from '../../engine/writer/planGeometry';
import { addProduct } from '../../engine/writer/products';
import { createBox, type Prism } from '../../engine/writer/solids';
import { addProject } from '../../engine/writer/spatialStructure';
import { compareRevisions } from './testing/compareTestModels';

const SLAB = createBox([0, 0, 0], [10, 6, 0.2]);

function createModelText(prism: Prism | null): string {
  const writer = new IfcWriter((key) => key);
  addProject(writer, { project: 'Project', site: 'Site', building: 'Building' });
  addProduct(writer, 'IfcSlab', {
    attributes: { Name: 'Part' },
    body: prism ? [prism] : undefined,
  });
  return writer.formatFile('part.ifc', new Date(0));
}

function comparePrisms(oldPrism: Prism | null, newPrism: Prism | null) {
  return compareRevisions(createModelText(oldPrism), createModelText(newPrism));
}

async function listChangedMeasures(oldPrism: Prism | null, newPrism: Prism | null) {
  return (await comparePrisms(oldPrism, newPrism)).listFields('reshaped');
}

function createColumn(radius: number, sideCount: number, centerX = 0): Prism {
  const outline = Array.from({ length: sideCount }, (_, index): PlanPoint => {
    const angle = (2 * Math.PI * index) / sideCount;
    return [centerX + radius * Math.cos(angle), radius * Math.sin(angle)];
  });
  return { outline, depth: 3 };
}

describe('a shape has changed when', () => {
  it('it moves by a millimetre, also at map coordinates', async () => {
    const createFarBox = (x: number) => createBox([x, 0, 0], [x + 2, 1, 1]);
    expect(await listChangedMeasures(createFarBox(2_600_000), createFarBox(2_600_000.001))).toEqual(
      [['centerX', 2_600_001, 2_600_001.001]],
    );
  });

  it('a slab gains a hole of 0.15% within the same bounds', async () => {
    const piercedSlab = { ...SLAB, holes: [createRectangle([1, 1], [1.3, 1.3])] };
    expect(await listChangedMeasures(SLAB, piercedSlab)).toEqual([['volume', 12, 11.982]]);
  });

  it('a column with other facets moves by a centimetre', async () => {
    const measures = await listChangedMeasures(createColumn(0.2, 16), createColumn(0.2, 32, 0.01));
    expect(measures).toEqual([['centerX', 0, 0.01]]);
  });

  it('a column with the same facets grows by 1%', async () => {
    const measures = await listChangedMeasures(createColumn(0.2, 16), createColumn(0.202, 16));
    expect(measures).toContainEqual(['sizeX', 0.4, 0.404]);
  });

  it('an element loses its body', async () => {
    expect(await listChangedMeasures(SLAB, null)).toContainEqual(['volume', 12, null]);
  });
});

describe('a shape is unchanged when', () => {
  it('a flat face is split in two', async () => {
    const splitSlab: Prism = {
      ...SLAB,
      outline: [
        [0, 0],
        [5, 0],
        [10, 0],
        [10, 6],
        [0, 6],
      ],
    };
    expect(await listChangedMeasures(SLAB, splitSlab)).toEqual([]);
  });

  it('a round column has other facets', async () => {
    expect(await listChangedMeasures(createColumn(0.2, 14), createColumn(0.2, 48))).toEqual([]);
  });

  it('neither model gives the element a body', async () => {
    expect(await listChangedMeasures(null, null)).toEqual([]);
  });
});

it('counts a shape that cannot be built, and does not call it reshaped', async () => {
  const { comparison } = await comparePrisms(SLAB, createBox([0, 0, 0], [0, 0, 0]));
  expect(comparison).toMatchObject({ unbuiltShapeCount: 1, counts: { reshaped: 0 } });
});
