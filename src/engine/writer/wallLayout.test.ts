import { describe, expect, it } from 'vitest';
import { toPlanPoint, type PlanPoint } from './planGeometry';
import { getWallFootprint, layOutWalls } from './wallLayout';

const ROOMS: Record<string, PlanPoint[]> = {
  right: [
    [0, 3],
    [4, 3],
    [4, 0],
    [0, 0],
  ],
  acute: [
    [0, 2],
    [6, 0],
    [0, 0],
  ],
  'obtuse and reflex': [
    [0, 4],
    [3, 3],
    [6, 5],
    [5, 0],
    [1, -1],
  ],
};

describe('walls around a room', () => {
  it.each(Object.entries(ROOMS))('share their outer corners at %s angles', (_, corners) => {
    const walls = layOutWalls(corners, 0.2);
    walls.forEach((wall, index) => {
      const nextWall = walls[(index + 1) % walls.length];
      const [x, y] = toPlanPoint(wall, ...getWallFootprint(wall)[2]);
      expect(toPlanPoint(nextWall, ...getWallFootprint(nextWall)[3])).toEqual([
        expect.closeTo(x, 9),
        expect.closeTo(y, 9),
      ]);
    });
  });
});
