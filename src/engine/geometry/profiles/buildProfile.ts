import type { IfcRecord } from '../../step/ifcRecord';
import { requireRecord } from '../attributes';
import { requireClassEntry } from '../curves/classTable';
import { readPosition } from '../curves/curveAttributes';
import type { Profile } from '../forms/profile';
import { memoizeByRecord, type GeometryContext } from '../geometryContext';
import { buildArbitraryClosedProfile, buildArbitraryOpenProfile } from './arbitraryProfile';
import { buildCenterLineProfile } from './centerLineProfile';
import { buildCircleProfile, buildEllipseProfile } from './conicProfile';
import { buildCraneRailAProfile, buildCraneRailFProfile } from './craneRailProfile';
import { buildCShapeProfile } from './cShapeProfile';
import { buildCompositeProfile, buildDerivedProfile, buildMirroredProfile } from './derivedProfile';
import { buildAsymmetricIShapeProfile, buildIShapeProfile } from './iShapeProfile';
import { buildLShapeProfile } from './lShapeProfile';
import { transformProfile } from './math/rings';
import { buildOpenCrossProfile } from './openCrossProfile';
import { buildRectangleHollowProfile, buildRectangleProfile } from './rectangleProfile';
import { buildTrapeziumProfile } from './trapeziumProfile';
import { buildTShapeProfile } from './tShapeProfile';
import { buildUShapeProfile } from './uShapeProfile';
import { buildZShapeProfile } from './zShapeProfile';

type ProfileBuilder = (record: IfcRecord, context: GeometryContext) => Profile;

const profileBuilders: Record<string, ProfileBuilder> = {
  IfcArbitraryClosedProfileDef: buildArbitraryClosedProfile,
  IfcArbitraryOpenProfileDef: buildArbitraryOpenProfile,
  IfcAsymmetricIShapeProfileDef: buildAsymmetricIShapeProfile,
  IfcCenterLineProfileDef: buildCenterLineProfile,
  IfcCircleProfileDef: buildCircleProfile,
  IfcCompositeProfileDef: buildCompositeProfile,
  IfcCraneRailAShapeProfileDef: buildCraneRailAProfile,
  IfcCraneRailFShapeProfileDef: buildCraneRailFProfile,
  IfcCShapeProfileDef: buildCShapeProfile,
  IfcDerivedProfileDef: buildDerivedProfile,
  IfcEllipseProfileDef: buildEllipseProfile,
  IfcIShapeProfileDef: buildIShapeProfile,
  IfcLShapeProfileDef: buildLShapeProfile,
  IfcMirroredProfileDef: buildMirroredProfile,
  IfcOpenCrossProfileDef: buildOpenCrossProfile,
  IfcRectangleHollowProfileDef: buildRectangleHollowProfile,
  IfcRectangleProfileDef: buildRectangleProfile,
  IfcTrapeziumProfileDef: buildTrapeziumProfile,
  IfcTShapeProfileDef: buildTShapeProfile,
  IfcUShapeProfileDef: buildUShapeProfile,
  IfcZShapeProfileDef: buildZShapeProfile,
};

/** Any IfcProfileDef, in the coordinates of its own Position. */
export function buildUnplacedProfile(record: IfcRecord, context: GeometryContext): Profile {
  return requireClassEntry(profileBuilders, record)(record, context);
}

/** Any IfcProfileDef, with its Position applied. */
export const buildProfile: ProfileBuilder = memoizeByRecord((record, context) =>
  transformProfile(buildUnplacedProfile(record, context), readPosition(record, context)),
);

export function requireProfile(
  record: IfcRecord,
  attributeName: string,
  context: GeometryContext,
): Profile {
  return buildProfile(requireRecord(record, attributeName), context);
}
