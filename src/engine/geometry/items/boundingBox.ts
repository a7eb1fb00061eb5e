import type { IfcRecord } from '../../step/ifcRecord';
import { requireNumber, requirePoint } from '../attributes';
import type { Mesh } from '../forms/mesh';
import { extrudePolygon } from '../forms/prism';
import { createTranslation } from '../forms/transform';
import type { GeometryContext } from '../geometryContext';

export function buildBoundingBox(box: IfcRecord, context: GeometryContext): Mesh {
  const corner = requirePoint(box, 'Corner', context);
  const [x, y, z] = ['XDim', 'YDim', 'ZDim'].map((name) => requireNumber(box, name));
  return extrudePolygon([0, 0, x, 0, x, y, 0, y], z).applyTransform(createTranslation(corner));
}
