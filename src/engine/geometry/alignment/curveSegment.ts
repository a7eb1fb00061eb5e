import type { IfcRecord } from '../../step/ifcRecord';
import { readPoint, requireNumber, requireRecord } from '../attributes';
import { isParameterValue } from '../curves/curveAttributes';
import { ArcLengthCurve, findParameterAtLength } from '../curves/math/arcLength';
import { LazyCurve } from '../curves/math/lazyCurve';
import { MovedCurve } from '../curves/math/movedCurve';
import type { ParametricCurve } from '../curves/math/parametricCurve';
import { Subcurve } from '../curves/math/subcurve';
import { getLength } from '../curves/math/vector';
import { readCurve } from '../curves/readCurve';
import { readSpiral } from '../curves/spiral';
import { X_AXIS, normalizeVector, type Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { readAnyAxisPlacement } from './axisPlacementLinear';
import { createTangentFrame } from './math/alignment';

const CONSTANT_SPEED_CLASSES = ['IfcLine', 'IfcCircle', 'IfcSpiral'];
/** These reference no other curve, so a deferred build cannot bypass the nesting limit. */
const ELEMENTARY_CLASSES = [...CONSTANT_SPEED_CLASSES, 'IfcPolynomialCurve'];

/** The part of the parent curve that the segment selects. A negative length runs backward. */
export function trimParentCurve(segment: IfcRecord, context: GeometryContext): ParametricCurve {
  // IFC4X3_RC2 has no SegmentStart, so its length and its curve each come one attribute earlier.
  const draftParent = segment.getRecord('SegmentLength');
  const lengthName = draftParent ? 'SegmentStart' : 'SegmentLength';
  const parentRecord = draftParent ?? requireRecord(segment, 'ParentCurve');
  const start = draftParent ? 0 : (segment.getNumber('SegmentStart') ?? 0);
  const length = requireNumber(segment, lengthName);
  const isInParameters = isParameterValue(segment, lengthName);
  const parent = parentRecord.isA('IfcSpiral')
    ? readSpiral(parentRecord, context, Math.abs(length))
    : readCurve(parentRecord, context);

  if (CONSTANT_SPEED_CLASSES.some((className) => parentRecord.isA(className))) {
    const speed = getLength(parent.getDerivative(0));
    const from = isParameterValue(segment, 'SegmentStart') ? start : start / speed;
    const span = isInParameters ? length : length / speed;
    return new Subcurve(parent, from, from + span, Math.abs(span) * speed);
  }
  const toParameter = (measure: number): number =>
    isInParameters ? measure : findParameterAtLength(parent, measure);
  return new ArcLengthCurve(new Subcurve(parent, toParameter(start), toParameter(start + length)));
}

/**
 * An IfcCurveSegment by arc length. It starts at its Placement, tangent to the X axis. A model often
 * covers a few of its alignment's segments, so the usual kinds are built on first use.
 */
export function readCurveSegment(segment: IfcRecord, context: GeometryContext): ParametricCurve {
  const buildCurve = (): ParametricCurve => buildCurveSegment(segment, context);
  const length = segment.getNumber('SegmentLength');
  if (length === null || isParameterValue(segment, 'SegmentLength')) return buildCurve();
  const parent = requireRecord(segment, 'ParentCurve');
  if (!ELEMENTARY_CLASSES.some((className) => parent.isA(className))) return buildCurve();
  const getStartPoint = (): Vector3 =>
    readPoint(requireRecord(segment, 'Placement'), 'Location', context) ?? buildCurve().getPoint(0);
  return new LazyCurve(Math.abs(length), getStartPoint, buildCurve);
}

function buildCurveSegment(segment: IfcRecord, context: GeometryContext): ParametricCurve {
  const curve = trimParentCurve(segment, context);
  const tangent = normalizeVector(curve.getDerivative(0)) ?? X_AXIS;
  const placement = readAnyAxisPlacement(requireRecord(segment, 'Placement'), context);
  return new MovedCurve(curve, createTangentFrame(curve.getPoint(0), tangent, 0), placement);
}
