import { Vector3 } from 'three';
import { expect, test } from 'vitest';
import { getStandardOrientation, INITIAL_CAMERA, projectPoint } from '../camera/cameraState';
import { createPrismGeometry } from '../testing/prismGeometry';
import type { ClippingPlane } from '../viewpoint';
import { listSnapTargets, snapPoint } from './snapping';

const WALL = createPrismGeometry([0, 0, 6, 0, 6, 0.1, 0, 0.1], 3);
const PLAN_CUT: ClippingPlane = { location: [0, 0, 1.2], direction: [0, 0, 1] };
const FRONT_VIEW = {
  camera: { ...INITIAL_CAMERA, orientation: getStandardOrientation('front'), isOrthogonal: true },
  size: { width: 2000, height: 2000 },
};

function snapOnFrontFace(x: number, z: number, clippingPlanes: ClippingPlane[] = []) {
  const picked = new Vector3(x, 0, z);
  const pointer = projectPoint(FRONT_VIEW.camera, FRONT_VIEW.size, picked) ?? { x: NaN, y: NaN };
  const { kind, point } = snapPoint(
    FRONT_VIEW,
    listSnapTargets(WALL, clippingPlanes),
    pointer,
    picked,
  );
  return { kind, point: point.toArray().map((value) => Number(value.toFixed(6))) };
}

test('a touch near a corner snaps to it, and not to the corner hidden behind it', () => {
  expect(snapOnFrontFace(5.9, 2.95)).toEqual({ kind: 'corner', point: [6, 0, 3] });
});

test('a touch near the top of a wall snaps to its edge', () => {
  expect(snapOnFrontFace(2, 2.95)).toEqual({ kind: 'edge', point: [2, 0, 3] });
});

test('a touch in the middle of a wall stays on its face, and ignores the diagonal', () => {
  expect(snapOnFrontFace(3, 1.52)).toEqual({ kind: 'face', point: [3, 0, 1.52] });
});

test('the outline of a cut face is an edge', () => {
  expect(snapOnFrontFace(4, 1.15, [PLAN_CUT])).toEqual({ kind: 'edge', point: [4, 0, 1.2] });
});

test('a section makes a corner where it cuts an edge', () => {
  expect(snapOnFrontFace(5.9, 1.15, [PLAN_CUT])).toEqual({ kind: 'corner', point: [6, 0, 1.2] });
});
