import { Box3, Vector3 } from 'three';
import { expect, test } from 'vitest';
import { getStandardOrientation, INITIAL_CAMERA, projectPoint } from '../camera/cameraState';
import { createPrismGeometry } from '../testing/prismGeometry';
import { dragPlane } from './sectionDrag';
import {
  createAxisPlane,
  createFacePlane,
  createKeptHalfSpace,
  getKeptShare,
  setKeptShare,
} from './sectionPlanes';

const HOUSE = new Box3(new Vector3(-6, -4, 0), new Vector3(6, 4, 6));
const SIZE = { width: 800, height: 600 };
const LEVEL_CUT = createAxisPlane('z', HOUSE, INITIAL_CAMERA);

test('a new section removes the half of the house that faces the camera', () => {
  const kept = createKeptHalfSpace(createAxisPlane('y', HOUSE, INITIAL_CAMERA));
  expect(kept.distanceToPoint(new Vector3(0, -4, 3))).toBe(-4);
});

test('the slider at a quarter keeps the lowest quarter of the house', () => {
  const plane = setKeptShare(LEVEL_CUT, HOUSE, 0.25);
  expect(plane.location[2]).toBeCloseTo(1.5);
  expect(getKeptShare(plane, HOUSE)).toBeCloseTo(0.25);
});

test('a section along a skewed wall is parallel to it', () => {
  const wall = createPrismGeometry([0, 0, 4, 3, 3.7, 3.4, -0.3, 0.4], 3);
  const plane = createFacePlane(wall, new Vector3(2, 1.5, 1), INITIAL_CAMERA);
  expect(plane?.direction).toEqual([expect.closeTo(0.6), expect.closeTo(-0.8), expect.closeTo(0)]);
});

test('a dragged handle stays under the finger', () => {
  const camera = { ...INITIAL_CAMERA, isOrthogonal: true };
  const [before, after] = [LEVEL_CUT, dragPlane(LEVEL_CUT, camera, SIZE, { x: 0, y: -40 })].map(
    ({ location }) => projectPoint(camera, SIZE, new Vector3(...location))?.y ?? NaN,
  );
  expect(after - before).toBeCloseTo(-40);
});

test('a section that is seen head on can still be dragged', () => {
  const camera = { ...INITIAL_CAMERA, orientation: getStandardOrientation('top') };
  const { location } = dragPlane(LEVEL_CUT, camera, SIZE, { x: 0, y: 40 });
  expect(location[2]).toBeGreaterThan(LEVEL_CUT.location[2] + 1);
});
