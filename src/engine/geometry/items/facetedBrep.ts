import type { IfcRecord } from '../../step/ifcRecord';
import { requireRecord } from '../attributes';
import { createDisplayMesh } from '../display/displayMesh';
import type { Mesh } from '../forms/mesh';
import type { GeometryContext } from '../geometryContext';
import { buildFaceSet } from './faceSet';

export function buildFacetedBrep(brep: IfcRecord, context: GeometryContext): Mesh {
  return buildFaceSet(requireRecord(brep, 'Outer'), context);
}

/** Exporters wind a void either way, so each is turned to face opposite to the outer shell. */
export function buildFacetedBrepWithVoids(brep: IfcRecord, context: GeometryContext): Mesh {
  const mesh = buildFacetedBrep(brep, context);
  const { isInsideOut } = createDisplayMesh(mesh, context);
  for (const shell of brep.getRecords('Voids')) {
    const cavity = buildFaceSet(shell, context);
    if (createDisplayMesh(cavity, context).isInsideOut === isInsideOut) cavity.reverseFaces();
    mesh.addMesh(cavity);
  }
  return mesh;
}
