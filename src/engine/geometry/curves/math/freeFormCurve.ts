import type { Vector3 } from '../../forms/vector';
import { areCoincident, sampleAdaptively } from './faceting';
import { RADIANS_PER_DEGREE, clampValue } from './numeric';
import {
  createSmoothVertices,
  isBounded,
  projectOntoChords,
  type CurveVertex,
  type ParametricCurve,
} from './parametricCurve';
import { getDotProduct, getDirection, getDistance, subtractVectors } from './vector';

const MAX_NEWTON_ITERATIONS = 12;
/** Faceting never turns by 40 degrees, so a sharper vertex is a corner of the curve itself. */
const MIN_SMOOTH_COSINE = Math.cos(40 * RADIANS_PER_DEGREE);

/** A curve without closed forms for faceting and point inversion. */
export abstract class FreeFormCurve implements ParametricCurve {
  readonly isPeriodic = false;

  constructor(
    readonly start: number,
    readonly end: number,
    protected readonly chordError: number,
  ) {}

  abstract getPoint(parameter: number): Vector3;
  abstract getDerivative(parameter: number): Vector3;

  /** Parameters from `start` to `end` between which the curve has at most one inflection. */
  protected listBreakpoints(start: number, end: number): number[] {
    return [start, end];
  }

  findParameter(point: Vector3): number {
    if (!isBounded(this)) return this.refineParameter(point, 0);
    const { start, end, chordError } = this;
    if (areCoincident(point, this.getPoint(start), chordError)) return start;
    if (areCoincident(point, this.getPoint(end), chordError)) return end;
    return this.refineParameter(point, projectOntoChords(this.facet(start, end), point));
  }

  facet(start: number, end: number): CurveVertex[] {
    const getPoint = (parameter: number): Vector3 => this.getPoint(parameter);
    const parameters = sampleAdaptively(
      [getPoint],
      this.listBreakpoints(start, end),
      this.chordError,
    );
    return markCorners(createSmoothVertices(parameters, getPoint));
  }

  /** Gauss-Newton iteration from `estimate`. */
  private refineParameter(point: Vector3, estimate: number): number {
    let parameter = estimate;
    let position = this.getPoint(parameter);
    for (let iteration = 0; iteration < MAX_NEWTON_ITERATIONS; iteration++) {
      const derivative = this.getDerivative(parameter);
      const step =
        getDotProduct(subtractVectors(point, position), derivative) /
        getDotProduct(derivative, derivative);
      const nextParameter = clampValue(parameter + step, this.start, this.end);
      const nextPosition = this.getPoint(nextParameter);
      if (!(getDistance(point, nextPosition) < getDistance(point, position))) break;
      parameter = nextParameter;
      position = nextPosition;
    }
    return parameter;
  }
}

function markCorners(vertices: CurveVertex[]): CurveVertex[] {
  for (let index = 1; index < vertices.length - 1; index++) {
    const incoming = getDirection(vertices[index - 1].point, vertices[index].point);
    const outgoing = getDirection(vertices[index].point, vertices[index + 1].point);
    vertices[index].isSmooth = getDotProduct(incoming, outgoing) > MIN_SMOOTH_COSINE;
  }
  return vertices;
}
