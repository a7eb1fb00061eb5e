import { Box3, Vector3, type Triangle } from 'three';

/** A point inside a room, and the room's extent through it along X and Y, in metres. */
export interface LabelAnchor {
  point: Vector3;
  width: number;
  depth: number;
}

type Axis = 'x' | 'y';
type Span = [start: number, end: number];

const SCAN_SHARES = [0.5, 0.3, 0.7, 0.12, 0.88];
const GAP_TOLERANCE = 0.001;

/** The spans along `axis` that the triangles cover in plan, where the other axis equals `level`. */
function listSpans(triangles: readonly Triangle[], axis: Axis, level: number): Span[] {
  const across = axis === 'x' ? 'y' : 'x';
  const spans = triangles.flatMap(({ a, b, c }): Span[] => {
    const crossings = [
      [a, b],
      [b, c],
      [c, a],
    ]
      .filter(([start, end]) => start[across] < level !== end[across] < level)
      .map(([start, end]) => {
        const share = (level - start[across]) / (end[across] - start[across]);
        return start[axis] + share * (end[axis] - start[axis]);
      });
    return crossings.length > 0 ? [[Math.min(...crossings), Math.max(...crossings)]] : [];
  });

  const merged: Span[] = [];
  for (const span of spans.sort((a, b) => a[0] - b[0])) {
    const last = merged[merged.length - 1];
    if (last && span[0] <= last[1] + GAP_TOLERANCE) last[1] = Math.max(last[1], span[1]);
    else merged.push(span);
  }
  return merged;
}

/** The centre of an L-shaped room's bounds is outside it, so this scans for its roomiest part. */
export function findLabelAnchor(triangles: readonly Triangle[]): LabelAnchor | null {
  const { min, max } = new Box3().setFromPoints(triangles.flatMap(({ a, b, c }) => [a, b, c]));
  const candidates = SCAN_SHARES.flatMap((share) => {
    const y = min.y + share * (max.y - min.y);
    return listSpans(triangles, 'x', y).flatMap(([left, right]) => {
      const x = (left + right) / 2;
      return listSpans(triangles, 'y', x)
        .filter(([front, back]) => front <= y && y <= back)
        .map(([front, back]) => ({
          point: new Vector3(x, y, min.z),
          width: right - left,
          depth: 2 * Math.min(y - front, back - y),
        }));
    });
  });
  return candidates.sort((a, b) => b.width * b.depth - a.width * a.depth)[0] ?? null;
}

/** A closed room covers its plan twice: once with its floor, and once with its ceiling. */
export function measureFloorArea(triangles: readonly Triangle[]): number {
  const normal = new Vector3();
  return (
    triangles.reduce(
      (sum, triangle) => sum + triangle.getArea() * Math.abs(triangle.getNormal(normal).z),
      0,
    ) / 2
  );
}
