import { Vector3 } from 'three';
import { expect, test } from 'vitest';
import type { CameraPose, Projection } from '../viewpoint';
import { convertFromPose, convertToPose } from './cameraPose';
import { projectPoint } from './cameraState';

const PROJECTIONS: Projection[] = [
  { kind: 'perspective', fieldOfView: 90 },
  { kind: 'orthogonal', viewHeight: 20 },
];

function createPoseLookingNorth(projection: Projection): CameraPose {
  return { position: [5, -10, 2], direction: [0, 1, 0], up: [0, 0, 1], projection };
}

test.each(PROJECTIONS)('a $kind pose survives a round trip', (projection) => {
  const pose = createPoseLookingNorth(projection);
  const roundNumbers = (_key: string, value: unknown) =>
    typeof value === 'number' ? Math.round(value * 1e6) / 1e6 : value;
  expect(JSON.parse(JSON.stringify(convertToPose(convertFromPose(pose)), roundNumbers))).toEqual(
    pose,
  );
});

test.each(PROJECTIONS)(
  'looking north in a $kind view, east is right and up is up',
  (projection) => {
    const camera = convertFromPose(createPoseLookingNorth(projection));
    expect(projectPoint(camera, { width: 200, height: 100 }, new Vector3(15, 0, 12))).toEqual({
      x: expect.closeTo(150),
      y: expect.closeTo(0),
    });
  },
);
