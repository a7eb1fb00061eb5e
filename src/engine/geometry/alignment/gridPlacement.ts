import type { IfcRecord } from '../../step/ifcRecord';
import { readDirection, requireRecord } from '../attributes';
import { requireRecords } from '../curves/curveAttributes';
import { addScaled, scaleVector, subtractVectors } from '../curves/math/vector';
import { requireCurve } from '../curves/readCurve';
import { multiplyTransforms, type Transform } from '../forms/transform';
import { Z_AXIS, type Vector3 } from '../forms/vector';
import { memoizeByContext, type GeometryContext } from '../geometryContext';
import { createFrame } from '../placement/axisPlacement';
import { resolveObjectPlacement } from '../placement/objectPlacement';
import { ShapeError } from '../shapeError';
import { intersectCurves, type CurveIntersection } from './math/curveIntersection';

const AXIS_LIST_ATTRIBUTES = ['UAxes', 'VAxes', 'WAxes'];

const getGridsByAxisId = memoizeByContext((context) => {
  const gridsByAxisId = new Map<number, IfcRecord>();
  for (const grid of context.model.listRecords('IfcGrid')) {
    for (const id of AXIS_LIST_ATTRIBUTES.flatMap((name) => grid.getReferenceIds(name)))
      gridsByAxisId.set(id, grid);
  }
  return gridsByAxisId;
});

function getAxisSense(axis: IfcRecord): number {
  return axis.getBoolean('SameSense') === false ? -1 : 1;
}

/** An IfcVirtualGridIntersection, in its grid's coordinates. */
function readIntersection(record: IfcRecord, context: GeometryContext): CurveIntersection {
  const axes = requireRecords(record, 'IntersectingAxes', 2);
  const offsets = record.getNumbers('OffsetDistances');
  const [first, second] = axes.map((axis, index) => ({
    curve: requireCurve(axis, 'AxisCurve', context),
    offset: (offsets[index] ?? 0) * getAxisSense(axis),
  }));
  const intersection = intersectCurves(first, second, context.pointTolerance);
  if (!intersection) throw new ShapeError('The grid lines that place this element do not cross.');
  return {
    point: addScaled(intersection.point, Z_AXIS, offsets[2] ?? 0),
    tangent: scaleVector(intersection.tangent, getAxisSense(axes[0])),
  };
}

/** A direction, or the way to a second intersection, or else the tangent of the first axis. */
function readXAxis(
  record: IfcRecord,
  location: CurveIntersection,
  context: GeometryContext,
): Vector3 {
  const target = record.getRecord('PlacementRefDirection');
  if (target?.isA('IfcVirtualGridIntersection'))
    return subtractVectors(readIntersection(target, context).point, location.point);
  return readDirection(record, 'PlacementRefDirection', context) ?? location.tangent;
}

/** The world transform of an IfcGridPlacement. */
export function resolveGridPlacement(record: IfcRecord, context: GeometryContext): Transform {
  const locationRecord = requireRecord(record, 'PlacementLocation');
  const location = readIntersection(locationRecord, context);
  const grid = getGridsByAxisId(context).get(locationRecord.getReferenceIds('IntersectingAxes')[0]);
  const parent = grid?.getRecord('ObjectPlacement') ?? record.getRecord('PlacementRelTo');
  const frame = createFrame(location.point, Z_AXIS, readXAxis(record, location, context));
  return multiplyTransforms(resolveObjectPlacement(parent, context), frame);
}
