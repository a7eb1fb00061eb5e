import type { IfcRecord } from '../../step/ifcRecord';
import { buildAdvancedFaces } from '../advanced-brep/advancedFaces';
import { findItemColor, getStyledItems } from '../colors/itemColors';
import { Mesh } from '../forms/mesh';
import type { GeometryContext } from '../geometryContext';
import { SHAPE_PROBLEMS } from '../shapeError';
import { PolyLoopFaces } from './polyLoopFaces';

/** Builds an IfcConnectedFaceSet, which includes open and closed shells. */
export function buildFaceSet(faceSet: IfcRecord, context: GeometryContext): Mesh {
  const { model } = context;
  const mesh = new Mesh();
  const polyLoopFaces = new PolyLoopFaces(mesh, model);
  const styledItems = getStyledItems(context);
  const advancedFaces: IfcRecord[] = [];
  const faceIds = faceSet.getReferenceIds('CfsFaces');
  for (let index = 0; index < faceIds.length; index++) {
    const faceId = faceIds[index];
    const status = polyLoopFaces.addFace(faceId);
    const advancedFace = status === 'advanced' ? model.getRecord(faceId) : null;
    if (advancedFace) advancedFaces.push(advancedFace);
    else if (status === 'missing') mesh.problem = SHAPE_PROBLEMS.missingFaces;
    else if (styledItems.has(faceId)) {
      mesh.colorFacesFrom(mesh.faceCount - 1, findItemColor(faceId, context));
    }
  }
  if (advancedFaces.length === 0) return mesh;
  const advancedMesh = buildAdvancedFaces(advancedFaces, context);
  advancedMesh.addMesh(mesh);
  return advancedMesh;
}
