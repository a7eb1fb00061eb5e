import type { IfcRecord } from '../../step/ifcRecord';
import type { Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { getSurfacePoint, sampleParameterCurve } from '../surfaces/math/parametricSurface';
import { requireSurface } from '../surfaces/readSurface';
import { MappedCurve } from './math/mappedCurve';
import { isBounded, type ParametricCurve } from './math/parametricCurve';
import { requireCurve } from './readCurve';

const PCURVE_PREFERENCES = ['PCURVE_S1', 'PCURVE_S2'];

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

/** IfcSurfaceCurve and its subtypes, by the form that MasterRepresentation names. */
export function readSurfaceCurve(record: IfcRecord, context: GeometryContext): ParametricCurve {
  const masterIndex = PCURVE_PREFERENCES.indexOf(record.getEnum('MasterRepresentation') ?? '');
  const master = record.getRecords('AssociatedGeometry')[masterIndex];
  // On an analytic surface, Curve3D is exact too, and it has closed forms for trimming.
  const prefersPcurve = master?.getRecord('BasisSurface')?.isA('IfcBSplineSurface');
  const pcurve = prefersPcurve ? readPcurve(master, context) : null;
  return pcurve && isBounded(pcurve) ? pcurve : requireCurve(record, 'Curve3D', context);
}
