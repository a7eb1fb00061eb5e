import type { IfcRecord } from '../../step/ifcRecord';
import { requirePositive } from '../curves/curveAttributes';
import type { Profile } from '../forms/profile';
import type { GeometryContext } from '../geometryContext';
import { addLeftHalf, createOutlineProfile, type Corner } from './math/outline';

/** The right side of the head, from the web upward. */
function readHead(record: IfcRecord, top: number, webX: number): Corner[] {
  const headX = requirePositive(record, 'HeadWidth') / 2;
  return [
    [webX, top - requirePositive(record, 'HeadDepth2')],
    [headX, top - requirePositive(record, 'HeadDepth3')],
    [headX, top, record.getNumber('Radius')],
  ];
}

export function buildCraneRailAProfile(record: IfcRecord, context: GeometryContext): Profile {
  const y = requirePositive(record, 'OverallHeight') / 2;
  const baseX = requirePositive(record, 'BaseWidth2') / 2;
  const webX = requirePositive(record, 'WebThickness') / 2;
  const rightHalf: Corner[] = [
    [baseX, -y],
    [baseX, requirePositive(record, 'BaseDepth1') - y],
    [requirePositive(record, 'BaseWidth4') / 2, requirePositive(record, 'BaseDepth2') - y],
    [webX, requirePositive(record, 'BaseDepth3') - y],
    ...readHead(record, y, webX),
  ];
  return createOutlineProfile(addLeftHalf(rightHalf), context);
}

export function buildCraneRailFProfile(record: IfcRecord, context: GeometryContext): Profile {
  const y = requirePositive(record, 'OverallHeight') / 2;
  const baseX = requirePositive(record, 'HeadWidth') / 2;
  const webX = requirePositive(record, 'WebThickness') / 2;
  const rightHalf: Corner[] = [
    [baseX, -y],
    [baseX, requirePositive(record, 'BaseDepth1') - y],
    [webX, requirePositive(record, 'BaseDepth2') - y],
    ...readHead(record, y, webX),
  ];
  return createOutlineProfile(addLeftHalf(rightHalf), context);
}
