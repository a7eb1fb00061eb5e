import type { Mesh } from '../forms/mesh';
import { measureFaces, type FaceMeasures } from './measureFaces';
import { buildTopology, linkEdges, type Topology } from './topology';
import { weldVertices } from './weldVertices';

/** Welds `mesh` and winds neighbouring faces the same way, in place. Returns its topology. */
export function repairMesh(mesh: Mesh, pointTolerance: number): Topology {
  const topology = buildTopology(mesh, weldVertices(mesh.positions, pointTolerance));
  const conflicts = topology.windingConflicts;
  if (!conflicts) return topology;
  const measures = measureFaces(mesh, pointTolerance);
  const reversedFaces = listReversedFaces(mesh, topology, measures, conflicts);
  for (const face of reversedFaces) mesh.reverseFace(face);
  if (reversedFaces.length > 0) linkEdges(mesh, topology);
  return topology;
}

/**
 * Flood-fills each connected surface. A closed one with both windings is turned outward. On any
 * other, the winding that covers the smaller area is the wrong one.
 */
function listReversedFaces(
  mesh: Mesh,
  topology: Topology,
  { faceNormals, faceVolumes }: FaceMeasures,
  conflicts: Map<number, number>,
): number[] {
  const { loopStarts, faceStarts, faceCount } = mesh;
  const { twins, cornerFaces } = topology;
  const windings = new Int8Array(faceCount);
  const reversedFaces: number[] = [];
  for (let seed = 0; seed < faceCount; seed++) {
    if (windings[seed] !== 0) continue;
    windings[seed] = 1;
    const component = [seed];
    let signedArea = 0;
    let signedVolume = 0;
    let isClosed = true;
    let hasBothWindings = false;
    for (let index = 0; index < component.length; index++) {
      const face = component[index];
      hasBothWindings ||= windings[face] < 0;
      signedVolume += windings[face] * faceVolumes[face];
      signedArea += windings[face] * faceNormals[face * 4 + 3];
      const end = loopStarts[faceStarts[face + 1]];
      for (let edge = loopStarts[faceStarts[face]]; edge < end; edge++) {
        const hasTwin = twins[edge] >= 0;
        const opposite = hasTwin ? twins[edge] : conflicts.get(edge);
        if (opposite === undefined) isClosed = false;
        if (opposite === undefined || windings[cornerFaces[opposite]] !== 0) continue;
        windings[cornerFaces[opposite]] = hasTwin ? windings[face] : -windings[face];
        component.push(cornerFaces[opposite]);
      }
    }
    const wrongWinding = (isClosed && hasBothWindings ? signedVolume : signedArea) < 0 ? 1 : -1;
    for (const face of component) if (windings[face] === wrongWinding) reversedFaces.push(face);
  }
  return reversedFaces;
}
