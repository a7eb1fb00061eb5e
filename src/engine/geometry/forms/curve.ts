/** A curve faceted by chord error, in the file's length unit. */
export interface Curve {
  /** x, y and z of each vertex; z is 0 for a 2D curve. A closed curve repeats its first vertex. */
  points: number[];
  /** For each vertex: true inside a curved run, false at a corner. */
  smoothFlags: boolean[];
}
