import { transformDirection, transformPoint, type Transform } from '../../forms/transform';
import type { Vector3 } from '../../forms/vector';
import { FreeFormCurve } from './freeFormCurve';

/** `coefficients` are in ascending powers. */
export function evaluatePolynomial(coefficients: number[], input: number): number {
  let sum = 0;
  for (let power = coefficients.length - 1; power >= 0; power--)
    sum = sum * input + coefficients[power];
  return sum;
}

function evaluateAxes(polynomials: number[][], input: number): Vector3 {
  return [
    evaluatePolynomial(polynomials[0], input),
    evaluatePolynomial(polynomials[1], input),
    evaluatePolynomial(polynomials[2], input),
  ];
}

/** An unbounded curve with one polynomial for each of the three axes of `frame`. */
export class PolynomialCurve extends FreeFormCurve {
  private readonly derivatives: number[][];

  constructor(
    private readonly frame: Transform,
    private readonly polynomials: number[][],
    chordError: number,
  ) {
    super(-Infinity, Infinity, chordError);
    this.derivatives = polynomials.map((coefficients) =>
      coefficients.map((coefficient, power) => coefficient * power).slice(1),
    );
  }

  getPoint(parameter: number): Vector3 {
    return transformPoint(evaluateAxes(this.polynomials, parameter), this.frame);
  }

  getDerivative(parameter: number): Vector3 {
    return transformDirection(evaluateAxes(this.derivatives, parameter), this.frame);
  }
}
