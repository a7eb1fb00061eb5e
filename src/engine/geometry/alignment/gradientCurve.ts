import type { IfcRecord } from '../../step/ifcRecord';
import { requireRecord } from '../attributes';
import { clampValue, findRoot } from '../curves/math/numeric';
import type { ParametricCurve } from '../curves/math/parametricCurve';
import { readBoundedCurve } from '../curves/readCurve';
import type { GeometryContext } from '../geometryContext';
import { elevateCurve, type DistanceSpan } from './math/alignment';
import { readAlignment } from './readAlignment';

/** `segment` lies in the plane of distance (x) and height (y). Past `end` it keeps its gradient. */
function createHeightSpan(segment: ParametricCurve, end: number): DistanceSpan {
  const start = segment.getPoint(segment.start)[0];
  const getValue = (distance: number): number => {
    const innerDistance = clampValue(distance, start, end);
    const parameter = findRoot(
      (input) => segment.getPoint(input)[0] - innerDistance,
      segment.start,
      segment.end,
    );
    const height = segment.getPoint(parameter)[1];
    if (distance === innerDistance) return height;
    const [run, rise] = segment.getDerivative(parameter);
    return height + ((distance - innerDistance) * rise) / run;
  };
  return { start, getValue };
}

export function readGradientCurve(record: IfcRecord, context: GeometryContext): ParametricCurve {
  const segments = record
    .getRecords('Segments')
    .map((segment) => readBoundedCurve(segment, context))
    .filter((segment) => segment.end - segment.start > context.pointTolerance);
  const heights = segments.map((segment, index) => {
    const next = segments.at(index + 1);
    const endPoint = next ? next.getPoint(next.start) : segment.getPoint(segment.end);
    return createHeightSpan(segment, endPoint[0]);
  });
  const base = readAlignment(requireRecord(record, 'BaseCurve'), context);
  return elevateCurve(base.curve, heights, context.chordTolerance);
}
