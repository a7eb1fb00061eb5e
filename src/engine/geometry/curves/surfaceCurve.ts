import type { IfcRecord } from '../../step/ifcRecord';
import type { Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { getSurfacePoint, sampleParameterCurve } from '../surfaces/math/parametricSurface';
import { requireSurface } from '../surfaces/readSurface';
import { MappedCurve } from './math/mappedCurve';
import { isBounded, type ParametricCurve } from './math/parametricCurve';
import { requireCurve } from './readCurve';

export function readPcurve(record: IfcRecord, context: GeometryContext): ParametricCurve {
  const surface = requireSurface(record, 'BasisSurface', context);
  const parameterCurve = requireCurve(record, 'ReferenceCurve', context);
  const getPoint = (parameter: number): Vector3 => {
    const [u, v] = parameterCurve.getPoint(parameter);
    return getSurfacePoint(surface, u, v);
  };
  const breakpoints = isBounded(parameterCurve)
    ? sampleParameterCurve(surface, parameterCurve)
    : [];
  return new MappedCurve(parameterCurve, getPoint, context.chordTolerance, breakpoints);
}

/** IfcSurfaceCurve and its subtypes. Their p-curves describe the same points as Curve3D. */
export function readSurfaceCurve(record: IfcRecord, context: GeometryContext): ParametricCurve {
  return requireCurve(record, 'Curve3D', context);
}
