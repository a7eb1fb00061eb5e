import type { IfcRecord } from '../../step/ifcRecord';
import { readAlignmentCurve } from '../alignment/alignmentCurve';
import { readCurveSegment } from '../alignment/curveSegment';
import { readCurveSegment2D } from '../alignment/curveSegment2D';
import { readGradientCurve } from '../alignment/gradientCurve';
import { readOffsetCurveByDistances } from '../alignment/offsetCurveByDistances';
import { readSegmentedReferenceCurve } from '../alignment/segmentedReferenceCurve';
import { requireRecord } from '../attributes';
import type { GeometryContext } from '../geometryContext';
import { createInvalidAttributeError } from '../shapeError';
import { readBSplineCurve } from './bSplineCurve';
import { requireClassEntry } from './classTable';
import { readCompositeCurve } from './compositeCurve';
import { readCircle, readEllipse } from './conic';
import { readIndexedPolyCurve } from './indexedPolyCurve';
import { readLine, readPolyline } from './line';
import { isBounded, type ParametricCurve } from './math/parametricCurve';
import { readOffsetCurve } from './offsetCurve';
import { readPolynomialCurve } from './polynomialCurve';
import { readSpiral } from './spiral';
import { readPcurve, readSurfaceCurve } from './surfaceCurve';
import { readTrimmedCurve } from './trimmedCurve';

type CurveReader = (record: IfcRecord, context: GeometryContext) => ParametricCurve;

const curveReaders: Record<string, CurveReader> = {
  IfcAlignmentCurve: readAlignmentCurve,
  IfcBSplineCurve: readBSplineCurve,
  IfcCircle: readCircle,
  IfcCompositeCurve: readCompositeCurve,
  IfcCurveSegment: readCurveSegment,
  IfcCurveSegment2D: readCurveSegment2D,
  IfcEllipse: readEllipse,
  IfcGradientCurve: readGradientCurve,
  IfcIndexedPolyCurve: readIndexedPolyCurve,
  IfcLine: readLine,
  IfcOffsetCurve2D: readOffsetCurve,
  IfcOffsetCurve3D: readOffsetCurve,
  IfcOffsetCurveByDistances: readOffsetCurveByDistances,
  IfcPcurve: readPcurve,
  IfcPolyline: readPolyline,
  IfcPolynomialCurve: readPolynomialCurve,
  IfcSegmentedReferenceCurve: readSegmentedReferenceCurve,
  IfcSpiral: readSpiral,
  IfcSurfaceCurve: readSurfaceCurve,
  IfcTrimmedCurve: readTrimmedCurve,
};

/** The exact form of any IfcCurve. */
export function readCurve(record: IfcRecord, context: GeometryContext): ParametricCurve {
  return requireClassEntry(curveReaders, record)(record, context);
}

export function requireCurve(
  record: IfcRecord,
  attributeName: string,
  context: GeometryContext,
): ParametricCurve {
  return readCurve(requireRecord(record, attributeName), context);
}

export function readBoundedCurve(record: IfcRecord, context: GeometryContext): ParametricCurve {
  const curve = readCurve(record, context);
  if (!isBounded(curve)) throw createInvalidAttributeError(record, 'end points');
  return curve;
}
