import type { Mesh } from '../forms/mesh';
import { createTranslation, IDENTITY } from '../forms/transform';
import type { Vector3 } from '../forms/vector';
import { memoizeByContext, type GeometryContext } from '../geometryContext';
import { SharedMesh, type PlacedMesh } from './sharedMesh';

/** Bounds the cache's memory. Copies usually follow each other closely in a file. */
const MAX_CACHED_VALUE_COUNT = 500_000;
const SAMPLED_VERTEX_COUNT = 4;
/** In point tolerances: coarse, so that rounding seldom gives two copies different keys. */
const KEY_CELL_SIZE = 137;

interface CachedMesh {
  geometry: SharedMesh;
  /** The mesh's loops as they were built; welding changes its own. */
  corners: number[];
  loopStarts: number[];
}

const getCache = memoizeByContext(() => ({
  meshesByKey: new Map<number, CachedMesh>(),
  valueCount: 0,
}));

/**
 * Exporters write each baluster or bolt out in full. When `mesh` is an earlier one at another
 * position, this returns the earlier one, so that it is welded, shaded and triangulated once.
 */
export function shareMesh(mesh: Mesh, context: GeometryContext): PlacedMesh {
  if (mesh.faceColors || mesh.problem || mesh.corners.length === 0) {
    return { geometry: new SharedMesh(mesh), transform: IDENTITY };
  }
  const cache = getCache(context);
  const key = computeKey(mesh, context.pointTolerance * KEY_CELL_SIZE);
  const cached = cache.meshesByKey.get(key);
  if (cached && hasSameFaces(cached, mesh)) {
    const shift = findShift(cached.geometry.mesh.positions, mesh.positions, context.pointTolerance);
    if (shift) return { geometry: cached.geometry, transform: createTranslation(shift) };
  }

  if (cache.valueCount > MAX_CACHED_VALUE_COUNT) {
    cache.meshesByKey.clear();
    cache.valueCount = 0;
  }
  const geometry = new SharedMesh(mesh);
  cache.meshesByKey.set(key, {
    geometry,
    corners: mesh.corners.slice(),
    loopStarts: mesh.loopStarts.slice(),
  });
  cache.valueCount += mesh.corners.length + mesh.positions.length;
  return { geometry, transform: IDENTITY };
}

/** Hashes a few vertices' offsets from the first one. */
function computeKey({ positions, corners, vertexCount }: Mesh, cellSize: number): number {
  const stride = Math.ceil(vertexCount / SAMPLED_VERTEX_COUNT) * 3;
  let key = corners.length;
  for (let offset = positions.length - 3; offset > 0; offset -= stride) {
    for (let axis = 0; axis < 3; axis++) {
      const cell = Math.round((positions[offset + axis] - positions[axis]) / cellSize);
      key = Math.imul(key ^ cell, 0x9e3779b1) >> 1;
    }
  }
  return key;
}

function hasSameFaces({ geometry, corners, loopStarts }: CachedMesh, mesh: Mesh): boolean {
  return (
    geometry.mesh.isSmooth === mesh.isSmooth &&
    areEqualLists(corners, mesh.corners) &&
    areEqualLists(loopStarts, mesh.loopStarts) &&
    areEqualLists(geometry.mesh.faceStarts, mesh.faceStarts)
  );
}

function areEqualLists(a: readonly number[], b: readonly number[]): boolean {
  if (a.length !== b.length) return false;
  for (let index = 0; index < a.length; index++) if (a[index] !== b[index]) return false;
  return true;
}

/** The translation that takes every vertex of `from` to that of `to`, if there is one. */
function findShift(from: number[], to: number[], tolerance: number): Vector3 | null {
  if (from.length !== to.length) return null;
  for (let axis = 0; axis < 3; axis++) {
    const shift = to[axis] - from[axis];
    for (let offset = axis + 3; offset < from.length; offset += 3) {
      if (Math.abs(to[offset] - from[offset] - shift) > tolerance) return null;
    }
  }
  return [to[0] - from[0], to[1] - from[1], to[2] - from[2]];
}
