import { getCenter, measureBounds } from '../forms/bounds';
import { createDoubleArray } from '../forms/doubleArray';
import type { Mesh } from '../forms/mesh';
import type { GeometryContext } from '../geometryContext';
import { isClosedMesh } from './closedness';
import { computeCornerNormals } from './cornerNormals';
import { findCreases } from './creases';
import { measureFaces } from './measureFaces';
import { repairMesh } from './repairMesh';
import { createScratchArray } from './scratchArray';
import type { Topology } from './topology';
import { triangulateFace } from './triangulateFace';

/** A mesh as it is drawn: triangles, shading and feature edges, in its item's own coordinates. */
export interface DisplayMesh {
  positions: number[];
  /** One packed normal a vertex. */
  normals: number[];
  /** One packed colour a vertex, where faces have their own. */
  colors: (number | undefined)[] | null;
  triangles: number[];
  edges: number[];
  /** As in `Topology`. */
  faceNormals: Float64Array;
  /** The lowest and the highest corner of the bounds, in the layout of `positions`. */
  extremes: number[];
  area: number;
  volume: number;
  isClosed: boolean;
  isCurved: boolean;
  /** True for a solid whose triangles face inward, and must be reversed when written. */
  isInsideOut: boolean;
}

const NO_VERTEX = -1;
const MIN_TERRAIN_FACE_COUNT = 100;

const borrowCornerVertices = createScratchArray(Int32Array);
const borrowLatestCopies = createScratchArray(Int32Array);
const borrowEarlierCopies = createScratchArray(Int32Array);

export function createDisplayMesh(
  mesh: Mesh,
  context: Pick<GeometryContext, 'pointTolerance' | 'chordTolerance'>,
): DisplayMesh {
  const topology = repairMesh(mesh, context.pointTolerance);
  const isSmooth = mesh.isSmooth || isTerrain(mesh, topology);
  const creases = findCreases(mesh, topology, isSmooth, context.chordTolerance);
  const cornerNormals = computeCornerNormals(mesh.corners.length, topology, creases);
  const { positions, normals, colors, cornerVertices } = splitVertices(
    mesh,
    topology,
    cornerNormals,
  );

  const triangles: number[] = [];
  const { faceCount } = mesh;
  for (let face = 0; face < faceCount; face++) {
    triangulateFace(mesh, face, topology.faceNormals, cornerVertices, triangles);
  }
  const bounds = measureBounds(positions);
  const { area, volume } = measureFaces(mesh, topology.faceNormals, getCenter(bounds));
  const hasThickness = Math.abs(volume) > area * context.pointTolerance;
  const isClosed = hasThickness && isClosedMesh(mesh, topology, area);
  return {
    positions,
    normals,
    colors,
    triangles,
    edges: listFeatureEdges(mesh.corners.length, topology, creases.creaseFlags, cornerVertices),
    faceNormals: topology.faceNormals.slice(0, faceCount * 4),
    extremes: bounds.min.concat(bounds.max),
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

interface SplitVertices extends Pick<DisplayMesh, 'positions' | 'normals' | 'colors'> {
  cornerVertices: Int32Array;
}

/** Makes one copy of a vertex for each distinct normal and colour among its corners. */
function splitVertices(mesh: Mesh, topology: Topology, cornerNormals: Int32Array): SplitVertices {
  const { corners, faceColors, vertexCount, positions: sourcePositions } = mesh;
  const positions = createDoubleArray();
  const normals: number[] = [];
  const colors: DisplayMesh['colors'] = faceColors && [];
  const cornerVertices = borrowCornerVertices(corners.length);
  const latestCopies = borrowLatestCopies(vertexCount).fill(NO_VERTEX, 0, vertexCount);
  const earlierCopies = borrowEarlierCopies(corners.length);

  for (let corner = 0; corner < corners.length; corner++) {
    const vertex = corners[corner];
    const normal = cornerNormals[corner];
    const color = faceColors?.[topology.cornerFaces[corner]];
    let copy = latestCopies[vertex];
    while (copy !== NO_VERTEX && (normals[copy] !== normal || colors?.[copy] !== color)) {
      copy = earlierCopies[copy];
    }
    if (copy === NO_VERTEX) {
      const offset = vertex * 3;
      copy = normals.push(normal) - 1;
      positions.push(
        sourcePositions[offset],
        sourcePositions[offset + 1],
        sourcePositions[offset + 2],
      );
      colors?.push(color);
      earlierCopies[copy] = latestCopies[vertex];
      latestCopies[vertex] = copy;
    }
    cornerVertices[corner] = copy;
  }
  return { positions, normals, colors, cornerVertices };
}

function listFeatureEdges(
  cornerCount: number,
  { twins, nextCorners }: Topology,
  creaseFlags: Uint8Array,
  cornerVertices: Int32Array,
): number[] {
  const edges: number[] = [];
  for (let edge = 0; edge < cornerCount; edge++) {
    if (creaseFlags[edge] === 1 && twins[edge] < edge) {
      edges.push(cornerVertices[edge], cornerVertices[nextCorners[edge]]);
    }
  }
  return edges;
}
