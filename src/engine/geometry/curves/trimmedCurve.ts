import type { IfcRecord } from '../../step/ifcRecord';
import type { Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { createInvalidAttributeError } from '../shapeError';
import { FULL_TURN, RADIANS_PER_DEGREE } from './math/numeric';
import type { ParametricCurve } from './math/parametricCurve';
import { trimCurve } from './math/trimCurve';
import { requireCurve } from './readCurve';

const TRIM_ATTRIBUTES = ['Trim1', 'Trim2'];
const MAX_PLAUSIBLE_RADIANS = 2.01 * FULL_TURN;

/** Some exporters write degrees without declaring them, which shows as an angle of many turns. */
function readTrimParameters(record: IfcRecord, basis: ParametricCurve): number[] {
  const parameters = TRIM_ATTRIBUTES.map((name) => record.getNumbers(name)[0] ?? NaN);
  const isInUndeclaredDegrees =
    basis.isPeriodic &&
    basis.end === FULL_TURN &&
    parameters.some((angle) => Math.abs(angle) > MAX_PLAUSIBLE_RADIANS);
  return isInUndeclaredDegrees ? parameters.map((angle) => angle * RADIANS_PER_DEGREE) : parameters;
}

export function readTrimmedCurve(record: IfcRecord, context: GeometryContext): ParametricCurve {
  const basis = requireCurve(record, 'BasisCurve', context);
  const prefersParameter = record.getEnum('MasterRepresentation') === 'PARAMETER';
  const [from, to] = readTrimParameters(record, basis).map((parameter, index) => {
    const hasParameter = Number.isFinite(parameter);
    if (hasParameter && prefersParameter) return parameter;
    const [pointId] = record.getReferenceIds(TRIM_ATTRIBUTES[index]);
    const point: Vector3 = [NaN, NaN, NaN];
    if (pointId !== undefined && context.model.readCoordinates(pointId, point, 0)) {
      return basis.findParameter(point);
    }
    if (!hasParameter) throw createInvalidAttributeError(record, TRIM_ATTRIBUTES[index]);
    return parameter;
  });
  return trimCurve(
    basis,
    from,
    to,
    record.getBoolean('SenseAgreement') ?? true,
    context.chordTolerance,
  );
}
