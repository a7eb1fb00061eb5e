import { findMinimumIndex } from '../../../findMinimum';
import type { Vector3 } from '../../forms/vector';
import { areCoincident } from './faceting';
import { RADIANS_PER_DEGREE, clampValue, findInterval } from './numeric';
import type { CurveVertex, ParametricCurve } from './parametricCurve';
import { getDotProduct, getDistance, getLength } from './vector';

const MIN_TANGENT_COSINE = Math.cos(2 * RADIANS_PER_DEGREE);

/** One or more bounded curves end to end. The parameter accumulates their parametric lengths. */
export class PiecewiseCurve implements ParametricCurve {
  readonly end: number;
  readonly isPeriodic = false;
  private readonly bounds: number[];

  constructor(
    private readonly pieces: ParametricCurve[],
    private readonly chordError: number,
    readonly start = 0,
  ) {
    this.bounds = [start];
    let total = start;
    for (const piece of pieces) {
      total += piece.end - piece.start;
      this.bounds.push(total);
    }
    this.end = total;
  }

  getPoint(parameter: number): Vector3 {
    const index = findInterval(this.bounds, parameter);
    return this.pieces[index].getPoint(this.toPieceParameter(index, parameter));
  }

  getDerivative(parameter: number): Vector3 {
    const index = findInterval(this.bounds, parameter);
    return this.pieces[index].getDerivative(this.toPieceParameter(index, parameter));
  }

  findParameter(point: Vector3): number {
    const { pieces } = this;
    const parameters = pieces.map((piece) =>
      clampValue(piece.findParameter(point), piece.start, piece.end),
    );
    const nearestIndex = findMinimumIndex(pieces.length, (index) =>
      getDistance(point, pieces[index].getPoint(parameters[index])),
    );
    return this.bounds[nearestIndex] + parameters[nearestIndex] - pieces[nearestIndex].start;
  }

  facet(start: number, end: number): CurveVertex[] {
    const vertices: CurveVertex[] = [];
    const firstIndex = findInterval(this.bounds, start);
    const lastIndex = findInterval(this.bounds, end);
    for (let index = firstIndex; index <= lastIndex; index++) {
      const piece = this.pieces[index];
      const pieceVertices = piece.facet(
        index === firstIndex ? this.toPieceParameter(index, start) : piece.start,
        index === lastIndex ? this.toPieceParameter(index, end) : piece.end,
      );
      const joint = index > firstIndex ? vertices[vertices.length - 1] : null;
      const isJoined = joint && areCoincident(joint.point, pieceVertices[0].point, this.chordError);
      if (isJoined) {
        const isCurved = pieceVertices[1].isSmooth || vertices[vertices.length - 2].isSmooth;
        joint.isSmooth = isCurved && areTangent(this.pieces[index - 1], piece);
      }
      const shift = this.bounds[index] - piece.start;
      for (let vertexIndex = isJoined ? 1 : 0; vertexIndex < pieceVertices.length; vertexIndex++) {
        const vertex = pieceVertices[vertexIndex];
        vertex.parameter += shift;
        vertices.push(vertex);
      }
    }
    return vertices;
  }

  private toPieceParameter(index: number, parameter: number): number {
    const piece = this.pieces[index];
    return parameter === this.bounds[index + 1]
      ? piece.end
      : piece.start + parameter - this.bounds[index];
  }
}

/** True when `next` starts in the direction in which `previous` ends. */
export function areTangent(previous: ParametricCurve, next: ParametricCurve): boolean {
  const incoming = previous.getDerivative(previous.end);
  const outgoing = next.getDerivative(next.start);
  return (
    getDotProduct(incoming, outgoing) >
    MIN_TANGENT_COSINE * getLength(incoming) * getLength(outgoing)
  );
}
