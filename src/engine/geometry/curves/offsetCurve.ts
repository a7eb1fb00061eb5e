import type { IfcRecord } from '../../step/ifcRecord';
import { readDirection, requireNumber } from '../attributes';
import { Z_AXIS, type Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { Polyline } from './math/linearCurves';
import { MappedCurve } from './math/mappedCurve';
import { getOffsetPoint, type ParametricCurve } from './math/parametricCurve';
import { listStations, offsetStation } from './math/stations';
import { requireCurve } from './readCurve';

/** IfcOffsetCurve2D and IfcOffsetCurve3D: the offset is along RefDirection × tangent. */
export function readOffsetCurve(record: IfcRecord, context: GeometryContext): ParametricCurve {
  const basis = requireCurve(record, 'BasisCurve', context);
  const distance = requireNumber(record, 'Distance');
  const normal = readDirection(record, 'RefDirection', context) ?? Z_AXIS;
  if (basis instanceof Polyline) {
    const stations = listStations(basis, basis.start, basis.end, context.chordTolerance);
    return new Polyline(stations.map((station) => offsetStation(station, normal, distance)));
  }
  const getPoint = (parameter: number): Vector3 =>
    getOffsetPoint(basis, parameter, normal, distance);
  return new MappedCurve(basis, getPoint, context.chordTolerance);
}
