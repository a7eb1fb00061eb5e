import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { expectMeasure, expectSolid } from '../curves/testing/assertions';
import { SHAPE_PROBLEMS } from '../shapeError';
import {
  BOX_FACES,
  BuildingFile,
  getStarArea,
  listBoxCorners,
  listStarPoints,
} from '../testing/buildingFile';

const EXACT = 1e-5;

let file: BuildingFile;
beforeEach(() => {
  file = new BuildingFile();
});
afterEach(() => vi.unstubAllGlobals());

const addWindow = () => file.addBox([1, -1, 1], [2, 1, 2]);
const addStarShaft = (pointCount: number) =>
  file.addPrism(listStarPoints(pointCount, [5, 5], 2), 3, file.addPlacement([0, 0, -1]));
const addSlab = () => file.addElement('IfcSlab', [file.addBox([0, 0, 0], [10, 10, 1])]);

describe('an opening', () => {
  it('leaves a wall with the edges of a box and of a window, and no others', async () => {
    file.addOpening(file.addWall(), addWindow());
    expect((await file.drawElement()).chunk.edgeIndices).toHaveLength(2 * 24);
  });

  it("that is flush with both faces and the base, within an exporter's rounding, leaves no skin", async () => {
    file.addOpening(file.addWall(), file.addBox([1, 0.00001, 0.00001], [2, 0.19999, 2]));
    expectMeasure((await file.drawElement()).area, 2 * 10 + 0.2 * 18, EXACT);
  });

  it('makes a niche where it stops inside the wall', async () => {
    file.addOpening(file.addWall(), file.addBox([1, -1, 1], [2, 0.05, 2]));
    expectSolid(await file.drawElement(), 2.35, EXACT);
  });

  it('is placed by its own placement', async () => {
    const wallPlacement = file.addLocalPlacement([5, 5, 0], [1, 1, 0]);
    const wall = file.addWall(undefined, wallPlacement);
    file.addOpening(
      wall,
      addWindow(),
      file.addLocalPlacement([2.5, 0, 0], undefined, wallPlacement),
    );
    expectSolid(await file.drawElement(), 2.3, EXACT);
  });

  it('of a whole cuts its parts', async () => {
    const wall = file.addProduct('IfcWall', []);
    file.addRelationship('IfcRelAggregates', wall, [
      file.addElement('IfcBuildingElementPart', [file.addWallSolid()]),
    ]);
    file.addOpening(wall, addWindow());
    expectSolid(await file.drawElement(), 2.2, EXACT);
  });

  it('of a whole spares the part that fills it', async () => {
    const roof = file.addProduct('IfcRoof', []);
    const skylight = file.addElement('IfcWindow', [addWindow()]);
    file.addRelationship('IfcRelAggregates', roof, [skylight]);
    file.addRelationship('IfcRelFillsElement', file.addOpening(roof, addWindow()), skylight);
    expectSolid(await file.drawElement(), 2, EXACT);
  });

  it('leaves other walls that share the shape whole', async () => {
    const solid = file.addWallSolid();
    file.addOpening(file.addWall(solid), addWindow());
    file.addWall(solid);
    expectMeasure((await file.drawModel()).shapes[1].volume, 2.4, EXACT);
  });

  it('with only a Reference representation cuts nothing', async () => {
    const opening = file.addProduct('IfcOpeningElement', [
      file.addRepresentation([addWindow()], 'Reference'),
    ]);
    file.addRelationship('IfcRelVoidsElement', file.addWall(), opening);
    expectSolid(await file.drawElement(), 2.4, EXACT);
  });

  it('that cannot be built leaves its wall uncut, with a reason', async () => {
    file.addOpening(file.addWall(), '#999');
    expect(await file.drawElement()).toMatchObject({
      triangles: 12,
      problem: expect.stringContaining('opening'),
    });
  });

  it.each([5, 150])('shaped as a star of %i points is cut exactly', async (pointCount) => {
    file.addOpening(addSlab(), addStarShaft(pointCount));
    expectSolid(await file.drawElement(), 100 - getStarArea(pointCount, 2), EXACT);
  });

  it('too complex for plane cuts is reported as uncut where there is no WebAssembly', async () => {
    vi.stubGlobal('WebAssembly', undefined);
    file.addOpening(addSlab(), addStarShaft(1500));
    expect(await file.drawElement()).toMatchObject({
      triangles: 12,
      problem: SHAPE_PROBLEMS.uncut,
    });
  });
});

it('perforates a slab, with holes that overlap or break its edge among them', async () => {
  const slab = addSlab();
  const addHole = (x: number, y: number) =>
    file.addOpening(slab, file.addBox([x, y, 0], [x + 1, y + 1, 1]));
  for (const x of [1, 3, 5, 7]) for (const y of [1, 3, 5, 7]) addHole(x, y);
  addHole(1.5, 1);
  addHole(9.5, 1);
  expectSolid(await file.drawElement(), 83, EXACT);
});

describe('a host that is not closed', () => {
  const addOpenWall = (faces: number[][]) =>
    file.addWall(
      file.add('IfcShellBasedSurfaceModel', [
        file.addShell(listBoxCorners([0, 0, 0], [4, 0.2, 3]), faces),
      ]),
    );

  it('gets its window and reveals though its base is missing', async () => {
    file.addOpening(addOpenWall(BOX_FACES.slice(1)), addWindow());
    expectMeasure((await file.drawElement()).area, 2 * 11 + 0.2 * (10 + 4), EXACT);
  });

  it('gets a bare hole when it is a single sheet', async () => {
    file.addOpening(addOpenWall([BOX_FACES[2]]), addWindow());
    expectMeasure((await file.drawElement()).area, 11, EXACT);
  });

  it('loses an excavation of thousands of faces when it is terrain', async () => {
    const ground = file.addShell(listBoxCorners([0, 0, 0], [10, 10, 1]), [BOX_FACES[1]]);
    file.addOpening(file.addElement('IfcGeographicElement', [ground]), addStarShaft(1500));
    expectMeasure((await file.drawElement()).area, 100 - getStarArea(1500, 2), EXACT);
  });
});
