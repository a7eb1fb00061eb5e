import { beforeEach, describe, expect, it } from 'vitest';
import { countChunkElements, readChunkElement } from '../../mesh/chunkElement';
import { expectMeasure, expectPoint } from '../curves/testing/assertions';
import { BuildingFile, getStarArea, listStarPoints } from '../testing/buildingFile';

let file: BuildingFile;
beforeEach(() => {
  file = new BuildingFile();
});

const addHeavyMap = () => file.addMap([file.addPrism(listStarPoints(250, [3, 0], 1), 1)]);

function addCopies(map: string, count: number, getXAxis: (index: number) => number[]): void {
  for (let index = 0; index < count; index++) {
    file.addElement('IfcFurniture', [file.addMappedItem(map, [index, 0, 0], getXAxis(index))]);
  }
}

describe('a heavy repeated shape', () => {
  it('is stored once, with a matrix for each use', async () => {
    addCopies(addHeavyMap(), 20, () => [1, 0, 0]);
    const { chunks } = await file.drawModel();
    expect(chunks.map((chunk) => chunk.instanceMatrices.length / 16)).toEqual([20]);
  });

  it('has the exact bounds of its triangles at every angle', async () => {
    addCopies(addHeavyMap(), 400, (index) => [1, index / 100, 0]);
    const { rows, shapes } = await file.drawModel();
    expectPoint(
      rows.flatMap(({ min, max }) => [...min, ...max].map(Number)),
      shapes.flatMap(({ min, max }) => [...min, ...max]),
      3,
    );
  });

  it('faces outward in mirrored and plain uses alike', async () => {
    addCopies(addHeavyMap(), 20, (index) => [index % 2 === 0 ? 1 : -1, 0, 0]);
    const { shapes } = await file.drawModel();
    expectPoint(
      shapes.map((shape) => shape.volume),
      Array(20).fill(getStarArea(250, 1)),
    );
  });

  it('is merged once there are too many such shapes for the draw budget', async () => {
    for (let index = 0; index < 60; index++) addCopies(addHeavyMap(), 5, () => [1, 0, 0]);
    expect((await file.drawModel()).summary.chunkCount).toBeLessThan(30);
  });
});

it("gives an element's vertices the shape index of its row", async () => {
  file.addWall();
  file.addWall();
  const { chunks, rows } = await file.drawModel();
  expect(countChunkElements(chunks[0])).toBe(2);
  expect(readChunkElement(chunks[0], 1)).toMatchObject({
    id: rows[1].id,
    shapeIndex: rows[1].shapeIndex,
  });
  expect([...chunks[0].shapeIndices]).toEqual([...Array(8).fill(0), ...Array(8).fill(1)]);
});

describe('the first view', () => {
  async function getFocusEnd(wallPositions: number[]): Promise<number> {
    for (const x of wallPositions) file.addWall(undefined, file.addLocalPlacement([x, 0, 0]));
    return Number((await file.drawModel()).summary.focusBounds?.max[0]);
  }

  it('ignores an outlier far from the building', async () => {
    expectMeasure(await getFocusEnd([0, 4, 8, 12, 16, 5000]), 20);
  });

  it('ignores a small marker that stands apart from the building', async () => {
    // prettier-ignore
    file.addWall(file.addPrism([[35, 0], [35.5, 0], [35, 0.5]], 0.5));
    expectMeasure(await getFocusEnd([0, 4, 8, 12, 16]), 20);
  });

  it('holds a wall that stands as far apart', async () => {
    expectMeasure(await getFocusEnd([0, 4, 8, 12, 16, 35]), 39);
  });

  it('holds all of a long, evenly built line', async () => {
    expectMeasure(await getFocusEnd([0, 1000, 2000, 3000, 4000, 5000]), 5004);
  });
});
