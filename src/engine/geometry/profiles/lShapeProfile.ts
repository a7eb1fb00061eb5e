import type { IfcRecord } from '../../step/ifcRecord';
import { requirePositive } from '../curves/curveAttributes';
import type { Profile } from '../forms/profile';
import type { GeometryContext } from '../geometryContext';
import { createOutlineProfile, type Corner } from './math/outline';
import { readSlope } from './slope';

/** A sloped leg has its nominal thickness on the profile's centre line. */
export function buildLShapeProfile(record: IfcRecord, context: GeometryContext): Profile {
  const depth = requirePositive(record, 'Depth');
  const x = (record.getNumber('Width') ?? depth) / 2;
  const y = depth / 2;
  const thickness = requirePositive(record, 'Thickness');
  const edgeRadius = record.getNumber('EdgeRadius');
  const slope = readSlope(record, 'LegSlope', context);
  const rootX = (thickness - x - slope * (thickness - y)) / (1 - slope * slope);
  const corners: Corner[] = [
    [-x, -y],
    [x, -y],
    [x, Math.max(thickness - slope * x, 0) - y, edgeRadius],
    [rootX, thickness - y - slope * rootX, record.getNumber('FilletRadius')],
    [Math.max(thickness - slope * y, 0) - x, y, edgeRadius],
    [-x, y],
  ];
  return createOutlineProfile(corners, context);
}
