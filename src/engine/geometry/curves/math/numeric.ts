export const FULL_TURN = 2 * Math.PI;
export const RADIANS_PER_DEGREE = Math.PI / 180;

const GAUSS_NODES = [
  0, 0.5384693101056831, -0.5384693101056831, 0.906179845938664, -0.906179845938664,
];
const GAUSS_WEIGHTS = [
  0.5688888888888889, 0.4786286704993665, 0.4786286704993665, 0.2369268850561891,
  0.2369268850561891,
];
const MAX_SECANT_ITERATIONS = 30;
const SECANT_TOLERANCE = 1e-11;

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** The inverse of `interpolateValue`; 0 for an empty interval. */
export function getFraction(value: number, start: number, end: number): number {
  return end === start ? 0 : (value - start) / (end - start);
}

/** `value` reduced to [0, period). */
export function wrapToPeriod(value: number, period: number): number {
  return value - Math.floor(value / period) * period;
}

/** `value` shifted by whole periods to lie nearest to `reference`. */
export function unwrapNear(value: number, reference: number, period: number): number {
  return value - Math.round((value - reference) / period) * period;
}

/** `count + 1` equally spaced values from `start` to `end`. */
export function divideInterval(start: number, end: number, count: number): number[] {
  const values: number[] = [];
  for (let index = 0; index < count; index++)
    values.push(interpolateValue(start, end, index / count));
  values.push(end);
  return values;
}

/** The index of the interval of ascending `bounds` that holds `value`; the earlier one at a bound. */
export function findInterval(bounds: readonly number[], value: number): number {
  let low = 0;
  let high = bounds.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (bounds[middle] < value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The smallest and the largest of `values`. */
export function getRange(values: number[]): [number, number] {
  let min = Infinity;
  let max = -Infinity;
  for (const value of values) {
    min = Math.min(min, value);
    max = Math.max(max, value);
  }
  return [min, max];
}

/** Five-point Gauss-Legendre quadrature over `panelCount` equal panels. */
export function integrateFunction(
  integrand: (input: number) => number,
  start: number,
  end: number,
  panelCount: number,
): number {
  const halfWidth = (end - start) / panelCount / 2;
  let sum = 0;
  for (let panel = 0; panel < panelCount; panel++) {
    const centre = start + (2 * panel + 1) * halfWidth;
    for (let node = 0; node < GAUSS_NODES.length; node++) {
      sum += GAUSS_WEIGHTS[node] * integrand(centre + GAUSS_NODES[node] * halfWidth);
    }
  }
  return sum * halfWidth;
}

/** Secant method from two estimates, which need not bracket the root. */
export function findRoot(
  getResidual: (input: number) => number,
  first: number,
  second: number,
): number {
  const tolerance = Math.abs(second - first) * SECANT_TOLERANCE;
  let previous = first;
  let previousResidual = getResidual(first);
  let current = second;
  for (let iteration = 0; iteration < MAX_SECANT_ITERATIONS; iteration++) {
    const residual = getResidual(current);
    if (residual === previousResidual) break;
    const step = (residual * (current - previous)) / (residual - previousResidual);
    previous = current;
    previousResidual = residual;
    current -= step;
    if (Math.abs(step) <= tolerance) break;
  }
  return current;
}
