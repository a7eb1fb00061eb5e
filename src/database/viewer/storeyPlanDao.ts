import type { Bounds } from '../../engine/mesh/meshChunk';
import type { SqlDatabase } from '../sqlDatabase';

export interface PlanStorey {
  id: number;
  name: string;
  elevation: number | null;
}

export interface PlanRoom {
  id: number;
  name: string | null;
  longName: string | null;
  /** The declared net area, in `areaUnit` and in square metres. */
  area: number | null;
  areaUnit: string | null;
  siArea: number | null;
}

export interface StoreyPlan {
  storey: PlanStorey;
  /** The storey's extent, from just under its floor up to the cut. */
  bounds: Bounds;
  rooms: PlanRoom[];
}

/** Metres above the floor: through doors and most windows, and over furniture. */
const CUT_HEIGHT = 1.2;
const DEPTH_UNDER_FLOOR = 0.5;

/**
 * A storey's Elevation is relative to its building, and exporters disagree about its datum. The
 * floor is therefore where the first of these classes that the storey has typically starts.
 */
const FLOOR_STANDING_CLASSES = ['IfcSpace', 'IfcDoor', 'IfcWall', 'IfcColumn'];

const STOREY_SHAPES = `
  entity_masks m
  CROSS JOIN list_entries entry
    ON entry.model_id = m.model_id AND entry.block = m.block AND entry.bit & m.mask
  CROSS JOIN shapes s ON s.model_id = m.model_id AND s.id = entry.id AND s.triangle_count > 0`;
const IN_STOREY = 'm.model_id = ?1 AND m.storey_id = ?2 AND m.is_element';

/** The storeys that have shapes, lowest first. */
export function listPlanStoreys(cache: SqlDatabase, modelId: string): Promise<PlanStorey[]> {
  return cache.getAllAsync<PlanStorey>(
    `SELECT id, coalesce(name, long_name, '#' || id) AS name, elevation
     FROM entities storey INDEXED BY spatial_entities
     WHERE model_id = ? AND is_spatial AND is_element = 0 AND class_name = 'IfcBuildingStorey' AND EXISTS (
       SELECT 1 FROM ${STOREY_SHAPES}
       WHERE m.storey_id = storey.id AND m.model_id = storey.model_id AND m.is_element
     )
     ORDER BY elevation, sort_rank`,
    [modelId],
  );
}

async function findFloorLevel(
  cache: SqlDatabase,
  modelId: string,
  storeyId: number,
): Promise<number | null> {
  const ofClass = `FROM ${STOREY_SHAPES} WHERE ${IN_STOREY} AND m.group_class = ?3`;
  for (const className of FLOOR_STANDING_CLASSES) {
    const lowerQuartile = await cache.getFirstAsync<{ level: number }>(
      `SELECT s.min_z AS level ${ofClass}
       ORDER BY s.min_z LIMIT 1 OFFSET (SELECT count(*) / 4 ${ofClass})`,
      [modelId, storeyId, className],
    );
    if (lowerQuartile) return lowerQuartile.level;
  }
  return null;
}

async function listRooms(
  cache: SqlDatabase,
  modelId: string,
  storeyId: number,
): Promise<PlanRoom[]> {
  const [{ roomsJson }] = await cache.getAllAsync<{ roomsJson: string }>(
    `SELECT json_group_array(json_object(
       'id', e.id, 'name', e.name, 'longName', e.long_name, 'area', q.area, 'areaUnit', q.area_unit,
       'siArea', (SELECT si_value FROM properties_of_entity p
         WHERE p.model_id = e.model_id AND p.entity_id = q.entity_id
           AND p.set_kind = 'quantity' AND p.name = q.area_name))) AS roomsJson
     FROM ${STOREY_SHAPES}
     CROSS JOIN entities e ON e.model_id = s.model_id AND e.id = s.id
     LEFT JOIN element_quantities q
       ON q.model_id = e.model_id AND q.entity_id = e.id AND q.basis = 'net'
     WHERE ${IN_STOREY} AND m.group_class = 'IfcSpace'`,
    [modelId, storeyId],
  );
  return JSON.parse(roomsJson) as PlanRoom[];
}

/**
 * The bounds of the rooms and walls, since paving can reach far beyond them. Where they cover under
 * a 25th of the area of the rest, as a chimney on a roof does, the bounds of the rest.
 */
async function getStoreyBounds(
  cache: SqlDatabase,
  modelId: string,
  storeyId: number,
): Promise<Bounds> {
  const [row] = await cache.getAllAsync<Record<string, number>>(
    `SELECT min(min_x) AS minX, min(min_y) AS minY, min(min_z) AS minZ,
       max(max_x) AS maxX, max(max_y) AS maxY, max(max_z) AS maxZ,
       group_class IN (SELECT value FROM json_each(?3)) AS isFloorStanding
     FROM (
       -- The index is in class order, so this sorts nothing.
       SELECT group_class, min(min_x) AS min_x, min(min_y) AS min_y, min(min_z) AS min_z,
         max(max_x) AS max_x, max(max_y) AS max_y, max(max_z) AS max_z
       FROM ${STOREY_SHAPES} WHERE ${IN_STOREY} GROUP BY group_class)
     GROUP BY isFloorStanding
     ORDER BY (maxX - minX) * (maxY - minY) * iif(isFloorStanding, 25, 1) DESC`,
    [modelId, storeyId, JSON.stringify(FLOOR_STANDING_CLASSES)],
  );
  return { min: [row.minX, row.minY, row.minZ], max: [row.maxX, row.maxY, row.maxZ] };
}

/** A storey with nothing that stands on its floor, as in a services model, is shown uncut. */
export async function getStoreyPlan(
  cache: SqlDatabase,
  modelId: string,
  storey: PlanStorey,
): Promise<StoreyPlan> {
  const [bounds, floorLevel, rooms] = await Promise.all([
    getStoreyBounds(cache, modelId, storey.id),
    findFloorLevel(cache, modelId, storey.id),
    listRooms(cache, modelId, storey.id),
  ]);
  bounds.min[2] = (floorLevel ?? bounds.min[2]) - DEPTH_UNDER_FLOOR;
  bounds.max[2] = (floorLevel ?? bounds.max[2]) + CUT_HEIGHT;
  return { storey, bounds, rooms };
}
