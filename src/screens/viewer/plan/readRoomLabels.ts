import type { PlanRoom } from '../../../database/viewer/storeyPlanDao';
import type { ElementGeometry } from '../../../viewer/model/elementGeometry';
import type { SceneModel } from '../../../viewer/model/sceneModel';
import {
  findLabelAnchor,
  measureFloorArea,
  type LabelAnchor,
} from '../../../viewer/plan/roomShape';
import { formatRoomArea, formatRoomName } from './roomLabelText';

export interface RoomLabel extends LabelAnchor {
  id: number;
  name: string;
  area: string;
}

interface RoomShape {
  anchor: LabelAnchor | null;
  floorArea: number;
}

/** A room is measured once for each plan, however often a pan brings it into view. */
const shapeCache = new WeakMap<PlanRoom, Promise<RoomShape>>();

function measureRoom({ triangles }: ElementGeometry): RoomShape {
  return { anchor: findLabelAnchor(triangles), floorArea: measureFloorArea(triangles) };
}

function cacheRoomShapes(model: SceneModel, rooms: readonly PlanRoom[]): void {
  const geometries = model.readGeometries(rooms.map(({ id }) => id));
  for (const room of rooms) {
    const shape = geometries.then((geometriesById) => measureRoom(geometriesById[room.id]));
    shapeCache.set(room, shape);
  }
}

export async function readRoomLabels(
  model: SceneModel,
  rooms: readonly PlanRoom[],
  isMetric: boolean,
): Promise<RoomLabel[]> {
  const uncachedRooms = rooms.filter((room) => !shapeCache.has(room));
  if (uncachedRooms.length > 0) cacheRoomShapes(model, uncachedRooms);
  const shapes = await Promise.all(rooms.map((room) => shapeCache.get(room)));
  return rooms.flatMap((room, index) => {
    const shape = shapes[index];
    if (!shape?.anchor) return [];
    const area = formatRoomArea(room, shape.floorArea, isMetric);
    return { ...shape.anchor, id: room.id, name: formatRoomName(room), area };
  });
}
