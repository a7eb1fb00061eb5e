import type { IfcRecord } from '../../step/ifcRecord';
import { requireNumber } from '../attributes';
import { requirePositive } from '../curves/curveAttributes';
import type { Profile, Ring } from '../forms/profile';
import type { GeometryContext } from '../geometryContext';
import { createOutlineRing, type Corner } from './math/outline';
import { createAreaProfile } from './math/rings';

function createRectangleRing(
  x: number,
  y: number,
  radius: number | null,
  context: GeometryContext,
): Ring {
  const corners: Corner[] = [
    [-x, -y, radius],
    [x, -y, radius],
    [x, y, radius],
    [-x, y, radius],
  ];
  return createOutlineRing(corners, context);
}

/** IfcRectangleProfileDef and IfcRoundedRectangleProfileDef. */
export function buildRectangleProfile(record: IfcRecord, context: GeometryContext): Profile {
  const x = requireNumber(record, 'XDim') / 2;
  const y = requireNumber(record, 'YDim') / 2;
  return createAreaProfile(createRectangleRing(x, y, record.getNumber('RoundingRadius'), context));
}

export function buildRectangleHollowProfile(record: IfcRecord, context: GeometryContext): Profile {
  const x = requirePositive(record, 'XDim') / 2;
  const y = requirePositive(record, 'YDim') / 2;
  const wall = requirePositive(record, 'WallThickness');
  const outer = createRectangleRing(x, y, record.getNumber('OuterFilletRadius'), context);
  if (wall >= Math.min(x, y)) return createAreaProfile(outer);
  const hole = createRectangleRing(
    x - wall,
    y - wall,
    record.getNumber('InnerFilletRadius'),
    context,
  );
  return createAreaProfile(outer, [hole]);
}
