/** A closed 2D polygon in the file's length unit. */
export interface Ring {
  /** x and y of each vertex. The first vertex is not repeated. */
  points: number[];
  /** For each vertex: true inside a curved run, false at a corner. */
  smoothFlags: boolean[];
  /** For each vertex: the label that joins it to a vertex of the next cross-section. */
  tags?: string[];
}

/** `outer` is counter-clockwise, and each of `holes` is clockwise. */
export interface Region {
  outer: Ring;
  holes: Ring[];
}

/** A cross-section with its own position applied. */
export interface Profile {
  regions: Region[];
  /** True when each `outer` is an open polyline, which sweeps to a surface without end caps. */
  isOpen: boolean;
}
