import { buildAdvancedFace } from './advanced-brep/advancedFaces';
import type { ItemBuilder } from './geometryContext';
import { buildFacetedBrep, buildFacetedBrepWithVoids } from './items/facetedBrep';
import {
  buildBlock,
  buildCone,
  buildCylinder,
  buildRectangularPyramid,
  buildSphere,
} from './primitives/csgPrimitives';
import {
  buildCurveBoundedPlane,
  buildCurveBoundedSurface,
  buildRectangularTrimmedSurface,
  buildWholeSurface,
} from './surfaces/boundedSurfaceItems';
import {
  buildSurfaceOfLinearExtrusion,
  buildSurfaceOfRevolution,
} from './surfaces/sweptSurfaceItems';
import { buildFixedReferenceSweep, buildSurfaceCurveSweep } from './sweeps/directrixSweptAreaSolid';
import { buildRevolvedAreaSolid } from './sweeps/revolvedAreaSolid';
import { buildSectionedAlongAlignment } from './sweeps/sectionedAlongAlignment';
import { buildSectionedSpine } from './sweeps/sectionedSpine';
import { buildSweptDiskSolid } from './sweeps/sweptDiskSolid';
import { buildTaperedExtrusion } from './sweeps/taperedExtrusion';

/** Builders for primitives, sweeps, surfaces and advanced breps. A class covers its subtypes. */
export const curvedItemBuilders: Record<string, ItemBuilder> = {
  IfcAdvancedBrep: buildFacetedBrep,
  IfcAdvancedBrepWithVoids: buildFacetedBrepWithVoids,
  IfcBlock: buildBlock,
  IfcBSplineSurface: buildWholeSurface,
  IfcCurveBoundedPlane: buildCurveBoundedPlane,
  IfcCurveBoundedSurface: buildCurveBoundedSurface,
  IfcExtrudedAreaSolidTapered: buildTaperedExtrusion,
  IfcFaceSurface: buildAdvancedFace,
  IfcFixedReferenceSweptAreaSolid: buildFixedReferenceSweep,
  IfcRectangularPyramid: buildRectangularPyramid,
  IfcRectangularTrimmedSurface: buildRectangularTrimmedSurface,
  IfcRevolvedAreaSolid: buildRevolvedAreaSolid,
  IfcRightCircularCone: buildCone,
  IfcRightCircularCylinder: buildCylinder,
  IfcSectionedSolidHorizontal: buildSectionedAlongAlignment,
  IfcSectionedSpine: buildSectionedSpine,
  IfcSectionedSurface: buildSectionedAlongAlignment,
  IfcSphere: buildSphere,
  IfcSphericalSurface: buildWholeSurface,
  IfcSurfaceCurveSweptAreaSolid: buildSurfaceCurveSweep,
  IfcSurfaceOfLinearExtrusion: buildSurfaceOfLinearExtrusion,
  IfcSurfaceOfRevolution: buildSurfaceOfRevolution,
  IfcSweptDiskSolid: buildSweptDiskSolid,
  IfcToroidalSurface: buildWholeSurface,
};
