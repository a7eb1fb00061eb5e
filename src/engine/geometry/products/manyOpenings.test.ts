import fc from 'fast-check';
import { beforeEach, describe, it } from 'vitest';
import { getDistance } from '../curves/math/vector';
import { expectMeasure, expectSolid } from '../curves/testing/assertions';
import { getVertex } from '../forms/vector';
import { BuildingFile, getStarArea, listStarPoints } from '../testing/buildingFile';

const EXACT = 1e-5;

let file: BuildingFile;
beforeEach(() => {
  file = new BuildingFile();
});

describe.each([
  { size: 4, minLength: 2, maxLength: 7, numRuns: 300 },
  { size: 10, minLength: 60, maxLength: 90, numRuns: 10 },
])(
  '$minLength or more openings on a grid, which touch and overlap in every way',
  ({ size, minLength, maxLength, numRuns }) => {
    const span = fc.tuple(fc.integer({ min: -1, max: size }), fc.integer({ min: 1, max: 3 }));
    const box = fc.tuple(span, span, span).map((spans) => ({
      min: spans.map(([start]) => start),
      max: spans.map(([start, length]) => start + length),
    }));

    it('leave a closed solid of exactly the uncovered cells', async () => {
      const property = fc.asyncProperty(fc.array(box, { minLength, maxLength }), async (boxes) => {
        file = new BuildingFile();
        const placement = file.addLocalPlacement([7, 3, 0], [3, 1, 0]);
        const block = file.addWall(file.addBox([0, 0, 0], [size, size, size]), placement);
        for (const { min, max } of boxes) file.addOpening(block, file.addBox(min, max), placement);
        const cells = Array.from({ length: size ** 3 }, (_, index) =>
          [0, 1, 2].map((axis) => Math.floor(index / size ** axis) % size),
        );
        const uncovered = cells.filter(
          (cell) =>
            !boxes.some(({ min, max }) =>
              cell.every((at, axis) => at >= min[axis] && at < max[axis]),
            ),
        );
        expectSolid(await file.drawElement(), uncovered.length, EXACT);
      });
      await fc.assert(property, { numRuns, seed: 1 });
    });
  },
);

describe('a long wall with 600 doors, each under a touching fanlight', () => {
  const DOOR_COUNT = 600;
  const LENGTH = DOOR_COUNT * 2 + 1;

  beforeEach(() => {
    const placement = file.addLocalPlacement([7, 3, 0], [3, 1, 0]);
    const wall = file.addWall(file.addBox([0, 0, 0], [LENGTH, 1, 4]), placement);
    for (let x = 1; x < LENGTH; x += 2) {
      file.addOpening(wall, file.addBox([x, 0, 0], [x + 1, 1, 2]), placement);
      file.addOpening(wall, file.addBox([x, 0, 2], [x + 1, 1, 3]), placement);
    }
  });

  it('is a closed solid without them', async () => {
    expectSolid(await file.drawElement(), LENGTH * 4 - DOOR_COUNT * 3, 1e-4);
  });

  it('shows no seam where it was split for cutting', async () => {
    const { positions, edgeIndices } = (await file.drawElement()).chunk;
    let edgeLength = 0;
    for (let offset = 0; offset < edgeIndices.length; offset += 2) {
      edgeLength += getDistance(
        getVertex(positions, edgeIndices[offset]),
        getVertex(positions, edgeIndices[offset + 1]),
      );
    }
    expectMeasure(edgeLength, 4 * (LENGTH + 1 + 4) + DOOR_COUNT * 4 * (3 + 1), 1e-4);
  });
});

it('cuts a row of star-shaped shafts from a slab together', async () => {
  const slab = file.addElement('IfcSlab', [file.addBox([0, 0, 0], [10, 10, 1])]);
  for (const x of [2, 5, 8]) {
    const star = listStarPoints(150, [x, 5], 1);
    file.addOpening(slab, file.addPrism(star, 3, file.addPlacement([0, 0, -1])));
  }
  expectSolid(await file.drawElement(), 100 - 3 * getStarArea(150, 1), EXACT);
});

describe('walls of one size on several storeys', () => {
  function addStoreyWall(elevation: number, windowHeight: number): void {
    const placement = file.addLocalPlacement([0, 0, elevation]);
    const wall = file.addWall(file.addWallSolid(), placement);
    file.addOpening(wall, file.addBox([1, -1, 1], [2, 1, 1 + windowHeight]), placement);
    file.addOpening(wall, file.addBox([2.5, -1, 0], [3.5, 1, 2]), placement);
  }

  it('each stand at their own elevation', async () => {
    addStoreyWall(0, 1);
    addStoreyWall(3, 1);
    expectMeasure((await file.drawModel()).shapes[1].min[2], 3, EXACT);
  });

  it('each keep their own window', async () => {
    addStoreyWall(0, 1);
    addStoreyWall(3, 0.5);
    expectMeasure((await file.drawModel()).shapes[1].volume, 2.4 - 0.2 * 2.5, EXACT);
  });
});
