import { beforeEach, describe, expect, it } from 'vitest';
import { expectPoint, expectSolid } from '../curves/testing/assertions';
import { SHAPE_PROBLEMS } from '../shapeError';
import { BuildingFile } from '../testing/buildingFile';

let file: BuildingFile;
beforeEach(() => {
  file = new BuildingFile();
});

const addCube = () => file.addBox([0, 0, 0], [1, 1, 1]);

describe('choosing a representation', () => {
  it('draws the Body and no other', async () => {
    const others = ['Clearance', 'Facetation', null].map((name) =>
      file.addRepresentation([addCube()], name),
    );
    file.addProduct('IfcWall', [...others, file.addRepresentation([file.addWallSolid()])]);
    expectSolid(await file.drawElement(), 2.4);
  });

  it.each(['Facetation', null])('draws the one named %s where there is no Body', async (name) => {
    file.addProduct('IfcWall', [file.addRepresentation([addCube()], name)]);
    expectSolid(await file.drawElement(), 1);
  });

  it('draws a Body that is listed twice once', async () => {
    const body = file.addRepresentation([addCube()]);
    file.addProduct('IfcWall', [body, body]);
    expectSolid(await file.drawElement(), 1);
  });

  it('does not report a Body of curves as missing', async () => {
    file.addWall(file.addPolyline([0, 0], [4, 0]));
    expect((await file.drawModel()).summary).toMatchObject({
      shapeCount: 0,
      missingCount: 0,
      bounds: null,
    });
  });

  it.each([
    ['IfcSpace', 1],
    ['IfcSite', 1],
    ['IfcOpeningElement', 0],
    ['IfcVirtualElement', 0],
  ])('gives an %s %i shapes', async (className, shapeCount) => {
    file.addElement(className, [addCube()]);
    expect((await file.drawModel()).shapes).toHaveLength(shapeCount);
  });
});

describe('placing an element', () => {
  it('follows the placements of its storey and building', async () => {
    const building = file.addLocalPlacement([10, 0, 0], [0, 1, 0]);
    const storey = file.addLocalPlacement([0, 0, 3], undefined, building);
    file.addWall(undefined, file.addLocalPlacement([1, 0, 0], undefined, storey));
    const { min, max } = await file.drawElement();
    expectPoint([...min, ...max], [9.8, 1, 3, 10, 5, 6]);
  });

  it('converts millimetres to metres', async () => {
    const units = file.add('IfcUnitAssignment', [
      file.add('IfcSIUnit', '*', '.LENGTHUNIT.', '.MILLI.', '.METRE.'),
    ]);
    file.add('IfcProject', ...Array(8).fill(null), units);
    file.addWall(file.addBox([0, 0, 0], [4000, 200, 3000]));
    expectSolid(await file.drawElement(), 2.4);
  });

  it('keeps a tenth of a millimetre at map coordinates, beside an element at the origin', async () => {
    file.addWall();
    file.addWall(file.addBox([2683001.1234, 1247003, 400], [2683005, 1247003.2, 403]));
    expectPoint((await file.drawModel()).shapes[1].min, [2683001.1234, 1247003, 400]);
  });

  it('loses only the element whose placement is its own parent', async () => {
    file.addWall(undefined, file.add('IfcLocalPlacement', '#1', null));
    file.addWall();
    const { rows } = await file.drawModel();
    expect(rows.map((row) => row.problem)).toEqual([SHAPE_PROBLEMS.nestedPlacement, null]);
  });
});

describe('a mapped item', () => {
  it("applies its map's origin and then its target", async () => {
    const map = file.addMap([addCube()], file.addPlacement([1, 0, 0]));
    file.addWall(file.addMappedItem(map, [10, 0, 0], [1, 0, 0], [2, 1, 3]));
    const { min, max } = await file.drawElement();
    expectPoint([...min, ...max], [12, 0, 0, 14, 1, 3]);
  });

  it('faces outward when mirrored', async () => {
    file.addWall(file.addMappedItem(file.addMap([addCube()]), [0, 0, 0], [-1, 0, 0]));
    expectSolid(await file.drawElement(), 1);
  });

  it('that contains itself is drawn once, with a reason', async () => {
    const item = file.add('IfcMappedItem', '#2', null);
    file.add('IfcRepresentationMap', null, '#3');
    file.addRepresentation([item, '#4']);
    file.add('IfcBlock', null, 1, 1, 1);
    file.addWall(item);
    expect(await file.drawElement()).toMatchObject({
      triangles: 12,
      problem: SHAPE_PROBLEMS.nestedShape,
    });
  });

  it('that doubles at each of 60 levels is refused', async () => {
    let item = addCube();
    for (let level = 0; level < 60; level++)
      item = file.addMappedItem(file.addMap([item, item]), [0, 0, 0]);
    file.addWall(item);
    expect((await file.drawElement()).problem).toBe(SHAPE_PROBLEMS.tooManyParts);
  });
});

describe('an element with a broken item', () => {
  it('keeps its other items, and says what is missing', async () => {
    file.addElement('IfcWall', ['#999', addCube()]);
    expect(await file.drawElement()).toMatchObject({
      triangles: 12,
      problem: SHAPE_PROBLEMS.missingItems,
    });
  });

  it('is counted as missing, and names the attribute, when it has no other', async () => {
    const profile = file.addProfile('Rectangle', null, 1, 1);
    file.addWall(file.add('IfcExtrudedAreaSolid', profile, null, null, 'NaN'));
    const { rows, summary } = await file.drawModel();
    expect(rows[0]).toMatchObject({ shapeIndex: null, problem: expect.stringContaining('Depth') });
    expect(summary.missingCount).toBe(1);
  });
});

it("gives an obliquely extruded column's row the area of its triangles", async () => {
  const profile = file.addProfile('Circle', file.addPlacement2D([3, 1], [1, 2]), 0.5);
  file.addElement('IfcColumn', [
    file.add('IfcExtrudedAreaSolid', profile, null, file.addDirection([1, 2, 3]), 4),
  ]);
  const { rows, shapes } = await file.drawModel();
  expect(rows[0].area).toBeCloseTo(shapes[0].area, 4);
});
