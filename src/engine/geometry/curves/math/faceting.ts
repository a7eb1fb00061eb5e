import type { Vector3 } from '../../forms/vector';
import { FULL_TURN, clampValue, divideInterval, interpolateValue } from './numeric';
import { getDistance, getSegmentDistance } from './vector';

/** A polygon of 16 sides has 97.4% of its circle's area. */
const MIN_SEGMENTS_PER_QUADRANT = 4;
const MAX_ARC_SEGMENTS = 4096;
/** The allowed error grows with the radius, up to `MAX_ERROR_FACTOR` times the chord error. */
const RELATIVE_ERROR = 0.002;
const MAX_ERROR_FACTOR = 5;
/** Distances below this fraction of the chord error are an exporter's rounding. */
const NEGLIGIBLE_FRACTION = 0.02;
const MAX_SUBDIVISION_DEPTH = 3;
const MAX_SUBDIVISION_COUNT = 24;
/** Keeps an arc that is a rounding error longer than a whole number of steps from gaining one. */
const STEP_ROUNDING = 0.01;
/** The equivalent arc of a free-form span is an estimate, so a small excess is not subdivided. */
const FREE_FORM_SLACK = 0.85;

export function isNegligible(distance: number, chordError: number): boolean {
  return distance <= chordError * NEGLIGIBLE_FRACTION;
}

export function areCoincident(a: Vector3, b: Vector3, chordError: number): boolean {
  return isNegligible(getDistance(a, b), chordError);
}

/** Chord count for an arc of `angle` radians. A full circle gets a vertex on each of its axes. */
export function countArcSegments(radius: number, angle: number, chordError: number): number {
  const error = clampValue(radius * RELATIVE_ERROR, chordError, chordError * MAX_ERROR_FACTOR);
  const step = Math.sqrt((8 * error) / radius);
  const quadrantCount = Math.max(Math.ceil(FULL_TURN / 4 / step), MIN_SEGMENTS_PER_QUADRANT);
  const count = Math.ceil((Math.abs(angle) / FULL_TURN) * 4 * quadrantCount - STEP_ROUNDING);
  return count > 1 ? Math.min(count, MAX_ARC_SEGMENTS) : 1;
}

/** Chord count for a span, taken from the circular arc with the same chord and sagitta. */
function countSpanSegments(
  getPoint: (parameter: number) => Vector3,
  start: number,
  end: number,
  chordError: number,
): number {
  const from = getPoint(start);
  const to = getPoint(end);
  const measureDeviation = (fraction: number): number =>
    getSegmentDistance(getPoint(interpolateValue(start, end, fraction)), from, to);
  // Two probes detect an S-bend. At a third of its chord, an arc has 8/9 of its sagitta.
  const sagitta = (Math.max(measureDeviation(1 / 3), measureDeviation(2 / 3)) * 9) / 8;
  if (!(sagitta > chordError * NEGLIGIBLE_FRACTION)) return 1;
  const chord = getDistance(from, to);
  const radius = (chord * chord) / (8 * sagitta) + sagitta / 2;
  const angle = 4 * Math.atan2(2 * sagitta, chord);
  return countArcSegments(radius, angle * FREE_FORM_SLACK, chordError);
}

/** Ascending parameters that include `breakpoints` and facet each of `curves` by chord error. */
export function sampleAdaptively(
  curves: ((parameter: number) => Vector3)[],
  breakpoints: number[],
  chordError: number,
): number[] {
  const parameters = [breakpoints[0]];
  const sampleSpans = (bounds: number[], depth: number): void => {
    for (let index = 1; index < bounds.length; index++) {
      const start = bounds[index - 1];
      const end = bounds[index];
      const count =
        depth < MAX_SUBDIVISION_DEPTH
          ? Math.max(...curves.map((curve) => countSpanSegments(curve, start, end, chordError)))
          : 1;
      if (count === 1) parameters.push(end);
      else
        sampleSpans(divideInterval(start, end, Math.min(count, MAX_SUBDIVISION_COUNT)), depth + 1);
    }
  };
  sampleSpans(breakpoints, 0);
  return parameters;
}
