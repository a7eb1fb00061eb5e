import type { Plane } from './plane';
import { NEW_EDGE, PlaneSection } from './planeSection';
import type { Polyhedron } from './polyhedron';
import { stitchVertices } from './stitchVertices';
import { BEHIND, IN_FRONT, VertexSides } from './vertexSides';

/** In `hostFaceIndex`: the fragment lies on one of the cutter's planes. */
const CUTTER_FACE = -1;

/** A face of the volume that host and cutter have in common. */
interface Fragment {
  hostFaceIndex: number;
  edges: number[];
  /** Null while the fragment is still the whole face. */
  sourceOffsets: number[] | null;
}

/**
 * Removes from `host` the convex volume behind all of `planes`. The host is clipped down to that
 * volume; each host face then loses its fragment as a 2D region, and the caps become the reveals.
 * So a wall keeps one face a side, with a hole for each window, and other faces stay untouched.
 */
export function subtractConvex(host: Polyhedron, planes: readonly Plane[]): Polyhedron {
  const contactEdges: number[] = [];
  const fragments = intersectWithConvex(host, planes, contactEdges);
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
  if (contactEdges.length === 0) return remainder;
  const cutVertices = new Set<number>();
  for (const { edges } of fragments) edges.forEach((vertex) => cutVertices.add(vertex));
  return stitchVertices(remainder, cutVertices, contactEdges);
}

/** Appends to `contactEdges` the edges that lay on a plane when it clipped their face. */
function intersectWithConvex(
  host: Polyhedron,
  planes: readonly Plane[],
  contactEdges: number[],
): Fragment[] {
  let fragments = host.faces.map(({ edges }, hostFaceIndex): Fragment => ({
    hostFaceIndex,
    edges,
    sourceOffsets: null,
  }));
  for (const plane of planes) {
    fragments = clipFragments(host, fragments, plane, contactEdges);
  }
  return fragments;
}

/** A vertex on the plane counts as inside the cutter, which is how flush faces get cut through. */
function clipFragments(
  host: Polyhedron,
  fragments: Fragment[],
  plane: Plane,
  contactEdges: number[],
): Fragment[] {
  const clipped: Fragment[] = [];
  const vertexSides = new VertexSides(host, plane);
  let section: PlaneSection | null = null;
  let allSides = 0;
  for (let index = 0; index < fragments.length; index++) {
    const fragment = fragments[index];
    const sides = vertexSides.classifyVertices(fragment.edges);
    allSides |= sides;
    if (!(sides & IN_FRONT)) clipped.push(fragment);
    else if (sides !== IN_FRONT) {
      section ??= new PlaneSection(host, plane, vertexSides, true);
      const { edges, sourceOffsets } = section.clipFace(fragment.edges, fragment.sourceOffsets);
      if (edges.length > 0) {
        clipped.push({ hostFaceIndex: fragment.hostFaceIndex, edges, sourceOffsets });
      }
    }
  }
  if (!(allSides & BEHIND)) return [];
  if (section) {
    for (const vertex of section.contactEdges) contactEdges.push(vertex);
    const edges = section.getCapEdges();
    clipped.push({ hostFaceIndex: CUTTER_FACE, edges, sourceOffsets: null });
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
