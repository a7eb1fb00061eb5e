import type { Mesh } from '../forms/mesh';
import type { Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { isClosedMesh } from './closedness';
import { computeCornerNormals } from './cornerNormals';
import { findCreases } from './creases';
import { measureFaces } from './measureFaces';
import { repairMesh } from './repairMesh';
import { splitVertices } from './splitVertices';
import type { Topology } from './topology';
import { triangulateFaces } from './triangulateFaces';

/** A mesh as it is drawn: triangles, shading and feature edges, in its item's own coordinates. */
export interface DisplayMesh {
  /** Those of the `Mesh`, which can hold unused vertices. */
  positions: readonly number[];
  /** The centre of the drawn vertices' bounds. */
  center: Vector3;
  /** For each drawn vertex: its vertex in `positions`. */
  sourceVertices: Int32Array;
  /** For each drawn vertex: a packed normal, with `CLOSED_FLAG` on a closed solid. */
  normals: Int32Array;
  /** For each drawn vertex: a packed colour, where faces have their own. */
  colors: (number | undefined)[] | null;
  triangles: Int32Array;
  edges: Int32Array;
  /** As in `FaceMeasures`. */
  faceNormals: Float64Array;
  area: number;
  volume: number;
  isClosed: boolean;
  isCurved: boolean;
  /** True for a solid whose triangles face inward, and must be reversed when written. */
  isInsideOut: boolean;
}

/** A packed normal's fourth byte on a closed solid: 1 once normalized. */
export const CLOSED_FLAG = 127 << 24;

const MIN_TERRAIN_FACE_COUNT = 100;
/** How many chord tolerances an exporter's facets may deviate from the curve that they stand for. */
const MAX_FACET_ERROR_FACTOR = 6;

export function createDisplayMesh(
  mesh: Mesh,
  { pointTolerance, chordTolerance }: Pick<GeometryContext, 'pointTolerance' | 'chordTolerance'>,
): DisplayMesh {
  const topology = repairMesh(mesh, pointTolerance);
  const { faceNormals, area, volume } = measureFaces(mesh, pointTolerance);
  const hasThickness = Math.abs(volume) > area * pointTolerance;
  const isClosed = hasThickness && isClosedMesh(mesh, topology, faceNormals, area);

  const isSmooth = mesh.isSmooth || isTerrain(mesh, topology);
  const maxFacetError = isSmooth ? Infinity : chordTolerance * MAX_FACET_ERROR_FACTOR;
  const creases = findCreases(mesh, topology, faceNormals, maxFacetError);
  const { sourceVertices, normals, colors, cornerVertices } = splitVertices(
    mesh,
    topology.cornerFaces,
    computeCornerNormals(mesh.corners.length, topology, faceNormals, creases),
    isClosed ? CLOSED_FLAG : 0,
  );
  const { positions } = mesh;
  return {
    positions,
    center: findCenter(positions, sourceVertices),
    sourceVertices,
    normals,
    colors,
    triangles: mapCorners(triangulateFaces(mesh, faceNormals), cornerVertices),
    edges: mapCorners(creases.edgeCorners, cornerVertices),
    faceNormals: faceNormals.slice(0, mesh.faceCount * 4),
    area,
    volume: Math.abs(volume),
    isClosed,
    isCurved: creases.hasCurvedFaces,
    isInsideOut: isClosed && volume < 0,
  };
}

/** A large open sheet of triangles samples a smooth surface, however coarsely. */
function isTerrain({ faceCount, corners }: Mesh, { borderCount }: Topology): boolean {
  return borderCount > 0 && faceCount >= MIN_TERRAIN_FACE_COUNT && corners.length === faceCount * 3;
}

function mapCorners(corners: Int32Array, cornerVertices: Int32Array): Int32Array {
  const vertices = new Int32Array(corners.length);
  for (let index = corners.length - 1; index >= 0; index--) {
    vertices[index] = cornerVertices[corners[index]];
  }
  return vertices;
}

function findCenter(positions: readonly number[], vertices: Int32Array): Vector3 {
  return [
    findMidrange(positions, vertices, 0),
    findMidrange(positions, vertices, 1),
    findMidrange(positions, vertices, 2),
  ];
}

function findMidrange(positions: readonly number[], vertices: Int32Array, axis: number): number {
  let min = Infinity;
  let max = -Infinity;
  for (let index = vertices.length - 1; index >= 0; index--) {
    const value = positions[vertices[index] * 3 + axis];
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return (min + max) / 2;
}
