import type { IfcRecord } from '../../step/ifcRecord';
import { readDirection, requireNumber, requirePoint, requireRecord } from '../attributes';
import { requireRecords } from '../curves/curveAttributes';
import { clampValue, getFraction, interpolateValue } from '../curves/math/numeric';
import type { ParametricCurve } from '../curves/math/parametricCurve';
import { Z_AXIS, crossVectors } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { trimParentCurve } from './curveSegment';
import { elevateCurve, joinSpans, type DistanceSpan } from './math/alignment';
import { readAlignment } from './readAlignment';

const RELATIVE_DIFFERENCE_STEP = 1e-4;
/** A smaller change in the turn over one difference step is rounding. */
const MIN_TURN_CHANGE = 1e-13;

/** The state of the track at the start of a cant segment. */
interface CantStation {
  distance: number;
  elevation: number;
  angle: number;
}

function readCantStation(placement: IfcRecord, context: GeometryContext): CantStation {
  const axis = readDirection(placement, 'Axis', context) ?? Z_AXIS;
  const angle = Math.atan2(-axis[1], axis[2]);
  const location = requireRecord(placement, 'Location');
  if (location.isA('IfcPointByDistanceExpression')) {
    const distance = requireNumber(location, 'DistanceAlong');
    return { distance, elevation: location.getNumber('OffsetVertical') ?? 0, angle };
  }
  const [distance, elevation] = requirePoint(placement, 'Location', context);
  return { distance, elevation, angle };
}

/** Cant changes in proportion to the parent curve's curvature, or linearly if that is constant. */
function createTransition(parent: ParametricCurve): (fraction: number) => number {
  const step = parent.end * RELATIVE_DIFFERENCE_STEP;
  const getTurn = (length: number): number =>
    crossVectors(parent.getDerivative(length - step), parent.getDerivative(length + step))[2];
  const startTurn = getTurn(0);
  const endTurn = getTurn(parent.end);
  if (Math.abs(endTurn - startTurn) < MIN_TURN_CHANGE) return (fraction) => fraction;
  return (fraction) => getFraction(getTurn(fraction * parent.end), startTurn, endTurn);
}

function readCantSpans(
  record: IfcRecord,
  field: 'elevation' | 'angle',
  context: GeometryContext,
): DistanceSpan[] {
  const segments = requireRecords(record, 'Segments');
  const placements = segments.map((segment) => requireRecord(segment, 'Placement'));
  placements.push(record.getRecord('EndPoint') ?? placements[placements.length - 1]);
  const stations = placements.map((placement) => readCantStation(placement, context));
  return segments.map((segment, index) => {
    const from = stations[index];
    const to = stations[index + 1];
    const getProgress = createTransition(trimParentCurve(segment, context));
    const getValue = (distance: number): number => {
      const fraction = clampValue(getFraction(distance, from.distance, to.distance), 0, 1);
      return interpolateValue(from[field], to[field], getProgress(fraction));
    };
    return { start: from.distance, getValue };
  });
}

export function readCantAngles(
  record: IfcRecord,
  context: GeometryContext,
): (distance: number) => number {
  return joinSpans(readCantSpans(record, 'angle', context));
}

export function readSegmentedReferenceCurve(
  record: IfcRecord,
  context: GeometryContext,
): ParametricCurve {
  const base = readAlignment(requireRecord(record, 'BaseCurve'), context);
  return elevateCurve(
    base.curve,
    readCantSpans(record, 'elevation', context),
    context.chordTolerance,
  );
}
