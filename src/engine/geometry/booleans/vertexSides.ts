import { createScratchArray } from '../forms/scratchArray';
import { measureDistance, type Plane } from './plane';
import type { Polyhedron } from './polyhedron';

export const BEHIND = 1;
export const ON_PLANE = 2;
export const IN_FRONT = 4;
const ALL_SIDES = BEHIND | ON_PLANE | IN_FRONT;

const borrowEntries = createScratchArray(Int32Array);
let latestStamp = 0;

/** Measures each vertex against a plane once. Valid until the next instance is made. */
export class VertexSides {
  /** For each vertex that has been classified: the flag of its side, and `stamp` in the other bits. */
  readonly entries: Int32Array;
  private readonly stamp: number;

  constructor(
    private readonly solid: Polyhedron,
    private readonly plane: Plane,
  ) {
    this.entries = borrowEntries(solid.positions.length / 3);
    this.stamp = latestStamp = (latestStamp + ALL_SIDES + 1) | 0;
  }

  /** The union of the sides of `vertices`. */
  classifyVertices(vertices: readonly number[]): number {
    const { entries, stamp, plane } = this;
    const { positions, tolerance } = this.solid;
    let sides = 0;
    for (let index = 0; index < vertices.length; index++) {
      const vertex = vertices[index];
      let entry = entries[vertex];
      if ((entry & ~ALL_SIDES) !== stamp) {
        const distance = measureDistance(plane, positions, vertex);
        const side = distance > tolerance ? IN_FRONT : distance < -tolerance ? BEHIND : ON_PLANE;
        entry = entries[vertex] = stamp | side;
      }
      sides |= entry;
    }
    return sides & ALL_SIDES;
  }
}
