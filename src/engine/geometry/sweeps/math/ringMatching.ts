import { findMinimum, findMinimumIndex } from '../../../findMinimum';
import { getFraction, getRange } from '../../curves/math/numeric';
import { getDistance } from '../../curves/math/vector';
import type { Ring } from '../../forms/profile';
import type { Vector3 } from '../../forms/vector';
import { listRingPoints, selectRingVertices } from '../../profiles/math/rings';

type IndexPair = [number, number];

/** The ring's points in the unit square of its bounds, so that size and position do not count. */
function normalizeRing(ring: Ring): Vector3[] {
  const points = listRingPoints(ring);
  const [minX, maxX] = getRange(points.map((point) => point[0]));
  const [minY, maxY] = getRange(points.map((point) => point[1]));
  return points.map(([x, y]) => [getFraction(x, minX, maxX), getFraction(y, minY, maxY), 0]);
}

/** Walks both index ranges from start to end, each time by the step to the cheapest pair. */
function pairIndices(
  firstEnd: number,
  secondEnd: number,
  getCost: (pair: IndexPair) => number,
): IndexPair[] {
  const pairs: IndexPair[] = [[0, 0]];
  let [first, second] = pairs[0];
  while (first < firstEnd || second < secondEnd) {
    const steps: IndexPair[] = [
      [first + 1, second + 1],
      [first + 1, second],
      [first, second + 1],
    ];
    const candidates = steps.filter((step) => step[0] <= firstEnd && step[1] <= secondEnd);
    [first, second] = findMinimum(candidates, getCost);
    pairs.push([first, second]);
  }
  return pairs;
}

/**
 * Returns both rings with equal vertex counts, by repeating vertices. Vertices correspond by index
 * if the counts are equal already, or else by tag, or else by their position in the ring's bounds.
 */
export function matchRings(first: Ring, second: Ring, isOpen: boolean): [Ring, Ring] {
  if (first.points.length === second.points.length) return [first, second];
  const firstPoints = normalizeRing(first);
  const secondPoints = normalizeRing(second);
  const secondStart = isOpen
    ? 0
    : findMinimumIndex(secondPoints.length, (index) =>
        getDistance(firstPoints[0], secondPoints[index]),
      );
  const toFirstIndex = (pair: IndexPair): number => pair[0] % firstPoints.length;
  const toSecondIndex = (pair: IndexPair): number => (pair[1] + secondStart) % secondPoints.length;
  const getCost = (pair: IndexPair): number => {
    const tag = first.tags?.[toFirstIndex(pair)];
    if (tag !== undefined && tag === second.tags?.[toSecondIndex(pair)]) return -1;
    return getDistance(firstPoints[toFirstIndex(pair)], secondPoints[toSecondIndex(pair)]);
  };
  const pairs = isOpen
    ? pairIndices(firstPoints.length - 1, secondPoints.length - 1, getCost)
    : pairIndices(firstPoints.length, secondPoints.length, getCost).slice(0, -1);
  return [
    selectRingVertices(first, pairs.map(toFirstIndex)),
    selectRingVertices(second, pairs.map(toSecondIndex)),
  ];
}
