import type { IfcRecord } from '../../step/ifcRecord';
import { requireRecord } from '../attributes';
import { requireClassEntry } from '../curves/classTable';
import type { GeometryContext } from '../geometryContext';
import { readBSplineSurface } from './bSplineSurface';
import {
  readCylindricalSurface,
  readPlane,
  readSphericalSurface,
  readToroidalSurface,
} from './elementarySurface';
import type { ParametricSurface } from './math/parametricSurface';
import { readSurfaceOfLinearExtrusion, readSurfaceOfRevolution } from './sweptSurface';

type SurfaceReader = (record: IfcRecord, context: GeometryContext) => ParametricSurface;

const surfaceReaders: Record<string, SurfaceReader> = {
  IfcBoundedSurface: (record, context) => requireSurface(record, 'BasisSurface', context),
  IfcBSplineSurface: readBSplineSurface,
  IfcCylindricalSurface: readCylindricalSurface,
  IfcPlane: readPlane,
  IfcSphericalSurface: readSphericalSurface,
  IfcSurfaceOfLinearExtrusion: readSurfaceOfLinearExtrusion,
  IfcSurfaceOfRevolution: readSurfaceOfRevolution,
  IfcToroidalSurface: readToroidalSurface,
};

/** The exact, untrimmed form of any IfcSurface. */
export function readSurface(record: IfcRecord, context: GeometryContext): ParametricSurface {
  return requireClassEntry(surfaceReaders, record)(record, context);
}

export function requireSurface(
  record: IfcRecord,
  attributeName: string,
  context: GeometryContext,
): ParametricSurface {
  return readSurface(requireRecord(record, attributeName), context);
}
