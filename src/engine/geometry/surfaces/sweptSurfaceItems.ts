import type { IfcRecord } from '../../step/ifcRecord';
import { requireRecord } from '../attributes';
import { readPosition } from '../curves/curveAttributes';
import { FULL_TURN } from '../curves/math/numeric';
import type { Mesh } from '../forms/mesh';
import type { Profile } from '../forms/profile';
import type { GeometryContext } from '../geometryContext';
import { readAxisPlacement } from '../placement/axisPlacement';
import { requireProfile } from '../profiles/buildProfile';
import { listRings, selectRingVertices } from '../profiles/math/rings';
import { revolveProfile } from '../sweeps/math/revolve';
import { loftExtrusion } from '../sweeps/taperedExtrusion';
import { getRotationAxis } from './math/revolutionSurface';

/** The outlines of the SweptCurve as open polylines, so that a closed one gets no end caps. */
function readSweptOutlines(record: IfcRecord, context: GeometryContext): Profile {
  const profile = requireProfile(record, 'SweptCurve', context);
  if (profile.isOpen) return profile;
  const regions = listRings(profile).map((ring) => ({
    outer: selectRingVertices(ring, [...ring.smoothFlags.keys(), 0]),
    holes: [],
  }));
  return { regions, isOpen: true };
}

export function buildSurfaceOfLinearExtrusion(record: IfcRecord, context: GeometryContext): Mesh {
  const outlines = readSweptOutlines(record, context);
  return loftExtrusion(record, outlines, outlines, context);
}

export function buildSurfaceOfRevolution(record: IfcRecord, context: GeometryContext): Mesh {
  const outlines = readSweptOutlines(record, context);
  const axis = getRotationAxis(readAxisPlacement(requireRecord(record, 'AxisPosition'), context));
  return revolveProfile(outlines, outlines, axis, FULL_TURN, context).applyTransform(
    readPosition(record, context),
  );
}
