import { Vector3 } from 'three';
import { expect, test } from 'vitest';
import { createBox } from '../../../viewer/bounds';
import {
  getHeightPerDepth,
  getStandardOrientation,
  INITIAL_CAMERA,
} from '../../../viewer/camera/cameraState';
import { listRoomsInView, placeRoomLabels } from './roomLabelLayout';

/** Shows 20 m by 20 m around the origin, at 20 pixels for each metre. */
const VIEW_SIZE = { width: 400, height: 400 };
const CAMERA = {
  ...INITIAL_CAMERA,
  target: new Vector3(),
  orientation: getStandardOrientation('top'),
  distance: 20 / getHeightPerDepth(INITIAL_CAMERA.fieldOfView),
  isOrthogonal: true,
};

function isRoomInView(minX: number, maxX: number) {
  const boundsById = new Map([[1, createBox({ min: [minX, 0, 30], max: [maxX, 4, 33] })]]);
  return listRoomsInView([{ id: 1 }], boundsById, CAMERA, VIEW_SIZE).length === 1;
}

test('a hall that is partly on screen is in view', () => {
  expect(isRoomInView(9, 30)).toBe(true);
});

test('an office beyond the edge of the screen is not in view', () => {
  expect(isRoomInView(11, 16)).toBe(false);
});

test('a shaft that is too narrow for a name is not in view', () => {
  expect(isRoomInView(0, 1)).toBe(false);
});

test('a corridor that is one line deep shows its name without its area', () => {
  const label = { id: 1, name: 'Corridor', area: '15 m²', point: new Vector3() };
  expect(placeRoomLabels([{ ...label, width: 10, depth: 1.5 }], CAMERA, VIEW_SIZE)).toMatchObject([
    { name: 'Corridor', area: null },
  ]);
});
