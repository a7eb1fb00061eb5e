import { describe, it } from 'vitest';
import { expectSolid } from '../curves/testing/assertions';
import { BOX_FACES, BuildingFile, listBoxCorners } from '../testing/buildingFile';

type Polygon = number[][];

/** The first `inwardCount` faces are wound inward. */
function listBoxFaces(min: number[], max: number[], inwardCount: number): Polygon[] {
  const corners = listBoxCorners(min, max);
  return BOX_FACES.map((face, index) => {
    const points = face.map((corner) => corners[corner]);
    return index < inwardCount ? points.reverse() : points;
  });
}

/** `outline` is counter-clockwise. */
function listPrismFaces(outline: number[][], height: number): Polygon[] {
  const bottom = outline.map((point) => [...point, 0]);
  const top = outline.map((point) => [...point, height]);
  const sides = outline.map((_, index) => {
    const next = (index + 1) % outline.length;
    return [bottom[index], bottom[next], top[next], top[index]];
  });
  return [...sides, top, bottom.reverse()];
}

function drawAsOneShell(...solids: Polygon[][]): ReturnType<BuildingFile['drawElement']> {
  const file = new BuildingFile();
  const faces = solids.flat().map((polygon) => file.addFace(polygon));
  file.addWall(file.add('IfcFacetedBrep', file.add('IfcClosedShell', faces)));
  return file.drawElement();
}

describe('a hollow block that is written as one shell', () => {
  it.each([
    ['one face of the void is wound wrongly', 0, 5],
    ['one outer face is wound wrongly', 1, 6],
    ['one face of each is wound wrongly', 1, 5],
    ['it is inside out but for one face of the void', 6, 1],
  ])('loses the volume of its void when %s', async (_, outerInwardCount, voidInwardCount) => {
    const outer = listBoxFaces([0, 0, 0], [2, 2, 2], outerInwardCount);
    const cavity = listBoxFaces([0.1, 0.1, 0.1], [1.9, 1.9, 1.9], voidInwardCount);
    expectSolid(await drawAsOneShell(outer, cavity), 2 ** 3 - 1.8 ** 3);
  });
});

it('adds the volume of a wrongly wound plate whose ends lie in the flanges of a channel', async () => {
  // prettier-ignore
  const channel = listPrismFaces([[0, 0], [5, 0], [5, 4], [4, 4], [4, 1], [1, 1], [1, 4], [0, 4]], 3);
  const plate = listBoxFaces([0.5, 2, 1], [4.5, 3, 2], 5);
  expectSolid(await drawAsOneShell(channel, plate), 33 + 4);
});
