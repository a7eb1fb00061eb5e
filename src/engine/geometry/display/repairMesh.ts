import type { Mesh } from '../forms/mesh';
import { findVoids } from './findVoids';
import { measureFaces } from './measureFaces';
import { listSurfaces, type Surface } from './surfaces';
import { buildTopology, linkEdges, type Topology } from './topology';
import { weldVertices } from './weldVertices';

/** Welds `mesh` and winds neighbouring faces the same way, in place. Returns its topology. */
export function repairMesh(mesh: Mesh, pointTolerance: number): Topology {
  const topology = buildTopology(mesh, weldVertices(mesh.positions, pointTolerance));
  const conflicts = topology.windingConflicts;
  if (!conflicts) return topology;
  const surfaces = listSurfaces(mesh, topology, measureFaces(mesh, pointTolerance), conflicts);
  if (!surfaces.some(hasBothWindings)) return topology;

  for (const { opposedFaces } of surfaces) {
    for (const face of opposedFaces) mesh.reverseFace(face);
  }
  const shells = surfaces.filter(({ isClosed }) => isClosed);
  if (shells.some(hasBothWindings)) {
    const voids = findVoids(mesh, shells, topology.cornerFaces, pointTolerance);
    const solids = shells.filter((shell) => !voids.has(shell));
    orientSolids(mesh, solids);
  }
  linkEdges(mesh, topology);
  return topology;
}

function hasBothWindings({ opposedFaces }: Surface): boolean {
  return opposedFaces.length > 0;
}

/**
 * Makes each solid that had both windings face as `solids` do over most of their area. Otherwise its
 * volume would cancel theirs.
 */
function orientSolids(mesh: Mesh, solids: readonly Surface[]): void {
  let inwardArea = 0;
  for (const { isInward, netArea } of solids) inwardArea += isInward ? netArea : -netArea;
  const isMeshInward = inwardArea > 0;
  for (const solid of solids) {
    if (solid.isInward === isMeshInward || !hasBothWindings(solid)) continue;
    for (const face of solid.faces) mesh.reverseFace(face);
  }
}
