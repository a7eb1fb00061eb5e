import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { MAX_BOOLEAN_CHAIN_LENGTH } from '../../limits';
import { expectPoint, expectSolid } from '../curves/testing/assertions';
import { SHAPE_PROBLEMS } from '../shapeError';
import { BuildingFile, listStarPoints } from '../testing/buildingFile';

const EXACT = 1e-5;

let file: BuildingFile;
beforeEach(() => {
  file = new BuildingFile();
});
afterEach(() => vi.unstubAllGlobals());

function drawClippedWall(...cutters: string[]) {
  file.addWall(
    cutters.reduce((host, cutter) => file.addDifference(host, cutter), file.addWallSolid()),
  );
  return file.drawElement();
}

describe('a clipped wall', () => {
  it('becomes a gable under two roof planes', async () => {
    const slopes = [-1, 1].map((side) => file.addHalfSpace([2, 0, 3], [side, 0, 2]));
    expectSolid(await drawClippedWall(...slopes), 2, EXACT);
  });

  it('is whole under a plane that only touches its top', async () => {
    expectSolid(await drawClippedWall(file.addHalfSpace([0, 0, 3], [0, 0, 1])), 2.4, EXACT);
  });

  it('loses the side behind the plane when the agreement flag is true', async () => {
    const plane = file.add('IfcPlane', file.addPlacement([0, 0, 1]));
    expectPoint((await drawClippedWall(file.add('IfcHalfSpaceSolid', plane, true))).min, [0, 0, 1]);
  });

  it('loses only what lies within an L-shaped boundary', async () => {
    // prettier-ignore
    const boundary = [[0, 0], [2, 0], [2, 0.1], [1, 0.1], [1, 0.2], [0, 0.2]];
    expectSolid(
      await drawClippedWall(file.addHalfSpace([0, 0, 2], [0, 0, 1], boundary)),
      2.1,
      EXACT,
    );
  });

  it('takes the longest allowed chain of cuts', async () => {
    const cuts = Array.from({ length: MAX_BOOLEAN_CHAIN_LENGTH }, (_, index) =>
      file.addHalfSpace([0, 0, 3 - (index + 1) / MAX_BOOLEAN_CHAIN_LENGTH], [0, 0, 1]),
    );
    expectSolid(await drawClippedWall(...cuts), 1.6, EXACT);
  });

  it('that is its own first operand is refused', async () => {
    file.addWall(file.addDifference('#1', '#1'));
    expect((await file.drawElement()).problem).toBe(SHAPE_PROBLEMS.tooManyCuts);
  });

  it('that is cut away completely says so', async () => {
    const { problem } = await drawClippedWall(file.addHalfSpace([0, 0, -1], [0, 0, 1]));
    expect(problem).toBe(SHAPE_PROBLEMS.empty);
  });
});

describe.each(['with', 'without'])('a CSG tree %s WebAssembly', (availability) => {
  it.each([
    ['UNION', 15],
    ['INTERSECTION', 1],
    ['DIFFERENCE', 7],
  ])('has the volume of the %s of two blocks', async (operator, volume) => {
    if (availability === 'without') vi.stubGlobal('WebAssembly', undefined);
    const operands = [file.addBox([0, 0, 0], [2, 2, 2]), file.addBox([1, 1, 1], [3, 3, 3])];
    file.addWall(
      file.add('IfcCsgSolid', file.add('IfcBooleanResult', `.${operator}.`, ...operands)),
    );
    expectSolid(await file.drawElement(), volume, EXACT);
  });
});

it('removes by plane cuts what the general kernel finds in common, at any angle', async () => {
  const component = fc.integer({ min: -4, max: 4 }).map((quarters) => quarters / 4);
  const vector = fc.tuple(component, component, component);
  const property = fc.asyncProperty(vector, vector, async (origin, axis) => {
    file = new BuildingFile();
    const host = file.addPrism(listStarPoints(4, [0, 0], 2), 2);
    const cutter = file.addPrism(listStarPoints(5, [0, 0], 1), 2, file.addPlacement(origin, axis));
    file.addWall(host);
    file.addWall(file.addDifference(host, cutter));
    file.addWall(file.add('IfcBooleanResult', '.INTERSECTION.', host, cutter));
    const [whole, remainder, common] = (await file.drawModel()).rows;
    expect(Number(remainder.volume) + Number(common.volume)).toBeCloseTo(Number(whole.volume), 3);
    expect(remainder.isClosed).toBe(true);
  });
  await fc.assert(property, { numRuns: 100, seed: 1 });
});
