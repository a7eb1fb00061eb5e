import type { Mesh } from '../forms/mesh';
import { measureFaces, type FaceMeasures } from './measureFaces';
import { buildTopology, linkEdges, type Topology } from './topology';
import { weldVertices } from './weldVertices';

/** Faces that edges connect. The signed measures take the first face's winding as correct. */
interface Surface {
  /** Those wound as the first face, and the others. */
  agreeingFaces: number[];
  opposedFaces: number[];
  /** Twice the area of the agreeing faces, less that of the opposed ones. */
  signedArea: number;
  signedVolume: number;
  isClosed: boolean;
}

/** Welds `mesh` and winds neighbouring faces the same way, in place. Returns its topology. */
export function repairMesh(mesh: Mesh, pointTolerance: number): Topology {
  const topology = buildTopology(mesh, weldVertices(mesh.positions, pointTolerance));
  const conflicts = topology.windingConflicts;
  if (!conflicts) return topology;
  const measures = measureFaces(mesh, pointTolerance);
  const reversedFaces = listReversedFaces(listSurfaces(mesh, topology, measures, conflicts));
  for (const face of reversedFaces) mesh.reverseFace(face);
  if (reversedFaces.length > 0) linkEdges(mesh, topology);
  return topology;
}

/**
 * A solid with both windings is made to face as the mesh's solids do over most of their area, or its
 * volume would cancel theirs. On an open surface, the winding with the smaller area is the wrong one.
 */
function listReversedFaces(surfaces: readonly Surface[]): number[] {
  let outwardArea = 0;
  for (const { isClosed, signedArea, signedVolume } of surfaces) {
    if (isClosed) outwardArea += Math.sign(signedVolume) * signedArea;
  }
  return surfaces.flatMap(({ agreeingFaces, opposedFaces, isClosed, signedArea, signedVolume }) => {
    if (opposedFaces.length === 0) return [];
    const isFirstReversed = isClosed ? signedVolume < 0 !== outwardArea < 0 : signedArea < 0;
    return isFirstReversed ? agreeingFaces : opposedFaces;
  });
}

function listSurfaces(
  { loopStarts, faceStarts, faceCount }: Mesh,
  { twins, cornerFaces }: Topology,
  { faceNormals, faceVolumes }: FaceMeasures,
  conflicts: Map<number, number>,
): Surface[] {
  const windings = new Int8Array(faceCount);
  const surfaces: Surface[] = [];
  for (let seed = 0; seed >= 0; seed = windings.indexOf(0, seed)) {
    const agreeingFaces: number[] = [];
    const opposedFaces: number[] = [];
    let signedArea = 0;
    let signedVolume = 0;
    let isClosed = true;
    windings[seed] = 1;
    const pendingFaces = [seed];
    for (let index = 0; index < pendingFaces.length; index++) {
      const face = pendingFaces[index];
      const winding = windings[face];
      (winding > 0 ? agreeingFaces : opposedFaces).push(face);
      signedArea += winding * faceNormals[face * 4 + 3];
      signedVolume += winding * faceVolumes[face];
      const end = loopStarts[faceStarts[face + 1]];
      for (let edge = loopStarts[faceStarts[face]]; edge < end; edge++) {
        const twin = twins[edge];
        const opposite = twin >= 0 ? twin : conflicts.get(edge);
        if (opposite === undefined) {
          isClosed = false;
        } else if (windings[cornerFaces[opposite]] === 0) {
          windings[cornerFaces[opposite]] = winding * (twin >= 0 ? 1 : -1);
          pendingFaces.push(cornerFaces[opposite]);
        }
      }
    }
    surfaces.push({ agreeingFaces, opposedFaces, signedArea, signedVolume, isClosed });
  }
  return surfaces;
}
