import type { IfcRecord } from '../../step/ifcRecord';
import { requirePositive } from '../curves/curveAttributes';
import type { Profile } from '../forms/profile';
import type { GeometryContext } from '../geometryContext';
import { addUpperHalf, createOutlineProfile, type Corner } from './math/outline';
import { readSlope } from './slope';

/** A sloped flange has its nominal thickness at half its width. */
export function buildUShapeProfile(record: IfcRecord, context: GeometryContext): Profile {
  const x = requirePositive(record, 'FlangeWidth') / 2;
  const y = requirePositive(record, 'Depth') / 2;
  const webX = requirePositive(record, 'WebThickness') - x;
  const flangeY = requirePositive(record, 'FlangeThickness') - y;
  const slope = readSlope(record, 'FlangeSlope', context);
  const lowerHalf: Corner[] = [
    [-x, -y],
    [x, -y],
    [x, Math.max(flangeY - slope * x, -y), record.getNumber('EdgeRadius')],
    [webX, flangeY - slope * webX, record.getNumber('FilletRadius')],
  ];
  return createOutlineProfile(addUpperHalf(lowerHalf), context);
}
