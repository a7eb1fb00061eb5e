import { beforeEach, describe, expect, it } from 'vitest';
import { expectMeasure, expectPoint, expectSolid } from '../curves/testing/assertions';
import { computeLoopNormal } from '../forms/loop';
import { SHAPE_PROBLEMS } from '../shapeError';
import { BOX_FACES, BuildingFile, listBoxCorners, listStarPoints } from '../testing/buildingFile';

const CUBE_CORNERS = listBoxCorners([0, 0, 0], [2, 2, 2]);
const SQUARE = BOX_FACES[0].map((corner) => CUBE_CORNERS[corner]);
const INNER_SQUARE = SQUARE.map(([x, y, z]) => [0.5 + x / 2, 0.5 + y / 2, z]);

let file: BuildingFile;
beforeEach(() => {
  file = new BuildingFile();
});

function drawItem(...record: Parameters<BuildingFile['add']>) {
  file.addWall(file.add(...record));
  return file.drawElement();
}

describe('an extrusion', () => {
  const drawExtrusion = (profile: string, direction: number[]) =>
    drawItem('IfcExtrudedAreaSolid', profile, null, file.addDirection(direction), 5);

  it('measures its depth along a slanted direction', async () => {
    const { max } = await drawExtrusion(file.addProfile('Rectangle', null, 2, 2), [3, 0, 4]);
    expectPoint(max, [4, 1, 4]);
  });

  it('faces outward when it runs downward', async () => {
    expectSolid(
      await drawExtrusion(file.addProfile('RectangleHollow', null, 2, 2, 0.5), [0, 0, -1]),
      15,
    );
  });

  it('has its own volume and area though it shares its profile', async () => {
    for (const depth of [1, 3]) file.addWall(file.addPrism(listStarPoints(5, [0, 0], 1), depth));
    const { rows, shapes } = await file.drawModel();
    expectMeasure(Number(rows[1].volume), shapes[0].volume * 3, 1e-6);
    expectMeasure(Number(rows[1].area), shapes[1].area, 1e-6);
  });
});

describe('a faceted brep', () => {
  it.each([1, 6])('with %i faces wound inward is turned outward', async (count) => {
    const faces = BOX_FACES.map((face, index) => (index < count ? [...face].reverse() : face));
    expectSolid(await drawItem('IfcFacetedBrep', file.addShell(CUBE_CORNERS, faces)), 8);
  });

  it.each([
    ['half of each', 3, 9],
    ['all but one face', 1, 12],
  ])('turns two separate solids outward when %s is wound inward', async (_, start, end) => {
    const corners = [...CUBE_CORNERS, ...listBoxCorners([5, 0, 0], [7, 2, 2])];
    const faces = [...BOX_FACES, ...BOX_FACES.map((face) => face.map((corner) => corner + 8))].map(
      (face, index) => (index >= start && index < end ? [...face].reverse() : face),
    );
    expectSolid(await drawItem('IfcFacetedBrep', file.addShell(corners, faces)), 16);
  });

  it('loses the volume of a void, whichever way that is wound', async () => {
    const cavity = file.addShell(listBoxCorners([0.5, 0.5, 0.5], [1.5, 1.5, 1.5]));
    expectSolid(
      await drawItem('IfcFacetedBrepWithVoids', file.addShell(CUBE_CORNERS), [cavity]),
      7,
    );
  });

  it('is closed though one face has an extra vertex on an edge', async () => {
    const shell = file.addShell(
      [...CUBE_CORNERS, [1, 0, 0]],
      [[...BOX_FACES[0], 8], ...BOX_FACES.slice(1)],
    );
    expectSolid(await drawItem('IfcFacetedBrep', shell), 8);
  });

  it('is not closed when it is a tube', async () => {
    const tube = file.addShell(CUBE_CORNERS, BOX_FACES.slice(2));
    expect((await drawItem('IfcFacetedBrep', tube)).isClosed).toBe(false);
  });
});

