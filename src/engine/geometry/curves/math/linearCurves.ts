import type { Vector3 } from '../../forms/vector';
import { clampValue } from './numeric';
import {
  createSmoothVertices,
  projectOntoChords,
  type CurveVertex,
  type ParametricCurve,
} from './parametricCurve';
import { addScaled, getDotProduct, interpolatePoints, subtractVectors } from './vector';

export class Line implements ParametricCurve {
  readonly start = -Infinity;
  readonly end = Infinity;
  readonly isPeriodic = false;

  constructor(
    private readonly origin: Vector3,
    private readonly velocity: Vector3,
  ) {}

  getPoint(parameter: number): Vector3 {
    return addScaled(this.origin, this.velocity, parameter);
  }

  getDerivative(): Vector3 {
    return this.velocity;
  }

  findParameter(point: Vector3): number {
    return (
      getDotProduct(subtractVectors(point, this.origin), this.velocity) /
      getDotProduct(this.velocity, this.velocity)
    );
  }

  facet(start: number, end: number): CurveVertex[] {
    return createSmoothVertices([start, end], (parameter) => this.getPoint(parameter));
  }
}

/** Vertex `i` of two or more `points` has parameter `i`. */
export class Polyline implements ParametricCurve {
  readonly start = 0;
  readonly end: number;
  readonly isPeriodic = false;

  constructor(private readonly points: Vector3[]) {
    this.end = points.length - 1;
  }

  getPoint(parameter: number): Vector3 {
    const isVertex = (parameter | 0) === parameter && parameter >= 0 && parameter <= this.end;
    if (isVertex) return this.points[parameter | 0];
    const index = this.findSegment(parameter);
    return interpolatePoints(this.points[index], this.points[index + 1], parameter - index);
  }

  getDerivative(parameter: number): Vector3 {
    const index = this.findSegment(parameter);
    return subtractVectors(this.points[index + 1], this.points[index]);
  }

  findParameter(point: Vector3): number {
    return projectOntoChords(this.facet(this.start, this.end), point);
  }

  facet(start: number, end: number): CurveVertex[] {
    const vertices: CurveVertex[] = [];
    vertices.push({ parameter: start, point: this.getPoint(start), isSmooth: false });
    const limit = Math.min(end, this.end);
    for (let index = Math.max(Math.floor(start) + 1, 1); index < limit; index++) {
      vertices.push({ parameter: index, point: this.points[index], isSmooth: false });
    }
    vertices.push({ parameter: end, point: this.getPoint(end), isSmooth: false });
    return vertices;
  }

  private findSegment(parameter: number): number {
    return clampValue(Math.ceil(parameter) - 1, 0, this.end - 1);
  }
}
