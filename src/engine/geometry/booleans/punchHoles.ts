import { areOverlapping, measureBounds } from '../forms/bounds';
import { listConvexPieces } from './convexPieces';
import { NEW_EDGE } from './planeSection';
import type { Polyhedron } from './polyhedron';
import { CUTTER_FACE, intersectWithConvex, type Fragment } from './subtractConvex';

/** With fewer volumes than this, cutting one after another is as quick. */
const MIN_VOLUME_COUNT = 12;

interface PunchedHost {
  remainder: Polyhedron;
  /** The volumes that are still to be cut. */
  otherVolumes: Polyhedron[];
}

/**
 * Cuts each convex volume that touches neither another volume nor an edge of `host`. Such a cut
 * only adds 2D holes and their reveals, so each is made against the uncut host, and a perforated
 * panel takes linear time.
 */
export function punchHoles(
  host: Polyhedron,
  volumes: Polyhedron[],
  maxFaceCount: number,
): PunchedHost {
  if (volumes.length < MIN_VOLUME_COUNT) return { remainder: host, otherVolumes: volumes };
  const touchingVolumes = findTouchingVolumes(volumes);
  const faces = host.faces.map(({ edges, color }) => ({ edges: edges.slice(), color }));
  const otherVolumes: Polyhedron[] = [];
  for (const volume of volumes) {
    const isCandidate = !touchingVolumes.has(volume) && volume.faces.length <= maxFaceCount;
    const planes = isCandidate ? listConvexPieces(volume, 0)?.[0] : undefined;
    const fragments = planes && intersectWithConvex(host, planes);
    if (!fragments?.every(isHoleOrReveal)) {
      otherVolumes.push(volume);
      continue;
    }
    for (const { hostFaceIndex, edges } of fragments) {
      edges.reverse();
      if (hostFaceIndex === CUTTER_FACE) faces.push({ edges, color: undefined });
      else faces[hostFaceIndex].edges.push(...edges);
    }
  }
  return { remainder: { ...host, faces }, otherVolumes };
}

function isHoleOrReveal({ hostFaceIndex, sourceOffsets }: Fragment): boolean {
  if (hostFaceIndex === CUTTER_FACE) return true;
  return sourceOffsets !== null && sourceOffsets.every((offset) => offset === NEW_EDGE);
}

/** Sweeps along X, comparing bounds. */
function findTouchingVolumes(volumes: Polyhedron[]): Set<Polyhedron> {
  const margin = volumes[0].tolerance * 2;
  const boxes = volumes
    .map((volume) => ({ volume, bounds: measureBounds(volume.positions) }))
    .sort((a, b) => a.bounds.min[0] - b.bounds.min[0]);
  const touchingVolumes = new Set<Polyhedron>();
  boxes.forEach(({ volume, bounds }, index) => {
    for (let otherIndex = index + 1; otherIndex < boxes.length; otherIndex++) {
      const other = boxes[otherIndex];
      if (other.bounds.min[0] > bounds.max[0] + margin) break;
      if (areOverlapping(bounds, other.bounds, margin))
        touchingVolumes.add(volume).add(other.volume);
    }
  });
  return touchingVolumes;
}
