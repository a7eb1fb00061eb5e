import type { IfcRecord } from '../../step/ifcRecord';
import { requireRecord } from '../attributes';
import { requireRecords } from '../curves/curveAttributes';
import { clampValue, findInterval, getFraction } from '../curves/math/numeric';
import type { ParametricCurve } from '../curves/math/parametricCurve';
import { interpolatePoints } from '../curves/math/vector';
import { transformPoint } from '../forms/transform';
import type { Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { readDistanceExpression } from './distanceExpression';
import { deriveAlignmentCurve, getAlignmentFrame } from './math/alignment';
import { readAlignment } from './readAlignment';

/** Offsets vary linearly between their stations, and stay constant outside them. */
export function readOffsetCurveByDistances(
  record: IfcRecord,
  context: GeometryContext,
): ParametricCurve {
  const basis = readAlignment(requireRecord(record, 'BasisCurve'), context);
  const positions = requireRecords(record, 'OffsetValues').map((value) =>
    readDistanceExpression(value, basis),
  );
  const distances = positions.map((position) => position.distance);
  const getPoint = (distance: number): Vector3 => {
    const index = findInterval(distances, distance);
    const from = positions[index];
    const to = positions[index + 1] ?? from;
    const fraction = clampValue(getFraction(distance, from.distance, to.distance), 0, 1);
    return transformPoint(
      interpolatePoints(from.offset, to.offset, fraction),
      getAlignmentFrame(basis, distance),
    );
  };
  return deriveAlignmentCurve(basis.curve, getPoint, distances, context.chordTolerance);
}
