import type { IfcRecord } from '../../step/ifcRecord';
import { readDirection, requireNumber, requireRecord } from '../attributes';
import type { PlacedMesh } from '../display/sharedMesh';
import type { Mesh } from '../forms/mesh';
import { multiplyTransforms } from '../forms/transform';
import { Z_AXIS } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { readAxisPlacement } from '../placement/axisPlacement';
import { getUnitPrism } from './unitPrism';

const Z_COLUMN_OFFSET = 8;

/** An extrusion is a prism of height 1, stretched. Most models need only a few such prisms. */
export function placeExtrudedAreaSolid(solid: IfcRecord, context: GeometryContext): PlacedMesh {
  const { geometry, transform } = getUnitPrism(requireRecord(solid, 'SweptArea'), context);
  const position = readAxisPlacement(solid.getRecord('Position'), context);
  const direction = readDirection(solid, 'ExtrudedDirection', context) ?? Z_AXIS;
  const depth = requireNumber(solid, 'Depth');
  const stretch = transform.slice();
  for (let axis = 0; axis < 3; axis++) stretch[Z_COLUMN_OFFSET + axis] = direction[axis] * depth;
  return { geometry, transform: multiplyTransforms(position, stretch) };
}

export function buildExtrudedAreaSolid(solid: IfcRecord, context: GeometryContext): Mesh {
  const { geometry, transform } = placeExtrudedAreaSolid(solid, context);
  return geometry.mesh.clone().applyTransform(transform);
}
