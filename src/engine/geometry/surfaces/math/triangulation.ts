import earcut from 'earcut';
import type { Vector2 } from '../../curves/math/vector';

/** A smaller in-circle determinant is rounding, for coordinates in grid cells. */
const IN_CIRCLE_TOLERANCE = 1e-11;

export type Triangle = [number, number, number];

/** Twice the area of a triangle in the XY plane; positive when counter-clockwise. */
export function getOrientation(a: number[], b: number[], c: number[]): number {
  return (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);
}

function getSquaredDistance(a: Vector2, b: Vector2): number {
  return (a[0] - b[0]) * (a[0] - b[0]) + (a[1] - b[1]) * (a[1] - b[1]);
}

/** True when the edge between the triangles abc and bad should become the edge from c to d. */
function shouldFlip(a: Vector2, b: Vector2, c: Vector2, d: Vector2): boolean {
  const firstArea = getOrientation(a, d, c);
  const secondArea = getOrientation(d, b, c);
  if (firstArea <= 0 || secondArea <= 0) return false;
  const inCircle =
    getSquaredDistance(a, d) * secondArea +
    getSquaredDistance(b, d) * firstArea +
    getSquaredDistance(c, d) * getOrientation(d, a, b);
  return inCircle > IN_CIRCLE_TOLERANCE;
}

/** A constrained Delaunay triangulation of a polygon with holes, by ear clipping and edge flips. */
export class Triangulation {
  /** For each directed edge, the third vertex of the counter-clockwise triangle on its left. */
  private readonly apexByEdge = new Map<number, number>();
  /** The vertex pairs of edges that may break the Delaunay condition. */
  private readonly pendingEdges: number[] = [];
  private lastEdge = -1;

  /** `points` holds the outline, then each hole, and from `boundaryCount` on the inner points. */
  constructor(
    private readonly points: Vector2[],
    holeStarts: number[],
    boundaryCount: number,
  ) {
    const indices = earcut(points.slice(0, boundaryCount).flat(), holeStarts);
    for (let offset = 0; offset < indices.length; offset += 3) {
      const [a, b, c] = indices.slice(offset, offset + 3);
      this.addTriangle(a, b, c);
      this.pendingEdges.push(a, b, b, c, c, a);
    }
    this.flipPendingEdges();
    for (let vertex = boundaryCount; vertex < points.length; vertex++) this.insertVertex(vertex);
  }

  listTriangles(): Triangle[] {
    const triangles: Triangle[] = [];
    const { length } = this.points;
    this.apexByEdge.forEach((apex, edge) => {
      const start = Math.floor(edge / length);
      const end = edge % length;
      if (start < end && start < apex) triangles.push([start, end, apex]);
    });
    return triangles;
  }

  private getEdgeKey(start: number, end: number): number {
    return start * this.points.length + end;
  }

  private addTriangle(a: number, b: number, c: number): void {
    this.lastEdge = this.getEdgeKey(a, b);
    this.apexByEdge
      .set(this.lastEdge, c)
      .set(this.getEdgeKey(b, c), a)
      .set(this.getEdgeKey(c, a), b);
  }

  private flipPendingEdges(): void {
    const { apexByEdge, pendingEdges, points } = this;
    // A self-intersecting outline is no triangulation, so flips need not end by themselves.
    let flipBudget = points.length ** 2;
    for (let offset = 0; offset < pendingEdges.length && flipBudget > 0; offset += 2) {
      const a = pendingEdges[offset];
      const b = pendingEdges[offset + 1];
      const c = apexByEdge.get(this.getEdgeKey(a, b));
      const d = apexByEdge.get(this.getEdgeKey(b, a));
      if (
        c === undefined ||
        d === undefined ||
        !shouldFlip(points[a], points[b], points[c], points[d])
      )
        continue;
      apexByEdge.delete(this.getEdgeKey(a, b));
      apexByEdge.delete(this.getEdgeKey(b, a));
      this.addTriangle(a, d, c);
      this.addTriangle(d, b, c);
      pendingEdges.push(a, d, d, b, b, c, c, a);
      flipBudget--;
    }
    pendingEdges.length = 0;
  }

  /** The corner whose following edge has `point` on its outer side; -1 when `point` is inside. */
  private findExitCorner(triangle: Triangle, point: Vector2): number {
    const { points } = this;
    return triangle.findIndex(
      (vertex, corner) =>
        getOrientation(points[vertex], points[triangle[(corner + 1) % 3]], point) < 0,
    );
  }

  /** Walks from the newest triangle toward `point`, and searches them all if it meets the boundary. */
  private findTriangle(point: Vector2): Triangle | undefined {
    const { length } = this.points;
    let start = Math.floor(this.lastEdge / length);
    let end = this.lastEdge % length;
    for (let step = 0; step < length; step++) {
      const apex = this.apexByEdge.get(this.getEdgeKey(start, end));
      if (apex === undefined) break;
      const triangle: Triangle = [start, end, apex];
      const corner = this.findExitCorner(triangle, point);
      if (corner < 0) return triangle;
      start = triangle[(corner + 1) % 3];
      end = triangle[corner];
    }
    return this.listTriangles().find((triangle) => this.findExitCorner(triangle, point) < 0);
  }

  private insertVertex(vertex: number): void {
    const triangle = this.findTriangle(this.points[vertex]);
    triangle?.forEach((start, corner) => {
      const end = triangle[(corner + 1) % 3];
      this.addTriangle(start, end, vertex);
      this.pendingEdges.push(start, end);
    });
    this.flipPendingEdges();
  }
}
