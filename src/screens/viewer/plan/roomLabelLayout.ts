import { Box3 } from 'three';
import type { RoomMark } from '../../../engine/export/picture/pictureMark';
import {
  getViewHeight,
  projectPoint,
  unprojectPoint,
  type CameraState,
  type ScreenPoint,
  type ViewSize,
} from '../../../viewer/camera/cameraState';
import type { RoomLabel } from './readRoomLabels';

/** A label on screen, in the rectangle that its room leaves for it. */
export interface PlacedRoomLabel extends RoomMark {
  id: number;
  height: number;
}

/** A room that is smaller on screen gets its label once the plan is zoomed in. */
const NAME_SIZE = { width: 48, height: 22 };
const NAME_AND_AREA_SIZE = { width: 64, height: 40 };
const WRAPPED_SIZE = { width: 64, height: 58 };

function isOnScreen({ x, y }: ScreenPoint, { width, height }: ViewSize): boolean {
  return x >= 0 && y >= 0 && x <= width && y <= height;
}

/** The rooms whose bounds are in view and large enough for a name. No other room has a label. */
export function listRoomsInView<Room extends { id: number }>(
  rooms: readonly Room[],
  boundsById: ReadonlyMap<number, Box3>,
  camera: CameraState,
  size: ViewSize,
): Room[] {
  const pixelsPerMetre = size.height / getViewHeight(camera);
  const corners = [0, size.width].flatMap((x) => [0, size.height].map((y) => ({ x, y })));
  const view = new Box3().setFromPoints(
    corners.map((corner) => unprojectPoint(camera, size, corner)),
  );
  view.min.z = -Infinity;
  view.max.z = Infinity;
  return rooms.filter(({ id }) => {
    const bounds = boundsById.get(id);
    return (
      bounds?.intersectsBox(view) &&
      (bounds.max.x - bounds.min.x) * pixelsPerMetre >= NAME_SIZE.width &&
      (bounds.max.y - bounds.min.y) * pixelsPerMetre >= NAME_SIZE.height
    );
  });
}

/** Leaves out the labels that are off screen or do not fit into their rooms. */
export function placeRoomLabels(
  labels: readonly RoomLabel[],
  camera: CameraState,
  size: ViewSize,
): PlacedRoomLabel[] {
  const pixelsPerMetre = size.height / getViewHeight(camera);
  return labels.flatMap(({ id, name, area, point, ...room }) => {
    const center = projectPoint(camera, size, point);
    const width = room.width * pixelsPerMetre;
    const height = room.depth * pixelsPerMetre;
    const fitsInRoom = (label: ViewSize): boolean => width >= label.width && height >= label.height;
    if (!center || !isOnScreen(center, size) || !fitsInRoom(NAME_SIZE)) return [];
    return {
      kind: 'room',
      id,
      center,
      width,
      height,
      name,
      maxNameLineCount: fitsInRoom(WRAPPED_SIZE) && name.includes(' ') ? 2 : 1,
      area: fitsInRoom(NAME_AND_AREA_SIZE) ? area : null,
    };
  });
}
