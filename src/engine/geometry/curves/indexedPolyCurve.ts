import type { IfcRecord } from '../../step/ifcRecord';
import { StepTypedValue, type StepValue } from '../../step/stepValue';
import { requireRecord } from '../attributes';
import type { Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { createInvalidAttributeError } from '../shapeError';
import { createThreePointArc } from './math/arcs';
import { Polyline } from './math/linearCurves';
import type { ParametricCurve } from './math/parametricCurve';
import { PiecewiseCurve } from './math/piecewiseCurve';
import { Subcurve } from './math/subcurve';

function readPointList(pointList: IfcRecord): Vector3[] {
  const coordinates = pointList.getNumbers('CoordList');
  const dimension = pointList.isA('IfcCartesianPointList2D') ? 2 : 3;
  const points: Vector3[] = [];
  for (let offset = 0; offset + dimension <= coordinates.length; offset += dimension) {
    points.push([
      coordinates[offset],
      coordinates[offset + 1],
      dimension === 3 ? coordinates[offset + 2] : 0,
    ]);
  }
  if (points.length < 2) throw createInvalidAttributeError(pointList, 'CoordList');
  return points;
}

/** An IfcLineIndex or IfcArcIndex; null when it does not index two or more of `points`. */
function readSegment(
  segment: StepValue,
  points: Vector3[],
  context: GeometryContext,
): ParametricCurve | null {
  const isTyped = segment instanceof StepTypedValue;
  const indices = isTyped ? segment.value : segment;
  if (!Array.isArray(indices)) return null;
  const segmentPoints = indices.map((index) => points[Number(index) - 1]);
  if (segmentPoints.length < 2 || !segmentPoints.every(Boolean)) return null;
  const isArc = isTyped && segment.typeName === 'IFCARCINDEX' && segmentPoints.length === 3;
  if (!isArc) return new Polyline(segmentPoints);
  const [start, middle, end] = segmentPoints;
  const arc = createThreePointArc(start, middle, end, context.chordTolerance);
  return new Subcurve(arc, arc.start, arc.end, arc.end / context.radiansPerUnit);
}

export function readIndexedPolyCurve(record: IfcRecord, context: GeometryContext): ParametricCurve {
  const points = readPointList(requireRecord(record, 'Points'));
  const segments = record.getValue('Segments');
  if (!Array.isArray(segments) || segments.length === 0) return new Polyline(points);
  const pieces = segments.map((segment) => {
    const piece = readSegment(segment, points, context);
    if (!piece) throw createInvalidAttributeError(record, 'Segments');
    return piece;
  });
  return new PiecewiseCurve(pieces, context.chordTolerance);
}
