import type { IfcRecord } from '../../step/ifcRecord';
import { requireRecords } from '../curves/curveAttributes';
import { checkPartCount } from '../curves/math/sizeLimit';
import type { Profile } from '../forms/profile';
import { createScaling } from '../forms/transform';
import type { GeometryContext } from '../geometryContext';
import { readTransformationOperator } from '../placement/transformationOperator';
import { buildProfile, requireProfile } from './buildProfile';
import { transformProfile } from './math/rings';

const MAX_REGION_COUNT = 10_000;

export function buildDerivedProfile(record: IfcRecord, context: GeometryContext): Profile {
  const operator = readTransformationOperator(record.getRecord('Operator'), context);
  return transformProfile(requireProfile(record, 'ParentProfile', context), operator);
}

export function buildMirroredProfile(record: IfcRecord, context: GeometryContext): Profile {
  return transformProfile(
    requireProfile(record, 'ParentProfile', context),
    createScaling(-1, 1, 1),
  );
}

export function buildCompositeProfile(record: IfcRecord, context: GeometryContext): Profile {
  const parts = requireRecords(record, 'Profiles').map((part) => buildProfile(part, context));
  checkPartCount(
    parts.reduce((sum, part) => sum + part.regions.length, 0),
    MAX_REGION_COUNT,
  );
  return {
    regions: parts.flatMap((part) => part.regions),
    isOpen: parts.every((part) => part.isOpen),
  };
}
