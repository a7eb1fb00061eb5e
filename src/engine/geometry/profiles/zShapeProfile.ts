import type { IfcRecord } from '../../step/ifcRecord';
import { requirePositive } from '../curves/curveAttributes';
import type { Profile } from '../forms/profile';
import type { GeometryContext } from '../geometryContext';
import { createOutlineProfile, type Corner } from './math/outline';

export function buildZShapeProfile(record: IfcRecord, context: GeometryContext): Profile {
  const y = requirePositive(record, 'Depth') / 2;
  const webX = requirePositive(record, 'WebThickness') / 2;
  const tipX = requirePositive(record, 'FlangeWidth') - webX;
  const flangeY = requirePositive(record, 'FlangeThickness') - y;
  const lowerHalf: Corner[] = [
    [-webX, -y],
    [tipX, -y],
    [tipX, flangeY, record.getNumber('EdgeRadius')],
    [webX, flangeY, record.getNumber('FilletRadius')],
  ];
  const upperHalf = lowerHalf.map((corner): Corner => [-corner[0], -corner[1], corner[2]]);
  return createOutlineProfile([...lowerHalf, ...upperHalf], context);
}
