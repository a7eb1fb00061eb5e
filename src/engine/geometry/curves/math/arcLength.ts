import type { Vector3 } from '../../forms/vector';
import { findInterval, findRoot, integrateFunction } from './numeric';
import { isBounded, type CurveVertex, type ParametricCurve } from './parametricCurve';
import { getLength, getUnitVector } from './vector';

const LONG_SPAN_PANEL_COUNT = 4;

function integrateSpeed(
  curve: ParametricCurve,
  start: number,
  end: number,
  panelCount = 1,
): number {
  return integrateFunction(
    (parameter) => getLength(curve.getDerivative(parameter)),
    start,
    end,
    panelCount,
  );
}

/** The parameter at the signed arc length `length` from the start, or else from parameter 0. */
export function findParameterAtLength(curve: ParametricCurve, length: number): number {
  if (isBounded(curve) && !curve.isPeriodic)
    return new ArcLengthCurve(curve).toBasisParameter(length);
  const getResidual = (end: number): number =>
    integrateSpeed(curve, 0, end, LONG_SPAN_PANEL_COUNT) - length;
  return findRoot(getResidual, 0, length / (getLength(curve.getDerivative(0)) || 1));
}

/** A bounded curve, parameterised by the distance from its start. */
export class ArcLengthCurve implements ParametricCurve {
  readonly start = 0;
  readonly end: number;
  readonly isPeriodic: boolean;
  private readonly parameters: number[];
  private readonly distances = [0];

  constructor(private readonly basis: ParametricCurve) {
    this.parameters = basis.facet(basis.start, basis.end).map((vertex) => vertex.parameter);
    let total = 0;
    for (let index = 1; index < this.parameters.length; index++) {
      total += integrateSpeed(basis, this.parameters[index - 1], this.parameters[index]);
      this.distances.push(total);
    }
    this.end = total;
    this.isPeriodic = basis.isPeriodic;
  }

  getPoint(distance: number): Vector3 {
    return this.basis.getPoint(this.toBasisParameter(distance));
  }

  getDerivative(distance: number): Vector3 {
    return getUnitVector(this.basis.getDerivative(this.toBasisParameter(distance)));
  }

  findParameter(point: Vector3): number {
    return this.toDistance(this.basis.findParameter(point));
  }

  facet(start: number, end: number): CurveVertex[] {
    const vertices = this.basis.facet(this.toBasisParameter(start), this.toBasisParameter(end));
    for (const vertex of vertices) vertex.parameter = this.toDistance(vertex.parameter);
    return vertices;
  }

  toDistance(parameter: number): number {
    const index = findInterval(this.parameters, parameter);
    return this.distances[index] + integrateSpeed(this.basis, this.parameters[index], parameter);
  }

  toBasisParameter(distance: number): number {
    const index = findInterval(this.distances, distance);
    const start = this.parameters[index];
    const remainder = distance - this.distances[index];
    const getResidual = (end: number): number => integrateSpeed(this.basis, start, end) - remainder;
    return findRoot(getResidual, start, this.parameters[index + 1]);
  }
}
