import type { IfcRecord } from '../../step/ifcRecord';
import { readAnyAxisPlacement } from '../alignment/axisPlacementLinear';
import { readDistanceExpression } from '../alignment/distanceExpression';
import {
  createTangentFrame,
  getLinearPositionFrame,
  type Alignment,
} from '../alignment/math/alignment';
import { readAlignment } from '../alignment/readAlignment';
import { requireRecord } from '../attributes';
import type { Station } from '../curves/math/stations';
import type { Mesh } from '../forms/mesh';
import { getColumn, type Transform } from '../forms/transform';
import { Z_AXIS, deriveXAxis, type Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { createFrame } from '../placement/axisPlacement';
import { readCrossSections } from './crossSections';
import { sweepSections } from './math/sweep';

/** An IfcAxis2PlacementLinear, or the bare distance expression of the drafts before IFC4X3. */
function readSectionPlacement(
  position: IfcRecord,
  directrix: Alignment,
  context: GeometryContext,
): Transform {
  if (position.isA('IfcPlacement')) return readAnyAxisPlacement(position, context);
  return getLinearPositionFrame(directrix, readDistanceExpression(position, directrix));
}

/**
 * IfcSectionedSolidHorizontal and IfcSectionedSurface. A profile's X axis points to the left of
 * the directrix, and its Y axis points up.
 */
export function buildSectionedAlongAlignment(record: IfcRecord, context: GeometryContext): Mesh {
  const directrix = readAlignment(requireRecord(record, 'Directrix'), context);
  // FixedAxisVertical is the only boolean, and the final IFC4X3 schema no longer names it.
  const isVertical = record.getValues().includes(true);
  const sections = readCrossSections(record, context, (position) => {
    const placement = readSectionPlacement(position, directrix, context);
    const forward = getColumn(placement, 0);
    const normal = isVertical ? deriveXAxis(Z_AXIS, forward) : forward;
    return {
      frame: createFrame(getColumn(placement, 3), normal, getColumn(placement, 1)),
      parameter: readDistanceExpression(position.getRecord('Location') ?? position, directrix)
        .distance,
    };
  });
  const getLeft = ({ point, tangent, parameter }: Station): Vector3 =>
    getColumn(createTangentFrame(point, tangent, directrix.getCantAngle(parameter)), 1);
  return sweepSections(directrix.curve, sections, (stations) => stations.map(getLeft), context);
}
