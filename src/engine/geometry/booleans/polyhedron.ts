import { vec3 } from 'gl-matrix';
import { repairMesh } from '../display/repairMesh';
import { chainLoops, computeLoopNormal, containsLoop } from '../forms/loop';
import { Mesh } from '../forms/mesh';
import type { Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';

/** A vertex this close to a cutting plane lies on it, so a flush opening leaves no skin. */
const PLANE_TOLERANCE_METRES = 5e-5;

/** A planar region, given by its directed edges in any order, as pairs of vertex indices. */
export interface Face {
  edges: number[];
  color: number | undefined;
}

/** A mesh while it is being cut. Its loops are chained once, after the last cut. */
export interface Polyhedron {
  positions: number[];
  faces: Face[];
  /** True when each edge has a twin, so that every section is a set of closed loops. */
  isWatertight: boolean;
  tolerance: number;
}

export function createPolyhedron(mesh: Mesh, context: GeometryContext): Polyhedron {
  const { nextCorners, borderCount } = repairMesh(mesh, context.pointTolerance);
  const { corners, loopStarts, faceStarts, faceCount } = mesh;
  const faces: Face[] = [];
  for (let face = 0; face < faceCount; face++) {
    const edges: number[] = [];
    const end = loopStarts[faceStarts[face + 1]];
    for (let edge = loopStarts[faceStarts[face]]; edge < end; edge++) {
      edges.push(corners[edge], corners[nextCorners[edge]]);
    }
    faces.push({ edges, color: mesh.faceColors?.[face] });
  }
  return {
    positions: mesh.positions.slice(),
    faces,
    isWatertight: borderCount === 0,
    tolerance: PLANE_TOLERANCE_METRES / context.metresPerUnit,
  };
}

export function convertToMesh({ positions, faces, tolerance }: Polyhedron): Mesh {
  const mesh = new Mesh();
  mesh.positions = positions;
  for (const { edges, color } of faces) {
    const firstFaceIndex = mesh.faceCount;
    const loops = chainLoops(edges, mesh.vertexCount);
    if (loops.length > 1) addRegions(mesh, loops, tolerance);
    else if (loops[0]?.length > 2) mesh.addFace(loops[0]);
    mesh.colorFacesFrom(firstFaceIndex, color);
  }
  return mesh;
}

/** A cut can part one face into several, each with holes of its own. */
function addRegions(mesh: Mesh, loops: number[][], tolerance: number): void {
  const normals = loops.map((loop) => computeLoopNormal(mesh.positions, loop));
  const faceNormal: Vector3 = [0, 0, 0];
  for (const normal of normals) vec3.add(faceNormal, faceNormal, normal);
  vec3.normalize(faceNormal, faceNormal);

  const regions: { outer: number[]; holes: number[][]; area: number }[] = [];
  const holes: number[][] = [];
  loops.forEach((loop, index) => {
    const area = vec3.dot(normals[index], faceNormal) / 2;
    if (area > tolerance * tolerance) regions.push({ outer: loop, holes: [], area });
    else if (area < -tolerance * tolerance) holes.push(loop);
  });
  regions.sort((a, b) => a.area - b.area);
  for (const hole of holes) {
    const owner = regions.find(
      ({ outer }, index) =>
        index === regions.length - 1 || containsLoop(mesh.positions, outer, hole, faceNormal),
    );
    owner?.holes.push(hole);
  }
  for (const region of regions) mesh.addFace(region.outer, region.holes);
}
