import type { IfcRecord } from '../../step/ifcRecord';
import type { Alignment } from '../alignment/math/alignment';
import { readAlignment } from '../alignment/readAlignment';
import { readDirection, requireRecord } from '../attributes';
import { isLengthMeasure, readPosition } from '../curves/curveAttributes';
import { listStations, type Station } from '../curves/math/stations';
import { rotateVector } from '../curves/math/vector';
import type { Mesh } from '../forms/mesh';
import { Z_AXIS, type Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { requireProfile } from '../profiles/buildProfile';
import { getSurfaceNormal } from '../surfaces/math/surfaceNormal';
import { requireSurface } from '../surfaces/readSurface';
import { readDirectrixRange } from './directrixRange';
import { sweepProfile } from './math/sweep';

/** `getXAxis` gives the direction that is projected to become the profile's X axis. */
function sweepAlongDirectrix(
  record: IfcRecord,
  context: GeometryContext,
  getXAxis: (station: Station, directrix: Alignment) => Vector3,
): Mesh {
  const directrix = readAlignment(requireRecord(record, 'Directrix'), context);
  const range = readDirectrixRange(record, directrix.curve, (value, attributeName) =>
    isLengthMeasure(record, attributeName) ? value : directrix.toDistance(value),
  );
  const mesh = sweepProfile(
    requireProfile(record, 'SweptArea', context),
    listStations(directrix.curve, ...range, context.chordTolerance),
    (stations) => stations.map((station) => getXAxis(station, directrix)),
    context,
  );
  return mesh.applyTransform(readPosition(record, context));
}

/** IfcFixedReferenceSweptAreaSolid and IfcDirectrixDerivedReferenceSweptAreaSolid. */
export function buildFixedReferenceSweep(record: IfcRecord, context: GeometryContext): Mesh {
  const reference = readDirection(record, 'FixedReference', context) ?? Z_AXIS;
  const followsCant = record.isA('IfcDirectrixDerivedReferenceSweptAreaSolid');
  return sweepAlongDirectrix(record, context, (station, directrix) => {
    if (!followsCant) return reference;
    const angle =
      directrix.getCantAngle(station.parameter) - directrix.getCantAngle(directrix.curve.start);
    return rotateVector(reference, station.tangent, angle);
  });
}

export function buildSurfaceCurveSweep(record: IfcRecord, context: GeometryContext): Mesh {
  const surface = requireSurface(record, 'ReferenceSurface', context);
  return sweepAlongDirectrix(record, context, (station) =>
    getSurfaceNormal(surface, station.point),
  );
}
