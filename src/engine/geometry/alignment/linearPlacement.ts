import type { IfcRecord } from '../../step/ifcRecord';
import { StepReference } from '../../step/stepValue';
import { readDirection } from '../attributes';
import { Y_AXIS } from '../curves/math/vector';
import {
  IDENTITY,
  createTranslation,
  getColumn,
  multiplyTransforms,
  type Transform,
} from '../forms/transform';
import { Z_AXIS, crossVectors } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { createFrame } from '../placement/axisPlacement';
import { resolveObjectPlacement } from '../placement/objectPlacement';
import { createInvalidAttributeError } from '../shapeError';
import { readAnyAxisPlacement } from './axisPlacementLinear';
import { readDistanceExpression } from './distanceExpression';
import { getAlignmentFrame } from './math/alignment';
import { readAlignment } from './readAlignment';

/** The drafts before IFC4X3 order and name the attributes differently, so they are found by class. */
function listReferencedRecords(record: IfcRecord, context: GeometryContext): IfcRecord[] {
  return record
    .getValues()
    .flatMap((value) =>
      value instanceof StepReference ? (context.model.getRecord(value.id) ?? []) : [],
    );
}

/** An IfcOrientationExpression, whose axes are relative to the curve. */
function readOrientation(orientation: IfcRecord | undefined, context: GeometryContext): Transform {
  if (!orientation) return IDENTITY;
  const lateral = readDirection(orientation, 'LateralAxisDirection', context) ?? Y_AXIS;
  const vertical = readDirection(orientation, 'VerticalAxisDirection', context) ?? Z_AXIS;
  return createFrame([0, 0, 0], vertical, crossVectors(lateral, vertical));
}

function readRelativePlacement(
  record: IfcRecord,
  references: IfcRecord[],
  context: GeometryContext,
): Transform {
  const findReference = (className: string): IfcRecord | undefined =>
    references.find((reference) => reference.isA(className));
  const curve = findReference('IfcCurve');
  const expression = findReference('IfcDistanceExpression');
  if (curve && expression) {
    const alignment = readAlignment(curve, context);
    const { distance, offset } = readDistanceExpression(expression, alignment);
    const frame = getAlignmentFrame(alignment, distance);
    // IFC4X1 keeps the object and its offsets upright on a gradient.
    const uprightFrame = createFrame(getColumn(frame, 3), Z_AXIS, getColumn(frame, 0));
    const orientation = readOrientation(findReference('IfcOrientationExpression'), context);
    return multiplyTransforms(
      uprightFrame,
      multiplyTransforms(createTranslation(offset), orientation),
    );
  }
  // RelativePlacement comes first; CartesianPosition is its precomputed fallback.
  const placement = findReference('IfcPlacement');
  if (!placement) throw createInvalidAttributeError(record, 'RelativePlacement');
  return readAnyAxisPlacement(placement, context);
}

/** The world transform of an IfcLinearPlacement. */
export function resolveLinearPlacement(record: IfcRecord, context: GeometryContext): Transform {
  const references = listReferencedRecords(record, context);
  const parent = references.find((reference) => reference.isA('IfcObjectPlacement')) ?? null;
  return multiplyTransforms(
    resolveObjectPlacement(parent, context),
    readRelativePlacement(record, references, context),
  );
}
