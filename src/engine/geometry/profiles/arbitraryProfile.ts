import type { IfcRecord } from '../../step/ifcRecord';
import { requireRecord } from '../attributes';
import { readBoundedCurve } from '../curves/readCurve';
import type { Profile, Ring } from '../forms/profile';
import type { GeometryContext } from '../geometryContext';
import { createInvalidAttributeError } from '../shapeError';
import {
  MIN_LOOP_VERTICES,
  createAreaProfile,
  createClosedRing,
  createOpenProfile,
  createOpenRing,
} from './math/rings';

function buildClosedRing(curve: IfcRecord, context: GeometryContext): Ring {
  return createClosedRing(readBoundedCurve(curve, context), context);
}

/** The area inside the curve of `outerName`, less the areas inside the curves of `innerName`. */
export function buildBoundedArea(
  record: IfcRecord,
  outerName: string,
  innerName: string,
  context: GeometryContext,
): Profile {
  const outer = buildClosedRing(requireRecord(record, outerName), context);
  if (outer.smoothFlags.length < MIN_LOOP_VERTICES)
    throw createInvalidAttributeError(record, outerName);
  const holes = record
    .getRecords(innerName)
    .map((curve) => buildClosedRing(curve, context))
    .filter((hole) => hole.smoothFlags.length >= MIN_LOOP_VERTICES);
  return createAreaProfile(outer, holes);
}

export function buildArbitraryClosedProfile(record: IfcRecord, context: GeometryContext): Profile {
  return buildBoundedArea(record, 'OuterCurve', 'InnerCurves', context);
}

export function buildArbitraryOpenProfile(record: IfcRecord, context: GeometryContext): Profile {
  const curve = readBoundedCurve(requireRecord(record, 'Curve'), context);
  return createOpenProfile(createOpenRing(curve, context));
}
