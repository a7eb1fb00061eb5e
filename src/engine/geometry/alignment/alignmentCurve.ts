import type { IfcRecord } from '../../step/ifcRecord';
import { requireNumber, requireRecord } from '../attributes';
import { requireRecords } from '../curves/curveAttributes';
import type { ParametricCurve } from '../curves/math/parametricCurve';
import { PiecewiseCurve } from '../curves/math/piecewiseCurve';
import { readBoundedCurve } from '../curves/readCurve';
import type { GeometryContext } from '../geometryContext';
import { elevateCurve, type DistanceSpan } from './math/alignment';

/** The rise of a line, a parabolic arc or a circular arc at each distance from its start. */
function readRise(segment: IfcRecord): (run: number) => number {
  const gradient = requireNumber(segment, 'StartGradient');
  const magnitude = segment.getNumber('Radius') ?? segment.getNumber('ParabolaConstant');
  if (!magnitude) return (run) => gradient * run;
  const radius = segment.getBoolean('IsConvex') ? -Math.abs(magnitude) : Math.abs(magnitude);
  if (segment.isA('IfcAlignment2DVerSegParabolicArc'))
    return (run) => gradient * run + run ** 2 / (2 * radius);
  const startAngle = Math.atan(gradient);
  return (run) => {
    const sine = Math.sin(startAngle) + run / radius;
    return radius * (Math.cos(startAngle) - Math.sqrt(Math.max(1 - sine ** 2, 0)));
  };
}

function readVerticalSegment(segment: IfcRecord): DistanceSpan {
  const start = requireNumber(segment, 'StartDistAlong');
  const startHeight = requireNumber(segment, 'StartHeight');
  const getRise = readRise(segment);
  return { start, getValue: (distance) => startHeight + getRise(distance - start) };
}

/** The IfcAlignmentCurve of IFC4X1, IFC4X2 and the first IFC4X3 release candidate. */
export function readAlignmentCurve(record: IfcRecord, context: GeometryContext): ParametricCurve {
  const { chordTolerance } = context;
  const horizontal = requireRecord(record, 'Horizontal');
  const pieces = requireRecords(horizontal, 'Segments').map((segment) =>
    readBoundedCurve(requireRecord(segment, 'CurveGeometry'), context),
  );
  const heights = record.getRecord('Vertical')?.getRecords('Segments').map(readVerticalSegment);
  const plan = new PiecewiseCurve(
    pieces,
    chordTolerance,
    horizontal.getNumber('StartDistAlong') ?? 0,
  );
  return elevateCurve(plan, heights ?? [], chordTolerance);
}
