import { closeSection } from './closeSection';
import { measureDistance, type Plane } from './plane';
import type { Polyhedron } from './polyhedron';
import { IN_FRONT, ON_PLANE, type VertexSides } from './vertexSides';

/** In `sourceOffsets`: the edge runs along the plane, and was no part of the face before. */
export const NEW_EDGE = -1;

interface ClippedEdges {
  edges: number[];
  /** For each edge, the offset of the edge that it is part of, in the face before any clip. */
  sourceOffsets: number[];
}

/** Clips faces of one polyhedron to the back of one plane, and collects the cap that closes them. */
export class PlaneSection {
  /** The clipped faces' own edges on the plane. A lone vertex there is an edge of no length. */
  readonly contactEdges: number[] = [];
  private readonly capEdges: number[] = [];
  /** The two faces at an edge share its crossing vertex, so the result has no cracks. */
  private readonly crossingsByEdge = new Map<number, number>();
  private readonly vertexCount: number;
  private readonly removedSides: number;

  constructor(
    private readonly solid: Polyhedron,
    private readonly plane: Plane,
    /** Classifies each face before it is clipped. */
    private readonly vertexSides: VertexSides,
    keepsVerticesOnPlane: boolean,
  ) {
    this.vertexCount = solid.positions.length / 3;
    this.removedSides = keepsVerticesOnPlane ? IN_FRONT : IN_FRONT | ON_PLANE;
  }

  /** `inputOffsets` is `sourceOffsets` from the face's previous clip, if it had one. */
  clipFace(inputEdges: readonly number[], inputOffsets: readonly number[] | null): ClippedEdges {
    const { removedSides } = this;
    const sides = this.vertexSides.entries;
    const edges: number[] = [];
    const sourceOffsets: number[] = [];
    const exits: number[] = [];
    const entries: number[] = [];
    for (let offset = 0; offset < inputEdges.length; offset += 2) {
      let start = inputEdges[offset];
      let end = inputEdges[offset + 1];
      const startSide = sides[start];
      const endSide = sides[end];
      if (startSide & ON_PLANE) this.contactEdges.push(start, endSide & ON_PLANE ? end : start);
      if (startSide & removedSides) {
        if (endSide & removedSides) continue;
        start = this.findCrossing(end, start);
        entries.push(start);
      } else if (endSide & removedSides) {
        end = this.findCrossing(start, end);
        exits.push(end);
      }
      if (start === end) continue;
      edges.push(start, end);
      sourceOffsets.push(inputOffsets ? inputOffsets[offset / 2] : offset);
    }

    if (exits.length > 1) sortAlongLine(this.solid.positions, exits, entries);
    for (let index = 0; index < exits.length; index++) {
      if (exits[index] === entries[index]) continue;
      edges.push(exits[index], entries[index]);
      sourceOffsets.push(NEW_EDGE);
      this.capEdges.push(entries[index], exits[index]);
    }
    return { edges, sourceOffsets };
  }

  /** The section's edges, once every face that crosses the plane has been clipped. */
  getCapEdges(): number[] {
    const { isWatertight, positions } = this.solid;
    return isWatertight ? this.capEdges : closeSection(positions, this.capEdges);
  }

  private findCrossing(kept: number, removed: number): number {
    const sides = this.vertexSides.entries;
    if (sides[kept] & ON_PLANE) return kept;
    if (sides[removed] & ON_PLANE) return removed;
    const { positions } = this.solid;
    const key = kept * this.vertexCount + removed;
    let crossing = this.crossingsByEdge.get(key);
    if (crossing === undefined) {
      crossing = positions.length / 3;
      const keptDistance = measureDistance(this.plane, positions, kept);
      const fraction =
        keptDistance / (keptDistance - measureDistance(this.plane, positions, removed));
      for (let axis = 0; axis < 3; axis++) {
        const start = positions[kept * 3 + axis];
        positions.push(start + fraction * (positions[removed * 3 + axis] - start));
      }
      this.crossingsByEdge.set(key, crossing);
    }
    return crossing;
  }
}

/** Sorts collinear vertices along their line, so that each exit pairs with the entry beside it. */
function sortAlongLine(positions: readonly number[], exits: number[], entries: number[]): void {
  let longestAxis = 0;
  let longestSpan = 0;
  for (const vertex of exits.concat(entries)) {
    for (let axis = 0; axis < 3; axis++) {
      const span = Math.abs(positions[vertex * 3 + axis] - positions[exits[0] * 3 + axis]);
      if (span <= longestSpan) continue;
      longestSpan = span;
      longestAxis = axis;
    }
  }
  const compareVertices = (a: number, b: number): number =>
    positions[a * 3 + longestAxis] - positions[b * 3 + longestAxis];
  exits.sort(compareVertices);
  entries.sort(compareVertices);
}