describe('a surface model', () => {
  const drawFaces = (faces: string[]) =>
    drawItem('IfcFaceBasedSurfaceModel', [file.add('IfcConnectedFaceSet', faces)]);

  it('finds the hole of a face that lists it first', async () => {
    expectMeasure((await drawFaces([file.addFace(INNER_SQUARE, SQUARE)])).area, 3);
  });

  it.each(['IfcFaceBound', 'IfcPolyLoop', 'IfcCartesianPoint'])(
    'leaves out only the face whose %s is missing',
    async (missingClass) => {
      const addUnlessMissing: BuildingFile['add'] = (className, ...values) =>
        className === missingClass ? '#999' : file.add(className, ...values);
      const points = INNER_SQUARE.map((point) => addUnlessMissing('IfcCartesianPoint', point));
      const bound = addUnlessMissing('IfcFaceBound', addUnlessMissing('IfcPolyLoop', points), true);
      expect(await drawFaces([file.addFace(SQUARE), file.add('IfcFace', [bound])])).toMatchObject({
        area: 4,
        problem: SHAPE_PROBLEMS.missingFaces,
      });
    },
  );

  it('reverses a loop whose bound has a false orientation', async () => {
    const loop = file.add(
      'IfcPolyLoop',
      SQUARE.map((point) => file.addPoint(point)),
    );
    const { chunk } = await drawFaces([
      file.add('IfcFace', [file.add('IfcFaceBound', loop, false)]),
    ]);
    const normal = computeLoopNormal([...chunk.positions], [...chunk.opaqueIndices.subarray(0, 3)]);
    expect(normal[2] * computeLoopNormal(SQUARE.flat(), [0, 1, 2])[2]).toBeLessThan(0);
  });

  it('keeps its other faces when one is missing', async () => {
    expect(await drawFaces(['#999', file.addFace(SQUARE)])).toMatchObject({
      area: 4,
      problem: SHAPE_PROBLEMS.missingFaces,
    });
  });
});

describe('a tessellation', () => {
  // prettier-ignore
  const TRIANGLES = [[1, 2, 3], [1, 3, 4]];
  const addPoints = () => file.add('IfcCartesianPointList3D', [...SQUARE, ...INNER_SQUARE]);

  it('reads its corners through PnIndex', async () => {
    expectMeasure(
      (await drawItem('IfcTriangulatedFaceSet', addPoints(), null, null, TRIANGLES, [5, 6, 7, 8]))
        .area,
      1,
    );
  });

  it('leaves out a triangle whose index is out of range', async () => {
    const drawn = await drawItem('IfcTriangulatedFaceSet', addPoints(), null, null, [
      ...TRIANGLES,
      [1, 2, 9],
    ]);
    expect(drawn).toMatchObject({ triangles: 2, problem: SHAPE_PROBLEMS.missingFaces });
  });

  it('leaves out the triangles that a terrain flags as voids', async () => {
    const drawn = await drawItem(
      'IfcTriangulatedIrregularNetwork',
      addPoints(),
      null,
      null,
      TRIANGLES,
      null,
      [0, -2],
    );
    expect(drawn.triangles).toBe(1);
  });

  it('keeps its size at map coordinates though its point list has an unused origin', async () => {
    const corners = listBoxCorners([512345.1, 5412345.1, 100], [512345.4, 5412345.3, 103]);
    const points = file.add('IfcCartesianPointList3D', [...corners, [0, 0, 0]]);
    const faces = BOX_FACES.map((face) =>
      file.add(
        'IfcIndexedPolygonalFace',
        face.map((corner) => corner + 1),
      ),
    );
    expectSolid(await drawItem('IfcPolygonalFaceSet', points, null, faces), 0.3 * 0.2 * 3);
  });

  it.each(['2 1', '2\n1', 2 ** 32 + 2, `${2 ** 32 + 2}.`])(
    'leaves out only the triangle with the invalid index %j',
    async (index) => {
      const points = file.add('IfcCartesianPointList3D', SQUARE);
      // prettier-ignore
      const triangles = [[1, index, 3], [1, 3, 4]];
      expect(await drawItem('IfcTriangulatedFaceSet', points, null, null, triangles)).toMatchObject(
        {
          area: 2,
          problem: SHAPE_PROBLEMS.missingFaces,
        },
      );
    },
  );

  it('cuts the voids of a polygonal face', async () => {
    const face = file.add('IfcIndexedPolygonalFaceWithVoids', [1, 2, 3, 4], [[5, 6, 7, 8]]);
    expectMeasure((await drawItem('IfcPolygonalFaceSet', addPoints(), null, [face])).area, 3);
  });
});

it('draws a bounding box that is an item of a Body', async () => {
  expectPoint((await drawItem('IfcBoundingBox', file.addPoint([1, 1, 1]), 1, 2, 3)).max, [2, 3, 4]);
});

it('draws the surfaces of a geometric set and skips its curves', async () => {
  const outline = file.addPolyline(...SQUARE, SQUARE[0]);
  const surface = file.add(
    'IfcCurveBoundedPlane',
    file.add('IfcPlane', file.addPlacement()),
    outline,
    [],
  );
  expect(await drawItem('IfcGeometricSet', [outline, surface])).toMatchObject({
    area: 4,
    problem: null,
  });
});
