import { Box3, Vector3 } from 'three';
import { describe, expect, test } from 'vitest';
import { listCorners } from '../bounds';
import { focusCamera, orbitCamera, panCamera, zoomCamera } from './cameraMoves';
import {
  getDepth,
  getViewDirection,
  INITIAL_CAMERA,
  projectPoint,
  type CameraState,
} from './cameraState';
import { frameBoxes, NO_INSETS } from './framing';

const PHONE = { width: 360, height: 640 };
const HOUSE = new Box3(new Vector3(0, 0, 0), new Vector3(12, 8, 6));
const EAVES_CORNER = new Vector3(12, 0, 6);

function projectToScreen(camera: CameraState, point = EAVES_CORNER) {
  return projectPoint(camera, PHONE, point) ?? { x: NaN, y: NaN };
}

describe.each([
  ['perspective', false],
  ['orthogonal', true],
])('in a %s view', (_name, isOrthogonal) => {
  const camera = focusCamera(
    frameBoxes({ ...INITIAL_CAMERA, isOrthogonal }, PHONE, [HOUSE], NO_INSETS),
    EAVES_CORNER,
  );
  const touch = projectToScreen(camera);
  const underTouch = { x: expect.closeTo(touch.x), y: expect.closeTo(touch.y) };

  test('the touched corner stays under the finger during an orbit', () => {
    expect(projectToScreen(orbitCamera(camera, EAVES_CORNER, 1, -0.3))).toEqual(underTouch);
  });

  test('the corner under the pointer stays there during a zoom', () => {
    expect(projectToScreen(zoomCamera(camera, PHONE, touch, 3))).toEqual(underTouch);
  });

  test('the touched corner follows a pan', () => {
    const { x, y } = projectToScreen(panCamera(camera, PHONE, { x: 30, y: -20 }));
    expect({ x: x - 30, y: y + 20 }).toEqual(underTouch);
  });

  test('a framed house is whole, and clear of the sheet', () => {
    const framed = frameBoxes(camera, PHONE, [HOUSE], { ...NO_INSETS, bottom: 400 });
    const points = listCorners(HOUSE).map((corner) => projectToScreen(framed, corner));
    expect(points.filter(({ x, y }) => !(x > 0 && x < 360 && y > 0 && y < 240))).toEqual([]);
  });
});

test('an orbit stops at straight down, so the house never turns upside down', () => {
  const camera = orbitCamera(INITIAL_CAMERA, EAVES_CORNER, 0, -5);
  expect(getViewDirection(camera).z).toBeCloseTo(-1);
});

test('zooming on and on passes through a wall', () => {
  let camera = INITIAL_CAMERA;
  for (let step = 0; step < 40; step++) camera = zoomCamera(camera, PHONE, { x: 180, y: 320 }, 1.2);
  expect(getDepth(camera, INITIAL_CAMERA.target)).toBeLessThan(0);
});
