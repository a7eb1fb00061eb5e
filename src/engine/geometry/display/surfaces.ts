import type { Mesh } from '../forms/mesh';
import type { FaceMeasures } from './measureFaces';
import type { Topology } from './topology';

/** Faces that edges connect. Their prevailing winding is the one that covers more area. */
export interface Surface {
  faces: number[];
  /** Those that are wound against the prevailing winding. */
  opposedFaces: number[];
  /** Twice the area by which the prevailing winding exceeds the other. */
  netArea: number;
  isClosed: boolean;
  /** For a closed surface: true when the prevailing winding gives a negative volume. */
  isInward: boolean;
}

/** Flood-fills across twin edges and across the pairs of edges in `conflicts`. */
export function listSurfaces(
  { loopStarts, faceStarts, faceCount }: Mesh,
  { twins, cornerFaces }: Topology,
  { faceNormals, faceVolumes }: FaceMeasures,
  conflicts: Map<number, number>,
): Surface[] {
  // 1 for a face that is wound as its surface's seed, -1 for any other, and 0 until it is visited.
  const windings = new Int8Array(faceCount);
  const surfaces: Surface[] = [];
  for (let seed = 0; seed >= 0; seed = windings.indexOf(0, seed)) {
    let signedArea = 0;
    let signedVolume = 0;
    let isClosed = true;
    windings[seed] = 1;
    const faces = [seed];
    for (let index = 0; index < faces.length; index++) {
      const face = faces[index];
      const winding = windings[face];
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
          faces.push(cornerFaces[opposite]);
        }
      }
    }
    const prevailingWinding = signedArea < 0 ? -1 : 1;
    surfaces.push({
      faces,
      opposedFaces: faces.filter((face) => windings[face] !== prevailingWinding),
      netArea: Math.abs(signedArea),
      isClosed,
      isInward: prevailingWinding * signedVolume < 0,
    });
  }
  return surfaces;
}
