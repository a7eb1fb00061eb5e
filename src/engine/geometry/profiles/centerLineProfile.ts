import { getSignedArea } from '../../signedArea';
import type { IfcRecord } from '../../step/ifcRecord';
import { requireRecord } from '../attributes';
import { requirePositive } from '../curves/curveAttributes';
import { listStations, offsetStation, type Station } from '../curves/math/stations';
import { isClosedCurve } from '../curves/math/trimCurve';
import { readBoundedCurve } from '../curves/readCurve';
import type { Profile, Ring } from '../forms/profile';
import { Z_AXIS } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { createAreaProfile } from './math/rings';

function createSide(stations: Station[], distance: number): Ring {
  return {
    points: stations.flatMap((station) => offsetStation(station, Z_AXIS, distance).slice(0, 2)),
    smoothFlags: stations.map((station) => station.isSmooth),
  };
}

export function buildCenterLineProfile(record: IfcRecord, context: GeometryContext): Profile {
  const curve = readBoundedCurve(requireRecord(record, 'Curve'), context);
  const halfThickness = requirePositive(record, 'Thickness') / 2;
  const stations = listStations(curve, curve.start, curve.end, context.chordTolerance);
  const isClosed = isClosedCurve(curve, context.chordTolerance);
  if (isClosed) stations.pop();
  const right = createSide(stations, -halfThickness);
  const left = createSide(stations.reverse(), halfThickness);
  if (isClosed) {
    return getSignedArea(right.points) > 0
      ? createAreaProfile(right, [left])
      : createAreaProfile(left, [right]);
  }
  return createAreaProfile({
    points: [...right.points, ...left.points],
    smoothFlags: [...right.smoothFlags, ...left.smoothFlags],
  });
}
