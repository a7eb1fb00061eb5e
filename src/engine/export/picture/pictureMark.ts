/** In the view's logical pixels, from its top left corner. */
export interface PicturePoint {
  x: number;
  y: number;
}

export interface LineMark {
  kind: 'line';
  start: PicturePoint;
  end: PicturePoint;
  /** The horizontal or vertical part of a distance. */
  isPart: boolean;
}

export interface RoomMark {
  kind: 'room';
  center: PicturePoint;
  /** The label's maximum width. */
  width: number;
  name: string;
  maxNameLineCount: number;
  area: string | null;
}

/** Something that the 3D screen shows over its GL surface. */
export type PictureMark =
  | LineMark
  | RoomMark
  | { kind: 'point'; center: PicturePoint }
  | { kind: 'tag'; center: PicturePoint; text: string };

/** CSS colours, by their names in the theme. */
export type MarkColors = Record<
  'primaryFill' | 'onFill' | 'surface' | 'text' | 'textSecondary',
  string
>;
