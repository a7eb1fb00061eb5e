import type { IfcRecord } from '../../step/ifcRecord';
import { requireNumber } from '../attributes';
import { requirePositive } from '../curves/curveAttributes';
import type { Profile } from '../forms/profile';
import type { GeometryContext } from '../geometryContext';
import { createOutlineProfile, type Corner } from './math/outline';

export function buildTrapeziumProfile(record: IfcRecord, context: GeometryContext): Profile {
  const x = requirePositive(record, 'BottomXDim') / 2;
  const y = requirePositive(record, 'YDim') / 2;
  const topLeftX = requireNumber(record, 'TopXOffset') - x;
  const corners: Corner[] = [
    [-x, -y],
    [x, -y],
    [topLeftX + requireNumber(record, 'TopXDim'), y],
    [topLeftX, y],
  ];
  return createOutlineProfile(corners, context);
}
