import { clampValue, divideInterval } from '../../curves/math/numeric';
import { getDotProduct, getUnitVector, subtractVectors } from '../../curves/math/vector';
import { crossVectors, type Vector3 } from '../../forms/vector';

const MAX_SUBDIVISION_COUNT = 16;
const MAX_REFINED_CELL_COUNT = 4096;

/** The distance between the two diagonals of the quadrilateral abcd. */
export function measureTwist(a: Vector3, b: Vector3, c: Vector3, d: Vector3): number {
  return Math.abs(
    getDotProduct(
      subtractVectors(b, a),
      getUnitVector(crossVectors(subtractVectors(c, a), subtractVectors(d, b))),
    ),
  );
}

function subdivideLines(lines: number[], count: number): number[] {
  const laterLines = lines
    .slice(1)
    .flatMap((line, index) => divideInterval(lines[index], line, count).slice(1));
  return [lines[0], ...laterLines];
}

/** Refines a grid whose cells have straight sides but are not flat, as on a saddle roof. */
export function refineForTwist(
  getPoint: (u: number, v: number) => Vector3,
  uLines: number[],
  vLines: number[],
  chordError: number,
): number[][] {
  const cellCount = (uLines.length - 1) * (vLines.length - 1);
  const maxCount = Math.min(
    Math.floor(Math.sqrt(MAX_REFINED_CELL_COUNT / cellCount)),
    MAX_SUBDIVISION_COUNT,
  );
  if (maxCount < 2) return [uLines, vLines];
  const grid = uLines.map((u) => vLines.map((v) => getPoint(u, v)));
  let maxTwist = 0;
  for (let row = 1; row < uLines.length; row++) {
    const [previous, current] = grid.slice(row - 1);
    for (let column = 1; column < vLines.length; column++) {
      const twist = measureTwist(
        previous[column - 1],
        previous[column],
        current[column],
        current[column - 1],
      );
      maxTwist = Math.max(maxTwist, twist);
    }
  }
  // The surface passes midway between a cell's diagonals.
  const count = clampValue(Math.ceil(Math.sqrt(maxTwist / 2 / chordError)), 1, maxCount);
  return [subdivideLines(uLines, count), subdivideLines(vLines, count)];
}
