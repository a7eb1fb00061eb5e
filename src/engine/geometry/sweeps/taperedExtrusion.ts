import type { IfcRecord } from '../../step/ifcRecord';
import { readDirection, requireNumber } from '../attributes';
import { readPosition } from '../curves/curveAttributes';
import { scaleVector } from '../curves/math/vector';
import type { Mesh } from '../forms/mesh';
import type { Profile } from '../forms/profile';
import { IDENTITY, createTranslation } from '../forms/transform';
import { Z_AXIS } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { requireProfile } from '../profiles/buildProfile';
import { buildLoft } from './math/loft';
import { matchSections } from './math/sweep';

export function buildTaperedExtrusion(record: IfcRecord, context: GeometryContext): Mesh {
  const start = requireProfile(record, 'SweptArea', context);
  return loftExtrusion(record, start, requireProfile(record, 'EndSweptArea', context), context);
}

/** Joins `start` to `end` over the record's ExtrudedDirection and Depth, at its Position. */
export function loftExtrusion(
  record: IfcRecord,
  start: Profile,
  end: Profile,
  context: GeometryContext,
): Mesh {
  const direction = readDirection(record, 'ExtrudedDirection', context) ?? Z_AXIS;
  const endFrame = createTranslation(scaleVector(direction, requireNumber(record, 'Depth')));
  const sections = matchSections(
    { profile: start, frame: IDENTITY },
    { profile: end, frame: endFrame },
  );
  return buildLoft([sections], context).applyTransform(readPosition(record, context));
}
