import { clampValue } from '../../curves/math/numeric';
import {
  getDotProduct,
  getDistance,
  subtractVectors,
  type Vector2,
} from '../../curves/math/vector';
import type { Vector3 } from '../../forms/vector';
import type { ParametricSurface, SurfaceAxis } from './parametricSurface';

const MAX_ITERATIONS = 20;
const MAX_SEED_ATTEMPTS = 4;
const MIN_STEP_SCALE = 0.1;
/** Fractions of the chord error at which iteration stops, and at which no other seed is tried. */
const CONVERGED_FRACTION = 1e-4;
const ACCEPTED_FRACTION = 0.05;
/** Keeps the normal equations solvable at a pole, where one derivative vanishes. */
const DAMPING = 1e-12;

export interface SurfaceDerivatives {
  point: Vector3;
  alongU: Vector3;
  alongV: Vector3;
}

interface Projection {
  parameters: Vector2;
  error: number;
}

function getGaussNewtonStep(
  { point, alongU, alongV }: SurfaceDerivatives,
  target: Vector3,
): Vector2 {
  const residual = subtractVectors(target, point);
  const damping = (getDotProduct(alongU, alongU) + getDotProduct(alongV, alongV)) * DAMPING;
  const uu = getDotProduct(alongU, alongU) + damping;
  const vv = getDotProduct(alongV, alongV) + damping;
  const uv = getDotProduct(alongU, alongV);
  const ur = getDotProduct(alongU, residual);
  const vr = getDotProduct(alongV, residual);
  const determinant = uu * vv - uv * uv;
  return determinant > 0
    ? [(ur * vv - vr * uv) / determinant, (vr * uu - ur * uv) / determinant]
    : [0, 0];
}

function listCellCentres(axis: SurfaceAxis): number[] {
  const lines = axis.sample(axis.start, axis.end);
  return lines.slice(1).map((line, index) => (lines[index] + line) / 2);
}

/** Numerical point inversion: from the estimate first, then from the nearest facet centres. */
export function createPointInverter(
  [uAxis, vAxis]: ParametricSurface['axes'],
  differentiate: (u: number, v: number) => SurfaceDerivatives,
  chordError: number,
): ParametricSurface['findParameters'] {
  let seeds: { parameters: Vector2; point: Vector3 }[] | undefined;

  function listNearestSeeds(target: Vector3): Vector2[] {
    if (!seeds) {
      const vCentres = listCellCentres(vAxis);
      seeds = listCellCentres(uAxis).flatMap((u) =>
        vCentres.map((v) => ({ parameters: [u, v] as Vector2, point: differentiate(u, v).point })),
      );
    }
    seeds.sort((a, b) => getDistance(a.point, target) - getDistance(b.point, target));
    return seeds.slice(0, MAX_SEED_ATTEMPTS).map((seed) => seed.parameters);
  }

  function projectPoint(target: Vector3, seed: Vector2): Projection {
    let parameters = seed;
    let derivatives = differentiate(seed[0], seed[1]);
    let error = getDistance(derivatives.point, target);
    let stepScale = 1;
    for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
      if (error < chordError * CONVERGED_FRACTION || stepScale < MIN_STEP_SCALE) break;
      const step = getGaussNewtonStep(derivatives, target);
      const u = clampValue(parameters[0] + step[0] * stepScale, uAxis.start, uAxis.end);
      const v = clampValue(parameters[1] + step[1] * stepScale, vAxis.start, vAxis.end);
      const candidate = differentiate(u, v);
      const improvement = error - getDistance(candidate.point, target);
      if (improvement > 0) {
        parameters = [u, v];
        derivatives = candidate;
        error -= improvement;
      }
      if (Math.abs(improvement) < chordError * CONVERGED_FRACTION) break;
      stepScale = improvement > 0 ? 1 : stepScale / 2;
    }
    return { parameters, error };
  }

  return (target, estimate) => {
    const acceptedError = chordError * ACCEPTED_FRACTION;
    let best: Projection = estimate
      ? projectPoint(target, estimate)
      : { parameters: [uAxis.start, vAxis.start], error: Infinity };
    if (best.error < acceptedError) return best.parameters;
    for (const seed of listNearestSeeds(target)) {
      const projection = projectPoint(target, seed);
      if (projection.error < best.error) best = projection;
      if (best.error < acceptedError) break;
    }
    return best.parameters;
  };
}
