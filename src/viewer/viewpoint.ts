import type { Point } from '../engine/mesh/meshChunk';

// All positions are in the IFC file's world coordinates, in metres, with Z up.

export type Projection =
  /** `fieldOfView` is vertical, in degrees. */
  | { kind: 'perspective'; fieldOfView: number }
  /** `viewHeight` is the height of the visible area. */
  | { kind: 'orthogonal'; viewHeight: number };

export interface CameraPose {
  position: Point;
  direction: Point;
  up: Point;
  projection: Projection;
}

export interface ClippingPlane {
  location: Point;
  /** Points into the half-space that is removed, as in BCF. */
  direction: Point;
}

/** A view that can be stored and restored. The ids are entities of one model. */
export interface Viewpoint {
  /** Null frames the selection, or else the whole model. */
  camera: CameraPose | null;
  clippingPlanes: ClippingPlane[];
  selectedIds: number[];
  isVisibleByDefault: boolean;
  /** The elements whose visibility is the opposite of `isVisibleByDefault`. */
  exceptionIds: number[];
  areSpacesVisible: boolean;
  isXray: boolean;
}
