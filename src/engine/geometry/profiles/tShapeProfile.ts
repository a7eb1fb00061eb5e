import type { IfcRecord } from '../../step/ifcRecord';
import { requirePositive } from '../curves/curveAttributes';
import type { Profile } from '../forms/profile';
import type { GeometryContext } from '../geometryContext';
import { addLeftHalf, createOutlineProfile, type Corner } from './math/outline';
import { readSlope } from './slope';

/** A sloped flange has its nominal thickness at a quarter of its width, and a web at half depth. */
export function buildTShapeProfile(record: IfcRecord, context: GeometryContext): Profile {
  const x = requirePositive(record, 'FlangeWidth') / 2;
  const y = requirePositive(record, 'Depth') / 2;
  const webX = requirePositive(record, 'WebThickness') / 2;
  const undersideY = y - requirePositive(record, 'FlangeThickness');
  const webSlope = readSlope(record, 'WebSlope', context);
  const flangeSlope = readSlope(record, 'FlangeSlope', context);
  const rootY = (undersideY + flangeSlope * (webX - x / 2)) / (1 - flangeSlope * webSlope);
  const rightHalf: Corner[] = [
    [Math.max(webX - webSlope * y, 0), -y, record.getNumber('WebEdgeRadius')],
    [webX + webSlope * rootY, rootY, record.getNumber('FilletRadius')],
    [x, Math.min(undersideY + (flangeSlope * x) / 2, y), record.getNumber('FlangeEdgeRadius')],
    [x, y],
  ];
  return createOutlineProfile(addLeftHalf(rightHalf), context);
}
