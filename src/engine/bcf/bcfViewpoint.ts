/** All positions are in the IFC file's world coordinates, in metres. */
import type { Point } from '../mesh/meshChunk';
import type { BcfAttachment, BcfReference } from './bcfTopic';

/** Unset fields are omitted, since a viewpoint can list every element of a model. */
export interface BcfComponent {
  ifcGuid?: string;
  originatingSystem?: string;
  authoringToolId?: string;
}

export interface BcfCamera {
  position: Point;
  direction: Point;
  up: Point;
  projection:
    { kind: 'perspective'; fieldOfView: number } | { kind: 'orthogonal'; viewHeight: number };
}

export interface BcfBitmap {
  format: 'PNG' | 'JPG';
  reference: BcfReference;
  location: Point;
  normal: Point;
  up: Point;
  height: number;
}

/** The content of a .bcfv file. */
export interface BcfVisualization {
  camera: BcfCamera | null;
  selection: BcfComponent[];
  isVisibleByDefault: boolean;
  exceptions: BcfComponent[];
  /** Everything but the selection is translucent. BCF has no such mode, so an import never sets it. */
  isXray: boolean;
  areSpacesVisible: boolean;
  areSpaceBoundariesVisible: boolean;
  areOpeningsVisible: boolean;
  coloring: { color: string; components: BcfComponent[] }[];
  lines: { start: Point; end: Point }[];
  clippingPlanes: { location: Point; direction: Point }[];
  bitmaps: BcfBitmap[];
}

export interface BcfViewpoint {
  guid: string;
  index: number | null;
  visualization: BcfVisualization | null;
  snapshot: BcfAttachment | null;
}
