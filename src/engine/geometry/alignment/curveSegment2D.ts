import type { IfcRecord } from '../../step/ifcRecord';
import { requireNumber, requirePoint } from '../attributes';
import { FULL_TURN, getFraction } from '../curves/math/numeric';
import type { ParametricCurve } from '../curves/math/parametricCurve';
import { Spiral } from '../curves/math/spiral';
import { Subcurve } from '../curves/math/subcurve';
import { createTranslation } from '../forms/transform';
import type { GeometryContext } from '../geometryContext';

function integrateLinearLaw(t: number): number {
  return t ** 2 / 2;
}

/** The integral from 0 to `t` of each law that takes the curvature from 0 to 1 over a unit length. */
const CURVATURE_LAW_INTEGRALS: Record<string, ((t: number) => number) | undefined> = {
  BIQUADRATICPARABOLA: (t) => (t <= 0.5 ? (2 * t ** 3) / 3 : t - 0.5 + (2 * (1 - t) ** 3) / 3),
  BLOSSCURVE: (t) => t ** 3 - t ** 4 / 2,
  COSINECURVE: (t) => (t - Math.sin(Math.PI * t) / Math.PI) / 2,
  SINECURVE: (t) => t ** 2 / 2 + (Math.cos(FULL_TURN * t) - 1) / FULL_TURN ** 2,
};

/** Positive to the left. An unset radius is a straight line. */
function readCurvature(segment: IfcRecord, radiusName: string, senseName: string): number {
  const radius = segment.getNumber(radiusName);
  if (!radius) return 0;
  return segment.getBoolean(senseName) ? 1 / radius : -1 / radius;
}

/** IFC4X1's line, circular arc and transition segments, by arc length. */
export function readCurveSegment2D(segment: IfcRecord, context: GeometryContext): ParametricCurve {
  const length = requireNumber(segment, 'SegmentLength');
  const startHeading = requireNumber(segment, 'StartDirection') * context.radiansPerUnit;
  const arcCurvature = readCurvature(segment, 'Radius', 'IsCCW');
  const startCurvature = arcCurvature || readCurvature(segment, 'StartRadius', 'IsStartRadiusCCW');
  const endCurvature = arcCurvature || readCurvature(segment, 'EndRadius', 'IsEndRadiusCCW');
  // A cubic parabola is the first-order approximation of the clothoid, and takes its linear law.
  const integrateLaw =
    CURVATURE_LAW_INTEGRALS[segment.getEnum('TransitionCurveType') ?? ''] ?? integrateLinearLaw;
  const transitionTurn = (endCurvature - startCurvature) * length;
  const getHeading = (distance: number): number =>
    startHeading +
    startCurvature * distance +
    transitionTurn * integrateLaw(getFraction(distance, 0, length));
  const frame = createTranslation(requirePoint(segment, 'StartPoint', context));
  return new Subcurve(new Spiral(frame, getHeading, context.chordTolerance), 0, length);
}
