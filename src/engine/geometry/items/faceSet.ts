import type { IfcRecord } from '../../step/ifcRecord';
import { MISSING_ITEM } from '../../step/leadingLists';
import { buildAdvancedFaces } from '../advanced-brep/advancedFaces';
import { findItemColor, getStyledFaceIds } from '../colors/itemColors';
import type { Mesh } from '../forms/mesh';
import type { GeometryContext } from '../geometryContext';
import { SHAPE_PROBLEMS } from '../shapeError';
import { readPolyLoopFaces } from './polyLoopFaces';

/** Builds an IfcConnectedFaceSet, which includes open and closed shells. */
export function buildFaceSet(faceSet: IfcRecord, context: GeometryContext): Mesh {
  const faceIds = faceSet.getReferenceIds('CfsFaces');
  if (faceIds.length > 0 && context.model.getClass(faceIds[0])?.name === 'IfcFace') {
    const mesh = buildPolygons(faceIds, context);
    if (!mesh.corners.includes(MISSING_ITEM)) return mesh;
  }
  return buildMixedFaces(faceIds, context);
}

function buildPolygons(faceIds: number[], context: GeometryContext): Mesh {
  const mesh = readPolyLoopFaces(faceIds, context);
  const styledIds = getStyledFaceIds(context);
  if (styledIds.size > 0) {
    const colors = faceIds.map((id) =>
      styledIds.has(id) ? findItemColor(id, context) : undefined,
    );
    if (colors.some((color) => color !== undefined)) mesh.faceColors = colors;
  }
  return mesh;
}

/** Leaves out the polygons that lack a record. */
function buildMixedFaces(faceIds: number[], context: GeometryContext): Mesh {
  const advancedFaces: IfcRecord[] = [];
  const polygonIds: number[] = [];
  for (const faceId of faceIds) {
    const face = context.model.getRecord(faceId);
    if (face && isAdvancedFace(face)) advancedFaces.push(face);
    else polygonIds.push(faceId);
  }
  const mesh = buildAdvancedFaces(advancedFaces, context);
  if (polygonIds.length === 0) return mesh;

  const polygons = readPolyLoopFaces(polygonIds, context);
  const completeIds = polygonIds.filter(
    (_, face) => !polygons.listLoops(face).some((loop) => loop.includes(MISSING_ITEM)),
  );
  if (completeIds.length < polygonIds.length) mesh.problem ??= SHAPE_PROBLEMS.missingFaces;
  mesh.addMesh(buildPolygons(completeIds, context));
  return mesh;
}

function isAdvancedFace(face: IfcRecord): boolean {
  return (
    face.isA('IfcFaceSurface') ||
    face
      .getRecords('Bounds')
      .some((bound) => bound.getRecord('Bound')?.isA('IfcPolyLoop') === false)
  );
}
