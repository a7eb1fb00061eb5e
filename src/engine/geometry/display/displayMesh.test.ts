import { vec3 } from 'gl-matrix';
import { expect, it } from 'vitest';
import { extrudePolygon } from '../forms/prism';
import { getVertex } from '../forms/vector';
import { BuildingFile } from '../testing/buildingFile';
import { measureMesh } from '../testing/measureMesh';

async function drawPrism(points: number[][]) {
  const file = new BuildingFile();
  file.addWall(file.addPrism(points, 3));
  return (await file.drawElement()).chunk;
}

/** For each shaded vertex: the angle between its normal and the one expected at its plan position. */
function listNormalErrors(
  positions: Float32Array,
  normals: Int8Array,
  getExpectedNormal: (radial: vec3) => vec3,
): number[] {
  const angles: number[] = [];
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    const normal = [...normals.subarray(vertex * 4, vertex * 4 + 3)];
    const [x, y] = getVertex(positions, vertex);
    if (vec3.length(normal) > 0) angles.push(vec3.angle(normal, getExpectedNormal([x, y, 0])));
  }
  return angles;
}

const FACETED_CIRCLE = Array.from({ length: 16 }, (_, index) => {
  const angle = (index * Math.PI) / 8;
  return [0.2 * Math.cos(angle), 0.2 * Math.sin(angle)];
});

it('draws only the two rims of a column that its exporter faceted', async () => {
  expect((await drawPrism(FACETED_CIRCLE)).edgeIndices).toHaveLength(2 * 32);
});

it("points the normals of a round column's side away from its axis", async () => {
  const { positions, normals } = await drawPrism(FACETED_CIRCLE);
  const angles = listNormalErrors(positions, normals, (radial) => radial);
  expect(angles).toEqual(Array(32).fill(expect.closeTo(0, 1)));
});

it.each([
  ['turned', [1, 1, 0]],
  ['mirrored', [-1, 0, 0]],
])('gives a %s and flattened column the normals of its ellipse', async (_, xAxis) => {
  const file = new BuildingFile();
  const map = file.addMap([file.addPrism(FACETED_CIRCLE, 3)]);
  file.addWall(file.addMappedItem(map, [0, 0, 0], xAxis, [2, 1, 1]));
  const { positions, normals } = (await file.drawElement()).chunk;
  const majorAxis = vec3.normalize([0, 0, 0], xAxis);
  const angles = listNormalErrors(positions, normals, (radial) =>
    vec3.scaleAndAdd([0, 0, 0], radial, majorAxis, -0.75 * vec3.dot(radial, majorAxis)),
  );
  expect(angles).toEqual(Array(32).fill(expect.closeTo(0, 1)));
});

it('keeps the ridge of a low-pitched roof as an edge', async () => {
  // prettier-ignore
  expect((await drawPrism([[0, 0], [10, 0], [5, 0.5]])).edgeIndices).toHaveLength(2 * 9);
});

it.each([
  {
    name: 'an L, from its one reflex corner',
    outline: [2, 0, 2, 1, 1, 1, 1, 2, 0, 2, 0, 0],
    area: 2 * 3 + 8,
  },
  {
    name: 'an L whose reflex corner is repeated',
    outline: [2, 0, 2, 1, 1, 1, 1, 1, 1, 2, 0, 2, 0, 0],
    area: 2 * 3 + 8,
  },
  { name: 'a U', outline: [0, 0, 4, 0, 4, 2, 2, 2, 2, 1, 1, 1, 1, 2, 0, 2], area: 2 * 7 + 14 },
])('covers both caps of $name, and nothing else', ({ outline, area }) => {
  expect(measureMesh(extrudePolygon(outline, 1)).area).toBeCloseTo(area);
});
