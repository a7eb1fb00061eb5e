import { BEHIND, classifyEdges, IN_FRONT, ON_PLANE, type Plane } from './plane';
import { NEW_EDGE, PlaneSection } from './planeSection';
import type { Polyhedron } from './polyhedron';
import { stitchVertices } from './stitchVertices';

/** In `hostFaceIndex`: the fragment lies on one of the cutter's planes. */
export const CUTTER_FACE = -1;

/** A face of the volume that host and cutter have in common. */
export interface Fragment {
  hostFaceIndex: number;
  edges: number[];
  /** Null while the fragment is still the whole face. */
  sourceOffsets: number[] | null;
  /** True once a plane has clipped it through one of its own vertices. */
  isGrazed: boolean;
}

/**
 * Removes from `host` the convex volume behind all of `planes`. The host is clipped down to that
 * volume; each host face then loses its fragment as a 2D region, and the caps become the reveals.
 * So a wall keeps one face a side, with a hole for each window, and other faces stay untouched.
 */
export function subtractConvex(host: Polyhedron, planes: readonly Plane[]): Polyhedron {
  const fragments = intersectWithConvex(host, planes);
  if (fragments.length === 0) return host;

  const faces = host.faces.slice();
  for (const fragment of fragments) {
    if (fragment.hostFaceIndex === CUTTER_FACE) {
      faces.push({ edges: fragment.edges.reverse(), color: undefined });
    } else {
      const { edges, color } = faces[fragment.hostFaceIndex];
      faces[fragment.hostFaceIndex] = { edges: subtractFragment(edges, fragment), color };
    }
  }
  const remainder = { ...host, faces: faces.filter((face) => face.edges.length > 0) };
  if (!fragments.some((fragment) => fragment.isGrazed)) return remainder;
  return stitchVertices(remainder, new Set(fragments.flatMap((fragment) => fragment.edges)));
}

export function intersectWithConvex(host: Polyhedron, planes: readonly Plane[]): Fragment[] {
  let fragments = host.faces.map(({ edges }, hostFaceIndex): Fragment => ({
    hostFaceIndex,
    edges,
    sourceOffsets: null,
    isGrazed: false,
  }));
  for (const plane of planes) {
    fragments = clipFragments(host, fragments, plane);
  }
  return fragments;
}

/** A vertex on the plane counts as inside the cutter, which is how flush faces get cut through. */
function clipFragments(host: Polyhedron, fragments: Fragment[], plane: Plane): Fragment[] {
  const clipped: Fragment[] = [];
  let section: PlaneSection | null = null;
  let allSides = 0;
  for (let index = 0; index < fragments.length; index++) {
    const fragment = fragments[index];
    const sides = classifyEdges(plane, host.positions, fragment.edges, host.tolerance);
    allSides |= sides;
    if (!(sides & IN_FRONT)) clipped.push(fragment);
    else if (sides !== IN_FRONT) {
      section ??= new PlaneSection(host, plane, true);
      const { edges, sourceOffsets } = section.clipFace(fragment.edges, fragment.sourceOffsets);
      const isGrazed = fragment.isGrazed || (sides & ON_PLANE) !== 0;
      if (edges.length > 0) {
        clipped.push({ hostFaceIndex: fragment.hostFaceIndex, edges, sourceOffsets, isGrazed });
      }
    }
  }
  if (!(allSides & BEHIND)) return [];
  if (section) {
    const edges = section.getCapEdges();
    clipped.push({ hostFaceIndex: CUTTER_FACE, edges, sourceOffsets: null, isGrazed: false });
  }
  return clipped;
}

function subtractFragment(
  faceEdges: readonly number[],
  { edges, sourceOffsets }: Fragment,
): number[] {
  if (!sourceOffsets) return [];
  const candidates = faceEdges.slice();
  for (let index = 0; index < sourceOffsets.length; index++) {
    const start = edges[index * 2];
    const end = edges[index * 2 + 1];
    const offset = sourceOffsets[index];
    if (offset === NEW_EDGE) {
      candidates.push(end, start);
    } else {
      candidates[offset + 1] = start;
      candidates.push(end, faceEdges[offset + 1]);
    }
  }
  const remainder: number[] = [];
  for (let offset = 0; offset < candidates.length; offset += 2) {
    if (candidates[offset] === candidates[offset + 1]) continue;
    remainder.push(candidates[offset], candidates[offset + 1]);
  }
  return remainder;
}
