import type { IfcRecord } from '../../step/ifcRecord';
import { requireNumber } from '../attributes';
import { requirePositive } from '../curves/curveAttributes';
import type { Profile } from '../forms/profile';
import type { GeometryContext } from '../geometryContext';
import { addUpperHalf, createOutlineProfile, type Corner } from './math/outline';

export function buildCShapeProfile(record: IfcRecord, context: GeometryContext): Profile {
  const x = requirePositive(record, 'Width') / 2;
  const y = requirePositive(record, 'Depth') / 2;
  const wall = requirePositive(record, 'WallThickness');
  const girth = requireNumber(record, 'Girth');
  const innerRadius = record.getNumber('InternalFilletRadius');
  const outerRadius = innerRadius ? innerRadius + wall : 0;
  const lowerHalf: Corner[] = [
    [-x, -y, outerRadius],
    [x, -y, outerRadius],
    [x, girth - y],
    [x - wall, girth - y],
    [x - wall, wall - y, innerRadius],
    [wall - x, wall - y, innerRadius],
  ];
  return createOutlineProfile(addUpperHalf(lowerHalf), context);
}
