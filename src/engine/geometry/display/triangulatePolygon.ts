import earcut, { lastDeviation } from 'earcut';

const MAX_AREA_DEVIATION = 1e-9;
/** The fine grid removes floating-point noise, and the coarse one an exporter's rounding. */
const GRID_SIZES = [2 ** 24, 2 ** 14];

let previous = { points: [] as readonly number[], triangles: [] as readonly number[] };

/** Triangulates a flat list of x and y, counter-clockwise. Returns indices of its vertices. */
export function triangulatePolygon(points: number[], holeOffsets: number[]): readonly number[] {
  if (holeOffsets.length > 0) return clipEars(points, holeOffsets);
  // A prism's second cap is its first seen from behind: x and y swap, and the order is reversed.
  if (isReverseOf(previous.points, points)) {
    const lastVertex = points.length / 2 - 1;
    return previous.triangles.map((vertex) => lastVertex - vertex).reverse();
  }
  previous = { points, triangles: clipEars(points, holeOffsets) };
  return previous.triangles;
}

function isReverseOf(a: readonly number[], b: readonly number[]): boolean {
  return a.length === b.length && a.every((value, index) => value === b[b.length - 1 - index]);
}

function clipEars(points: number[], holeOffsets: number[]): number[] {
  const triangles = earcut(points, holeOffsets);
  if (lastDeviation() <= MAX_AREA_DEVIATION) return triangles;

  // Rounding among nearly collinear vertices can make earcut cover a notch.
  for (const gridSize of GRID_SIZES) {
    const snappedTriangles = earcut(snapToGrid(points, gridSize), holeOffsets);
    if (lastDeviation() <= MAX_AREA_DEVIATION) return snappedTriangles;
  }
  return triangles;
}

function snapToGrid(points: readonly number[], gridSize: number): number[] {
  const offsets = points.map((coordinate, index) => coordinate - points[index % 2]);
  const extent = offsets.reduce((max, offset) => Math.max(max, Math.abs(offset)), 0);
  return offsets.map((offset) => Math.round((offset / extent) * gridSize));
}
