import type { IfcRecord } from '../../step/ifcRecord';
import { requirePositive } from '../curves/curveAttributes';
import { areCoincident } from '../curves/math/faceting';
import { createFilletedPolyline } from '../curves/math/filletedPolyline';
import { listStations, type Station } from '../curves/math/stations';
import { requireCurve } from '../curves/readCurve';
import type { Mesh } from '../forms/mesh';
import type { GeometryContext } from '../geometryContext';
import { createDiskProfile } from '../profiles/math/outline';
import { readDirectrixRange } from './directrixRange';
import { orientWithoutTwist, sweepProfile } from './math/sweep';

/** Rounds the corners of a polygonal path. */
function filletStations(stations: Station[], radius: number, chordError: number): Station[] {
  const points = stations.map((station) => station.point);
  const isClosed = areCoincident(points[0], points[points.length - 1], chordError);
  if (isClosed) points.pop();
  const curve = createFilletedPolyline(
    points,
    points.map(() => radius),
    isClosed,
    chordError,
  );
  return listStations(curve, curve.start, curve.end, chordError);
}

/** IfcSweptDiskSolid and IfcSweptDiskSolidPolygonal. */
export function buildSweptDiskSolid(record: IfcRecord, context: GeometryContext): Mesh {
  const { chordTolerance } = context;
  const directrix = requireCurve(record, 'Directrix', context);
  const stations = listStations(
    directrix,
    ...readDirectrixRange(record, directrix),
    chordTolerance,
  );
  const filletRadius = record.getNumber('FilletRadius');
  const path = filletRadius ? filletStations(stations, filletRadius, chordTolerance) : stations;
  const disk = createDiskProfile(
    requirePositive(record, 'Radius'),
    record.getNumber('InnerRadius') ?? 0,
    context,
  );
  return sweepProfile(disk, path, orientWithoutTwist, context);
}
