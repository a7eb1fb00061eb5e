import { MAX_NESTING_DEPTH } from '../../limits';
import type { IfcRecord } from '../../step/ifcRecord';
import { resolveGridPlacement } from '../alignment/gridPlacement';
import { resolveLinearPlacement } from '../alignment/linearPlacement';
import { IDENTITY, multiplyTransforms, type Transform } from '../forms/transform';
import { memoizeByRecord, type GeometryContext } from '../geometryContext';
import { SHAPE_PROBLEMS, ShapeError } from '../shapeError';
import { readAxisPlacement } from './axisPlacement';

let nestingDepth = 0;

/** The transform from a placement's coordinates to the world's; identity for null. */
export function resolveObjectPlacement(
  placement: IfcRecord | null,
  context: GeometryContext,
): Transform {
  if (!placement) return IDENTITY;
  if (nestingDepth >= MAX_NESTING_DEPTH) throw new ShapeError(SHAPE_PROBLEMS.nestedPlacement);
  nestingDepth++;
  try {
    if (placement.className === 'IfcGridPlacement') return resolveGridPlacement(placement, context);
    if (placement.className === 'IfcLinearPlacement')
      return resolveLinearPlacement(placement, context);
    return resolveLocalPlacement(placement, context);
  } finally {
    nestingDepth--;
  }
}

/** Only parents are cached: most placements belong to one element and are read once. */
const resolveParentPlacement = memoizeByRecord(resolveObjectPlacement);

function resolveLocalPlacement(placement: IfcRecord, context: GeometryContext): Transform {
  const parent = placement.getRecord('PlacementRelTo');
  const relative = readAxisPlacement(placement.getRecord('RelativePlacement'), context);
  return parent ? multiplyTransforms(resolveParentPlacement(parent, context), relative) : relative;
}
