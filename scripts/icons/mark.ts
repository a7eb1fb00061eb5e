export type Point = readonly [x: number, y: number];
export type Shade = 'front' | 'top' | 'side';

export interface Face {
  shade: Shade;
  /** A convex polygon. The mark is centred on the origin and is 1 high, with y pointing down. */
  corners: Point[];
}

type Range = readonly [min: number, max: number];

interface Block {
  x: Range;
  z: Range;
}

const DEPTH = 2.2;
const AXIS_ANGLE = (22 * Math.PI) / 180;

/** Two posts and the lintel that is being lowered onto them, in painting order. */
const BLOCKS: Block[] = [
  { x: [0.7, 2.9], z: [0, 6] },
  { x: [7.1, 9.3], z: [0, 6] },
  { x: [0, 10], z: [6.6, 9] },
];

function projectPoint(x: number, y: number, z: number): Point {
  return [(x + y) * Math.cos(AXIS_ANGLE), (x - y) * Math.sin(AXIS_ANGLE) - z];
}

function listVisibleFaces({ x: [left, right], z: [bottom, top] }: Block): Face[] {
  const createFace = (shade: Shade, ...corners: [number, number, number][]): Face => ({
    shade,
    corners: corners.map((corner) => projectPoint(...corner)),
  });
  return [
    createFace('front', [left, 0, bottom], [left, 0, top], [right, 0, top], [right, 0, bottom]),
    createFace('top', [left, 0, top], [left, DEPTH, top], [right, DEPTH, top], [right, 0, top]),
    createFace(
      'side',
      [right, 0, bottom],
      [right, 0, top],
      [right, DEPTH, top],
      [right, DEPTH, bottom],
    ),
  ];
}

function getRange(values: number[]): Range {
  return [Math.min(...values), Math.max(...values)];
}

export function buildMark(): Face[] {
  const faces = BLOCKS.flatMap(listVisibleFaces);
  const points = faces.flatMap((face) => face.corners);
  const [minX, maxX] = getRange(points.map(([x]) => x));
  const [minY, maxY] = getRange(points.map(([, y]) => y));
  const height = maxY - minY;
  return faces.map(({ shade, corners }) => ({
    shade,
    corners: corners.map(([x, y]) => [
      (x - (minX + maxX) / 2) / height,
      (y - (minY + maxY) / 2) / height,
    ]),
  }));
}
