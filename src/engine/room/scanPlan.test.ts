import { assert, describe, expect, it } from 'vitest';
import { getSignedArea } from '../signedArea';
import { createRectangle, getLength, listEdges, type PlanPoint } from '../writer/planGeometry';
import { layOutWalls } from '../writer/wallLayout';
import { buildScanOutline } from './scanOutline';
import { buildPlanFromScan, type DetectedOpening, type DetectedWall } from './scanPlan';

const WALLS = detectWalls(createRectangle([0, 0], [4, 3]));
const DOOR: DetectedOpening = {
  kind: 'door',
  start: [1, 3.04],
  end: [2, 2.97],
  height: 2,
  sillHeight: 0,
};

function detectWalls(corners: PlanPoint[]): DetectedWall[] {
  return listEdges(corners).map((edge) => ({ ...edge, height: 2.5 }));
}

function buildClosedPlan(walls: DetectedWall[], openings: DetectedOpening[] = []) {
  const plan = buildPlanFromScan({ walls, openings });
  assert(plan, 'walls do not close a room');
  return plan;
}

describe('a scanned room', () => {
  it('has no plan while a wall is missing', () => {
    expect(buildPlanFromScan({ walls: WALLS.slice(0, 3), openings: [] })).toBeNull();
  });

  it('is clockwise whatever the order and direction of its walls', () => {
    const [top, right, bottom, left] = WALLS;
    const plan = buildClosedPlan([{ ...top, start: top.end, end: top.start }, bottom, left, right]);
    expect(getSignedArea(plan.corners.flat())).toBeCloseTo(-12);
  });

  it('extends walls to a corner that was hidden', () => {
    const [top, right, ...otherWalls] = WALLS;
    const plan = buildClosedPlan([
      { ...top, end: [3.6, 3] },
      { ...right, start: [4, 2.7] },
      ...otherWalls,
    ]);
    expect(plan.corners[1]).toEqual([expect.closeTo(4), expect.closeTo(3)]);
  });

  it('trims walls that run past their corner', () => {
    const [top, right, ...otherWalls] = WALLS;
    const plan = buildClosedPlan([
      { ...top, end: [4.3, 3] },
      { ...right, start: [4, 3.2] },
      ...otherWalls,
    ]);
    expect(plan.corners[1]).toEqual([expect.closeTo(4), expect.closeTo(3)]);
  });

  it('omits a wall that its neighbours reduce to a point', () => {
    const chamfer: DetectedWall = { start: [3.95, 3.05], end: [4.05, 2.95], height: 2.5 };
    const [top, right, ...otherWalls] = WALLS;
    const plan = buildClosedPlan([
      { ...top, end: [3.8, 3] },
      chamfer,
      { ...right, start: [4, 2.8] },
      ...otherWalls,
    ]);
    expect(plan.corners).toHaveLength(4);
  });

  // prettier-ignore
  it.each<[string, PlanPoint[]]>([
    ['two walls cross', [[0, 0], [6, 4], [6, -2], [0, 2]]],
    ['a corner touches the opposite wall', [[0, 0], [0, 3], [2, 0], [4, 3], [4, 0]]],
    ['a wall doubles back', [[0, 0], [0, 3], [6, 3], [4, 3], [4, 0]]],
  ])('is self-intersecting when %s', (_description, corners) => {
    expect(buildScanOutline(detectWalls(corners)).state).toBe('selfIntersecting');
  });

  it('ignores a door of the next room', () => {
    expect(buildClosedPlan(WALLS, [{ ...DOOR, start: [1, 5], end: [2, 5] }]).openings).toEqual([]);
  });

  it('ignores an open door leaf, which stands across the wall', () => {
    expect(buildClosedPlan(WALLS, [{ ...DOOR, start: [1, 3], end: [1.02, 2.1] }]).openings).toEqual(
      [],
    );
  });

  it('projects a door onto the nearest wall', () => {
    expect(buildClosedPlan(WALLS, [DOOR]).openings).toEqual([
      { kind: 'door', wallIndex: 0, offset: 1, width: 1, height: 2, sillHeight: 0 },
    ]);
  });

  it('trims a door that was measured past the corner', () => {
    const plan = buildClosedPlan(WALLS, [{ ...DOOR, start: [3.1, 3], end: [4.05, 3] }]);
    expect(plan.openings[0].width).toBeCloseTo(0.9);
  });

  it('keeps a door that was detected twice once', () => {
    expect(buildClosedPlan(WALLS, [DOOR, { ...DOOR, start: [1.02, 3] }]).openings).toHaveLength(1);
  });

  it('thins its walls so that they do not cross inside a narrow pier', () => {
    const plan = buildClosedPlan(
      detectWalls([
        [0, 3],
        [2, 3],
        [2, 2],
        [2.2, 2],
        [2.2, 3],
        [4, 3],
        [4, 0],
        [0, 0],
      ]),
    );
    const outerLengths = layOutWalls(plan.corners, plan.wallThickness).map(
      (wall) => getLength(wall) + wall.startExtension + wall.endExtension,
    );
    expect(Math.min(...outerLengths)).toBeGreaterThan(0);
  });
});
